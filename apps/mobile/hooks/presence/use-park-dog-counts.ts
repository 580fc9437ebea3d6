import type { Point } from '@crosspaws/domain/geo/point';
import { buildScope } from '@crosspaws/domain/presence/scope';
import { fetchPresence } from '../../lib/presence/fetch-presence';
import { ON_SCREEN_INTERVAL_MS } from '../../lib/presence/presence-reader';
import { useIsScreenVisible } from '../core/use-is-screen-visible';
import { useSession } from '../core/use-session';
import { useRequest } from '../walking/use-request';

/** The number of dogs in each park, by park id. Empty until the server has counted them. */
export function useParkDogCounts(
  center: Point,
  parkIds: string[],
): Partial<Record<string, number>> {
  const session = useSession();
  const isNeeded = useIsScreenVisible() && parkIds.length > 0;
  const { result } = useRequest({
    key: ['park-dog-counts', parkIds],
    fetchResult: isNeeded
      ? () => fetchPresence(session, { scope: buildScope(center), parkIds })
      : null,
    maxAgeMs: ON_SCREEN_INTERVAL_MS,
    refreshIntervalMs: isNeeded ? ON_SCREEN_INTERVAL_MS : undefined,
  });
  return result?.dogCountByParkId ?? {};
}
