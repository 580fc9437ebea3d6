import { onAuthStateChanged } from 'firebase/auth';
import type { FirebaseClient } from '../firebase/client';

export function subscribeToUid(
  { auth }: FirebaseClient,
  onChange: (uid: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

/** Empty only in the moment between a sign-out and the next render. */
export function getSignedInEmail({ auth }: FirebaseClient): string {
  return auth.currentUser?.email ?? '';
}
