import type { Credentials } from '@crosspaws/domain/auth/credentials';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import type { FirebaseClient } from '../firebase/client';

export function subscribeToUid(
  { auth }: FirebaseClient,
  onChange: (uid: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithPassword(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signUpWithPassword(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}
