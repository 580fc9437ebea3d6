import type { Credentials } from '@crosspaws/domain/auth/credentials';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import type { Services } from '../../services/services';
import type { FirebaseClient } from '../firebase/client';
import { toCallableError } from '../firebase/errors';
import { getCurrentLanguage } from '../i18n/i18n';

export async function signInWithPassword(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signUpWithPassword(
  { firebase: { auth }, errorReporter }: Services,
  { email, password }: Credentials,
): Promise<void> {
  auth.languageCode = getCurrentLanguage();
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  // The account exists by now, so a failed email must not fail the sign-up.
  await sendEmailVerification(user).catch(errorReporter.report);
}

/** Succeeds for an unknown address too, so that the screen does not reveal who has an account. */
export async function sendPasswordReset({ auth }: FirebaseClient, email: string): Promise<void> {
  auth.languageCode = getCurrentLanguage();
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (toCallableError(error).code !== 'wrong-credentials') throw error;
  }
}
