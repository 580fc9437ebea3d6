import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import type { ListQuery } from '../../lib/firebase/live-query';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** Gatherings that the user hosts or has joined. The optimistic copy of a rejected join is left out. */
export function useMemberList<T extends Gathering>(query: ListQuery<T> | null) {
  const { uid } = useSession();
  const list = useLiveList(query);
  const items = list.items.filter((item) => item.writeStatus !== 'failed' || item.hostId === uid);
  return { ...list, items };
}
