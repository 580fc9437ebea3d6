import { verifySignInCodeContract } from '@crosspaws/domain/auth/sign-in-code';
import { requestSignInCode } from '@crosspaws/functions/auth/request-sign-in-code';
import { signInWithCustomToken } from 'firebase/auth';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import type { FirebaseClient } from '../../../apps/mobile/lib/firebase/client';
import { createSignedOutClient } from '../../support/firebase-client';
import { createId } from '../../support/ids';
import { createTestContext } from '../../support/server-context';
import { readSignInCode } from '../../support/sign-in-code';

interface ProofOptions {
  /** The client that enters the code, with whatever session it has. Signed out by default. */
  firebase?: FirebaseClient;
  newPassword?: string;
}

export function createEmail(): string {
  return `${createId()}@example.com`;
}

export async function requestCode(email: string, now = Date.now()): Promise<string> {
  await requestSignInCode(createTestContext({ now }), { email, language: 'en' });
  return readSignInCode(email);
}

export function verifyCode(email: string, code: string) {
  return callFunction(createSignedOutClient(), verifySignInCodeContract, { email, code });
}

/** Requests a code, enters it and signs in. */
export async function proveMailbox(
  email: string,
  { firebase = createSignedOutClient(), newPassword }: ProofOptions = {},
) {
  const input = { email, code: await requestCode(email), newPassword };
  const { customToken } = await callFunction(firebase, verifySignInCodeContract, input);
  const { user } = await signInWithCustomToken(firebase.auth, customToken);
  return { firebase, user };
}
