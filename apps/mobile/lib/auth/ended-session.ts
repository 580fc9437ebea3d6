import { signOut } from 'firebase/auth';
import { useAuthStore } from '../../stores/auth-store';
import { reportIfUnexpected, type UserContext } from '../offline/user-context';
import { closeWalkSession } from '../walking/walk-session';
import { applyIdToken } from './auth-state';

/** Leads to sign-in after the server has refused the session. Its unsent writes stay on the phone. */
export async function leaveEndedSession(context: UserContext): Promise<void> {
  const { firebase } = context.services;
  const user = firebase.auth.currentUser;
  if (user?.uid !== context.uid) return;
  // A session without a mailbox proof is refused too, but needs only its code.
  await applyIdToken(firebase, user).catch((error: unknown) => reportIfUnexpected(context, error));
  if (useAuthStore.getState().unverifiedEmail !== null) return;

  await closeWalkSession(context).catch(context.services.errorReporter.report);
  if (firebase.auth.currentUser === user) await signOut(firebase.auth);
}
