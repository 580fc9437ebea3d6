import { getOwnApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

export function useOwnApplications() {
  return useLiveList(getOwnApplicationsQuery(useSession().uid));
}
