import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore, type SharingState, type WalkAudience } from '../../stores/sharing-store';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';
import { shareLocation } from '../presence/sharing';
import { saveSharing } from '../presence/sharing-storage';

/** The audience to offer for the next walk. Null when the user has never been asked. */
export function getDefaultAudience({
  period,
  walkAudience,
  choice,
}: SharingState): WalkAudience | null {
  if (period) return period.visibility;
  // A block, or a choice on another phone, can have narrowed the account's audience since.
  return walkAudience === 'public' ? choice.visibility : walkAudience;
}

/**
 * Stores `audience` for later walks and shares the running walk with it. Never rejects: a failure
 * sets the sharing store's `endReason`.
 */
export async function shareWalk(context: UserContext, audience: WalkAudience): Promise<void> {
  const dogIds = useActiveWalkStore.getState().walk?.dogs.map(({ id }) => id) ?? [];
  if (dogIds.length === 0) return;
  useSharingStore.setState({ walkAudience: audience });
  if (audience === 'nobody' || useSharingStore.getState().period) return saveSharing(context);
  try {
    await Promise.all([
      saveSharing(context),
      shareLocation(context, { dogIds, visibility: audience }),
    ]);
  } catch (error) {
    reportIfUnexpected(context, error);
    useSharingStore.setState({ endReason: 'start-failed' });
  }
}
