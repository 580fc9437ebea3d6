import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useLayoutEffect } from 'react';
import { indexReports } from '../../lib/moderation/hidden-content';
import { getReportReceiptsQuery } from '../../lib/moderation/report-queries';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';
import { useBlockedUids } from './use-blocked-uids';

const { getState, getInitialState, setState } = useHiddenContentStore;

/** Copies the user's blocks and reports, unsent ones included, to `useHiddenContentStore`. */
export function useHiddenContentFeed(): void {
  const blockedUids = useBlockedUids();
  const receipts = useLiveList(getReportReceiptsQuery(useSession().uid)).items;

  useLayoutEffect(() => {
    const reports = indexReports(receipts.filter(({ writeStatus }) => writeStatus !== 'failed'));
    // Every live query renders again when the store changes.
    if (!isEqual(getState(), { blockedUids, reports })) setState({ blockedUids, reports });
  }, [blockedUids, receipts]);
  useLayoutEffect(() => () => setState(getInitialState()), []);
}
