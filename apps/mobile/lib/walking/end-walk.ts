import { summarizeWalk, type WalkEndReason } from '@crosspaws/domain/walking/walk';
import { resetActiveWalk, useActiveWalkStore } from '../../stores/active-walk-store';
import { stopSharing } from '../presence/stop-sharing';
import type { UserContext } from '../offline/user-context';
import { saveWalk } from './walk-storage';

/** Ends the walk, its tracking and sharing. The stores change synchronously; never rejects. */
export async function endWalk(
  context: UserContext,
  endReason: WalkEndReason = 'user',
): Promise<void> {
  const { location, errorReporter } = context.services;
  const { uid, walk, fixFilter } = useActiveWalkStore.getState();
  if (!walk) return;
  resetActiveWalk({ uid, summary: summarizeWalk(walk, fixFilter.fix, endReason, Date.now()) });
  await Promise.all([
    stopSharing(context),
    saveWalk(context),
    location.stopTrackingTask().catch(errorReporter.report),
  ]);
}

export function dismissSummary(): void {
  useActiveWalkStore.setState({ summary: null });
}
