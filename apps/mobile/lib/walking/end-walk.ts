import { summarizeWalk, type WalkEndReason } from '@crosspaws/domain/walk-history/walk-summary';
import { resetActiveWalk, useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { stopSharing } from '../presence/stop-sharing';
import type { UserContext } from '../offline/user-context';
import { recordWalk } from '../walk-history/record-walk';
import { saveWalk } from './walk-storage';

/** Records the walk, and ends its tracking and sharing. The stores change synchronously; never rejects. */
export async function endWalk(
  context: UserContext,
  endReason: WalkEndReason = 'user',
): Promise<void> {
  const { location, errorReporter } = context.services;
  const { uid, walk } = useActiveWalkStore.getState();
  if (!walk) return;
  const summary = summarizeWalk(walk, endReason, Date.now());
  // Format version 1 stored a walk's dogs only as the choice for sharing.
  const isMigrated = walk.recording.untrackedM > 0 && walk.dogs.length === 0;
  if (isMigrated) summary.dogIds = useSharingStore.getState().choice.dogIds;
  resetActiveWalk({ uid, summary });
  await Promise.all([
    recordWalk(context, walk, summary),
    stopSharing(context),
    saveWalk(context),
    location.stopTrackingTask().catch(errorReporter.report),
  ]);
}

export function dismissSummary(): void {
  useActiveWalkStore.setState({ summary: null });
}
