import { getAvoidance } from '@crosspaws/domain/walking/avoidance';
import { union, without } from 'es-toolkit/array';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useMyDogs } from '../dogs/use-dogs';
import { useKeyedState } from '../map/use-keyed-state';

/** Which dogs a detour should avoid. The user's marks last until the walk ends. */
export function useAvoidance() {
  const myDogs = useMyDogs();
  const sharedDogIds = useSharingStore((state) => state.period?.dogIds);
  const storedDogIds = useActiveWalkStore((state) => state.walk?.avoidance?.markedDogIds);
  const hasEnded = useActiveWalkStore((state) => state.summary !== null);
  const [editedDogIds, setEditedDogIds] = useKeyedState<string[]>(hasEnded);
  const markedDogIds = editedDogIds ?? storedDogIds ?? [];
  // With sharing off, any of the user's dogs may be on the walk.
  const ownDogs = myDogs.items.filter(({ id }) => sharedDogIds?.includes(id) ?? true);

  function setDogMarked(dogId: string, isMarked: boolean) {
    setEditedDogIds(isMarked ? union(markedDogIds, [dogId]) : without(markedDogIds, dogId));
  }

  return { avoidance: getAvoidance(ownDogs, markedDogIds), setDogMarked };
}
