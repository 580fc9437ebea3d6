import { SECOND_MS } from '@crosspaws/domain/core/time';
import { shouldAvoidDog } from '@crosspaws/domain/walking/avoidance';
import type { ListedDog } from '@crosspaws/domain/walking/crossed-dogs';
import { fetchDetour, type DetourRequest } from '../../lib/walking/route-requests';
import { useSessionStore } from '../../stores/session-store';
import { useSession } from '../core/use-session';
import { useIsScreenVisible } from '../core/use-is-screen-visible';
import { useRequest } from './use-request';

/** The user and the dogs each move about 30 m in this time. */
const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

/** A detour around those of `listedDogs` that are ahead and to be avoided. */
export function useDetourOffer(
  request: Omit<DetourRequest, 'origin'> | null,
  listedDogs: ListedDog[],
) {
  const session = useSession();
  const origin = useSessionStore((state) => state.fix);
  const isVisible = useIsScreenVisible();
  const dogIds = listedDogs
    .filter(({ dog, isPassed }) => request && !isPassed && shouldAvoidDog(dog, request.avoidance))
    .map(({ dog }) => dog.id)
    .sort();
  const isNeeded = isVisible && request !== null && origin !== null && dogIds.length > 0;

  const { result, loadState } = useRequest({
    key: ['detour', request?.destination, request?.route.distanceM, request?.avoidance, dogIds],
    fetchResult: isNeeded ? () => fetchDetour(session, { ...request, origin }) : null,
    maxAgeMs: 0,
    refreshIntervalMs: REFRESH_INTERVAL_MS,
  });
  // Offline, the last offer starts from a position that the user has since left.
  const detour = isNeeded && !loadState.isStale ? result : null;

  return {
    /** Null unless it avoids at least one dog. */
    detour: detour?.avoidedDogs.length ? detour : null,
    unavoidedDogs: detour?.unavoidedDogs ?? [],
    hasFailed: isNeeded && (loadState.isStale || loadState.errorCode !== null),
  };
}

export type DetourOffer = ReturnType<typeof useDetourOffer>;
