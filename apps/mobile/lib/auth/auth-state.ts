import { onAuthStateChanged } from 'firebase/auth';
import type { FirebaseClient } from '../firebase/client';

export function subscribeToUid(
  { auth }: FirebaseClient,
  onChange: (uid: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}
