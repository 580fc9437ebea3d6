import { signOut } from 'firebase/auth';
import { useSignInStore } from '../../stores/sign-in-store';
import type { Session } from '../offline/session';
import { reportIfUnexpected } from '../offline/user-context';
import { closeWalkSession } from '../walking/walk-session';
import { applyIdToken } from './auth-state';

async function deleteServerCopies({ services, persistedCache }: Session): Promise<void> {
  await persistedCache.closeCache();
  await services.mediaStore.deleteLocalCopies();
  services.shareSheet.deleteSharedFiles();
}

/** Leads to sign-in after the server has refused the session. Its unsent writes stay on the phone. */
export async function leaveEndedSession(session: Session): Promise<void> {
  const { firebase, errorReporter } = session.services;
  const user = firebase.auth.currentUser;
  if (user?.uid !== session.uid) return;
  // A session without a mailbox proof is refused too, but needs only its code.
  await applyIdToken(firebase, user).catch((error: unknown) => reportIfUnexpected(session, error));
  if (useSignInStore.getState().unverifiedEmail !== null) return;

  await closeWalkSession(session).catch(errorReporter.report);
  await deleteServerCopies(session).catch(errorReporter.report);
  if (firebase.auth.currentUser === user) await signOut(firebase.auth);
}
