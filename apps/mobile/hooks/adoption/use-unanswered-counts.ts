import { countBy } from 'es-toolkit/array';
import { getUnansweredApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** How many applications await the user's answer, by listing id. */
export function useUnansweredCounts(): Partial<Record<string, number>> {
  const list = useLiveList(getUnansweredApplicationsQuery(useSession().uid));
  return countBy(list.items, ({ listingId }) => listingId);
}
