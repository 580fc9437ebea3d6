import { getOwnApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

export function useOwnApplications() {
  const blockedUids = useBlockedUids();
  const list = useLiveList(getOwnApplicationsQuery(useSession().uid));
  return { ...list, items: list.items.filter(({ listerId }) => !blockedUids.has(listerId)) };
}
