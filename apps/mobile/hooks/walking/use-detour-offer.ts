import { listDogsInTheWay } from '@crosspaws/domain/walking/detour';
import { useActiveWalkStore, type DetourOffer } from '../../stores/active-walk-store';

/** The walk's latest offer, without the dogs that have since left the way. */
export function useDetourOffer(): DetourOffer {
  const state = useActiveWalkStore();
  const { detour, unavoidedDogs, hasFailed } = state.detourOffer;
  const dogsInTheWay = state.walk ? listDogsInTheWay(state, state.walk.avoidance) : [];
  const isInTheWay = (dog: { id: string }) => dogsInTheWay.some(({ id }) => id === dog.id);
  const avoidedDogs = detour?.avoidedDogs.filter(isInTheWay) ?? [];

  return {
    detour: detour && avoidedDogs.length > 0 ? { ...detour, avoidedDogs } : null,
    unavoidedDogs: unavoidedDogs.filter(isInTheWay),
    hasFailed: hasFailed && dogsInTheWay.length > 0,
  };
}
