import { isReportListed, type LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { getReunitedReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import { mergeLiveLists, useLiveList } from '../core/use-live-list';
import { useNow } from '../core/use-now';
import { useSession } from '../core/use-session';
import { useNearbyCenter } from '../map/use-nearby-center';
import { useOwnLostReports } from './use-lost-report';
import { useNearbyLostReports } from './use-nearby-lost-reports';

const SECTIONS = ['own', 'missing', 'reunited'] as const;

function getSection({ status, ownerId }: LostReport, uid: string) {
  return status === 'missing' && ownerId === uid ? 'own' : status;
}

/** The user's reports at any distance and the nearby ones of others, ordered by section. */
export function useLostReportRows() {
  const { uid } = useSession();
  const now = useNow();
  const ownReports = useOwnLostReports();
  const missingReports = useNearbyLostReports();
  const reunitedReports = useLiveList(getReunitedReportsQuery(useNearbyCenter(), now));

  const list = mergeLiveLists([missingReports, reunitedReports, ownReports]);
  const reports = list.items.filter((report) => isReportListed(report, now));
  const items = SECTIONS.flatMap((section) =>
    reports
      .filter((report) => getSection(report, uid) === section)
      .map((report, index) => ({ id: report.id, report, section, isSectionStart: index === 0 })),
  );
  return { ...list, items };
}
