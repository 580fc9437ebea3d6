import { getUnansweredApplicationsQuery } from '../../lib/adoption/adoption-queries';
import type { CountedList } from '../../lib/i18n/list-count';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** Returns a function that selects the applications to one listing that await the user's answer. */
export function useUnansweredApplications(): (listingId: string) => CountedList {
  const { items, hasMore } = useLiveList(getUnansweredApplicationsQuery(useSession().uid));
  return (listingId) => ({ items: items.filter((item) => item.listingId === listingId), hasMore });
}
