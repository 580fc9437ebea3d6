import { getOwnApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useUnblockedList } from '../moderation/use-unblocked-list';

export function useOwnApplications() {
  const list = useLiveList(getOwnApplicationsQuery(useSession().uid));
  return useUnblockedList(list, 'listerId');
}
