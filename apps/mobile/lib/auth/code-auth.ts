import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@crosspaws/domain/auth/sign-in-code';
import { signInWithCustomToken } from 'firebase/auth';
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
  email: string,
  code: string,
): Promise<void> {
  const { customToken } = await callFunction(firebase, verifySignInCodeContract, { email, code });
  await signInWithCustomToken(firebase.auth, customToken);
}
