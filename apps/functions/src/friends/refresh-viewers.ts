import type { ServerContext } from '../core/context';
import { refreshWalkViewers } from '../planned-walks/walk-viewers';

/**
 * Rebuilds who can read the walks of `uids`. Callers run it even when their own
 * transaction changed nothing, so that a retry completes a call that was interrupted here.
 */
export async function refreshViewers(context: ServerContext, uids: string[]): Promise<void> {
  await Promise.all(uids.map((uid) => refreshWalkViewers(context, uid)));
}
