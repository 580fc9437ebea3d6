import { countBy } from 'es-toolkit/array';
import { getUnansweredApplicationsQuery } from '../../lib/adoption/adoption-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from '../moderation/use-blocked-uids';

/** How many applications await the user's answer, by listing id. */
export function useUnansweredCounts(): Partial<Record<string, number>> {
  const blockedUids = useBlockedUids();
  const { items } = useLiveList(getUnansweredApplicationsQuery(useSession().uid));
  const applications = items.filter(({ applicantId }) => !blockedUids.has(applicantId));
  return countBy(applications, ({ listingId }) => listingId);
}
