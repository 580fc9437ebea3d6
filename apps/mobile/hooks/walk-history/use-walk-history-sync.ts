import { estimateOwnPaceMPerS } from '@crosspaws/domain/walk-history/walk-record';
import { useEffect } from 'react';
import { reportIfUnexpected } from '../../lib/offline/user-context';
import { deleteOrphanedTracks } from '../../lib/walk-history/orphaned-tracks';
import { queueFinishedWalks } from '../../lib/walk-history/walk-record-writes';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useWalkHistoryStore } from '../../stores/walk-history-store';
import { useSession } from '../core/use-session';
import { useRecentWalks } from './use-walk-records';

/** Queues finished walks, keeps the user's pace current, and removes the tracks of deleted walks. */
export function useWalkHistorySync(): void {
  const session = useSession();
  const { items, status, isStale, hasMore } = useRecentWalks();
  const isRestored = useActiveWalkStore(({ uid }) => uid === session.uid);
  const hasUnqueuedRecords = useWalkHistoryStore((state) => state.unqueuedRecords.length > 0);
  const { report } = session.services.errorReporter;

  useEffect(() => {
    if (isRestored && hasUnqueuedRecords) {
      queueFinishedWalks(session, session.outbox.enqueueWrite).catch(report);
    }
  }, [session, report, isRestored, hasUnqueuedRecords]);

  const ownPaceMPerS = estimateOwnPaceMPerS(items);
  useEffect(() => {
    if (isRestored && status === 'ready') useWalkHistoryStore.setState({ ownPaceMPerS });
  }, [isRestored, status, ownPaceMPerS]);

  const joinedRecordIds = items.map(({ id }) => id).join();
  const listedSince = hasMore ? items.at(-1)?.startedAt : 0;
  useEffect(() => {
    if (isStale || listedSince === undefined) return;
    deleteOrphanedTracks(session, joinedRecordIds.split(','), listedSince).catch((error: unknown) =>
      reportIfUnexpected(session, error),
    );
  }, [session, isStale, joinedRecordIds, listedSince]);
}
