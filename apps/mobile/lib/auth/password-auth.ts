import type { Credentials } from '@crosspaws/domain/auth/credentials';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import type { FirebaseClient } from '../firebase/client';

export async function signInWithPassword(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

/** The session can do nothing until it has entered a mailed code. */
export async function signUpWithPassword(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}
