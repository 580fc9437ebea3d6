import { hasMailboxProof } from '@crosspaws/domain/auth/mailbox-proof';
import { onIdTokenChanged, signOut, type User } from 'firebase/auth';
import type { Services } from '../../services/services';
import { useSessionStore } from '../../stores/session-store';
import { useSignInStore } from '../../stores/sign-in-store';
import type { FirebaseClient } from '../firebase/client';
import { reportIfUnexpected } from '../offline/user-context';

export async function applyIdToken({ auth }: FirebaseClient, user: User): Promise<void> {
  const { claims, authTime } = await user.getIdTokenResult();
  if (auth.currentUser !== user) return;
  const isVerified = hasMailboxProof(claims);
  useSignInStore.setState({
    unverifiedEmail: isVerified ? null : user.email,
    authTime,
    hasSessionEnded: false,
  });
  useSessionStore.setState({ uid: isVerified ? user.uid : null });
}

/** Keeps the stores in step with Firebase Authentication. Returns the unsubscribe function. */
export function watchAuthState(services: Services): () => void {
  return onIdTokenChanged(services.firebase.auth, (user) => {
    if (!user) {
      // The SDK also signs out by itself, when a revoked session refreshes its token.
      const hasSessionEnded = typeof useSessionStore.getState().uid === 'string';
      useSignInStore.setState({ unverifiedEmail: null, authTime: null, hasSessionEnded });
      useSessionStore.setState({ uid: null });
      return;
    }
    // An expired token's claims need the network, for which a launch must not wait.
    if (useSessionStore.getState().uid === undefined) useSessionStore.setState({ uid: user.uid });
    applyIdToken(services.firebase, user).catch((error: unknown) =>
      reportIfUnexpected({ services }, error),
    );
  });
}

/** A sign-out that the user asked for, which the sign-in screen need not explain. */
export async function signOutOfFirebase({ auth }: FirebaseClient): Promise<void> {
  await signOut(auth);
  useSignInStore.setState({ hasSessionEnded: false });
}

/** Empty only in the moment between a sign-out and the next render. */
export function getSignedInEmail({ auth }: FirebaseClient): string {
  return auth.currentUser?.email ?? '';
}
