import type { Credentials } from '@crosspaws/domain/auth/credentials';
import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@crosspaws/domain/auth/sign-in-code';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { callFunction } from '../firebase/call-function';
import type { FirebaseClient } from '../firebase/client';
import { getCurrentLanguage } from '../i18n/i18n';

export function sendSignInCode(firebase: FirebaseClient, email: string): Promise<void> {
  return callFunction(firebase, requestSignInCodeContract, {
    email,
    language: getCurrentLanguage(),
  });
}

export async function signInWithCode(
  firebase: FirebaseClient,
  input: InputOf<typeof verifySignInCodeContract>,
): Promise<void> {
  const { customToken } = await callFunction(firebase, verifySignInCodeContract, input);
  await signInWithCustomToken(firebase.auth, customToken);
}

/** Ends every session, this phone's included, and starts a new one. */
export async function setPasswordWithCode(
  firebase: FirebaseClient,
  { email, password }: Credentials,
  code: string,
): Promise<void> {
  // Between the two sessions, the rules would end every listener.
  await disableNetwork(firebase.db);
  try {
    await signInWithCode(firebase, { email, code, newPassword: password });
  } finally {
    await enableNetwork(firebase.db);
  }
}
