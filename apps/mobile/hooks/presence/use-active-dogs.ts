import { SECOND_MS } from '@crosspaws/domain/core/time';
import { isInArea } from '@crosspaws/domain/geo/tiles';
import type { Presence } from '@crosspaws/domain/presence/presence';
import { listVisibleDogs } from '@crosspaws/domain/presence/visible-dogs';
import type { ListQuery } from '../../lib/firebase/live-query';
import { getFriendPresenceQuery } from '../../lib/presence/presence-queries';
import { useLiveList, mergeLiveLists } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

const EXPIRY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** The dogs that are out in the areas of `publicQuery`, including those shared with friends only. */
export function useActiveDogs(publicQuery: ListQuery<Presence> | null) {
  const { uid } = useSession();
  const blockedUids = useBlockedUids();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const publicList = useLiveList(publicQuery);
  const friendList = useLiveList(publicQuery && getFriendPresenceQuery(uid));

  const list = mergeLiveLists([publicList, friendList]);
  const areas = publicQuery?.areas ?? [];
  const presences = list.items.filter((presence) => areas.some((area) => isInArea(presence, area)));
  // A distant friend's Presence must not make the area look loaded and empty.
  const status = list.status === 'ready' ? publicList.status : list.status;
  return { ...list, status, items: listVisibleDogs(presences, { uid, blockedUids }, now) };
}
