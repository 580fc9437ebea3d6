import { deleteAccountContract } from '@crosspaws/domain/account/account-data';
import { callFunction } from '../firebase/call-function';
import type { Session } from '../offline/session';
import { deleteAllTrackFiles } from '../walk-history/track-files';
import { closeWalkSession } from '../walking/walk-session';
import { discardLocalSession } from './sign-out';

/** Never queued: the server accepts it only just after a sign-in. */
export async function deleteOwnAccount(session: Session): Promise<void> {
  await closeWalkSession(session);
  await callFunction(session.services.firebase, deleteAccountContract, { isConfirmed: true });
  await deleteAllTrackFiles(session).catch(session.services.errorReporter.report);
  await discardLocalSession(session);
}
