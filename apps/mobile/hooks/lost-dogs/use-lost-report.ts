import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { getLostReportQuery, getOwnReportsQuery } from '../../lib/lost-dogs/lost-dog-queries';
import { useLiveDocument, type LiveDocument } from '../core/use-live-document';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useNearbyLostReports } from './use-nearby-lost-reports';

export function useOwnLostReports() {
  return useLiveList(getOwnReportsQuery(useSession().uid));
}

export function useOwnOpenReports() {
  return useOwnLostReports().items.filter(({ status }) => status === 'missing');
}

/** Until the report loads, it comes from the persisted lists, so that it opens offline too. */
export function useLostReport(reportId: string | undefined): LiveDocument<LostReport> {
  const ownReports = useOwnLostReports();
  const nearbyReports = useNearbyLostReports();
  const liveReport = useLiveDocument(reportId ? getLostReportQuery(reportId) : null);
  const listedReport = [...ownReports.items, ...nearbyReports.items].find(
    ({ id }) => id === reportId,
  );

  if (liveReport.status !== 'ready' && listedReport) {
    return { ...liveReport, status: 'ready', document: listedReport };
  }
  return liveReport;
}
