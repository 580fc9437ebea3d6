import { checkSessionContract } from '@crosspaws/domain/core/protocol';
import { registerPushTokenContract } from '@crosspaws/domain/notifications/push-token';
import { verifySignInCode } from '@crosspaws/functions/auth/verify-sign-in-code';
import { listPushTokens } from '@crosspaws/functions/notifications/push-tokens';
import {
  createUserWithEmailAndPassword,
  signInWithEmailAndPassword,
  updateEmail,
} from 'firebase/auth';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import type { FirebaseClient } from '../../../apps/mobile/lib/firebase/client';
import { getAdminAuth, getAdminDb } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { createSignedOutClient } from '../../support/firebase-client';
import { createId } from '../../support/ids';
import { createOwner, createOwnerWithoutProof, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { createEmail, proveMailbox, requestCode, verifyCode } from './code-sign-in';

const PASSWORD = 'first-password';
const NEW_PASSWORD = 'second-password';
const UNAUTHENTICATED = { code: 'unauthenticated' };
const WRONG_PASSWORD = { code: 'auth/wrong-password' };

function checkSession({ firebase }: { firebase: FirebaseClient }) {
  return callFunction(firebase, checkSessionContract, {});
}

async function signUp(email: string) {
  const firebase = createSignedOutClient();
  const { user } = await createUserWithEmailAndPassword(firebase.auth, email, PASSWORD);
  return { firebase, user };
}

async function signIn(email: string, password: string) {
  const firebase = createSignedOutClient();
  const { user } = await signInWithEmailAndPassword(firebase.auth, email, password);
  return { firebase, user };
}

afterEach(() => jest.restoreAllMocks());

describe('a password sign-up', () => {
  test("is refused although the mailbox's owner clicked Firebase's verification link", async () => {
    const email = createEmail();
    const { user } = await signUp(email);

    await getAdminAuth().updateUser(user.uid, { emailVerified: true });

    await expect(checkSession(await signIn(email, PASSWORD))).rejects.toMatchObject(
      UNAUTHENTICATED,
    );
  });

  test('keeps its password when its own session enters the code', async () => {
    const email = createEmail();

    await proveMailbox(email, await signUp(email));

    await expect(checkSession(await signIn(email, PASSWORD))).resolves.toBeUndefined();
  });

  test('keeps its password until a signed-out code sign-in names one', async () => {
    const email = createEmail();
    await signUp(email);

    await expect(proveMailbox(email)).rejects.toMatchObject({ code: 'password-required' });

    await expect(signIn(email, PASSWORD)).resolves.toHaveProperty('user');
  });

  test("is not vouched for by another account's password session", async () => {
    const email = createEmail();
    await signUp(email);

    const result = proveMailbox(email, await createOwner());

    await expect(result).rejects.toMatchObject({ code: 'password-required' });
  });

  test("by somebody else cannot refresh its token after the mailbox's owner signed in", async () => {
    const email = createEmail();
    const registrant = await signUp(email);

    await proveMailbox(email, { newPassword: NEW_PASSWORD });

    await expect(registrant.user.getIdToken(true)).rejects.toMatchObject({
      code: 'auth/invalid-refresh-token',
    });
  });
});

describe.each([
  ['the first proof of an existing account', createOwnerWithoutProof],
  ['a password reset', createOwner],
])('%s', (_description, createAccount) => {
  let oldSession: TestOwner;
  let newSession: Awaited<ReturnType<typeof proveMailbox>>;

  beforeAll(async () => {
    oldSession = await createAccount();
    await oldSession.call(registerPushTokenContract, { value: createId(), platform: 'ios' });
    await getAdminAuth().updateUser(oldSession.uid, { phoneNumber: '+15555550100' });
    newSession = await proveMailbox(oldSession.email, { newPassword: NEW_PASSWORD });
  });

  test('keeps the uid', () => {
    expect(newSession.user.uid).toBe(oldSession.uid);
  });

  test('starts a valid session', async () => {
    await expect(checkSession(newSession)).resolves.toBeUndefined();
  });

  test('accepts the new password', async () => {
    const session = await signIn(oldSession.email, NEW_PASSWORD);

    await expect(checkSession(session)).resolves.toBeUndefined();
  });

  test('refuses the old password', async () => {
    await expect(signIn(oldSession.email, oldSession.password)).rejects.toMatchObject(
      WRONG_PASSWORD,
    );
  });

  test("refuses an earlier session's calls", async () => {
    await expect(checkSession(oldSession)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test("refuses an earlier session's reads", async () => {
    const read = fetchDocumentAs(oldSession, 'settings', oldSession.uid);

    await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('unlinks other providers', () => {
    expect(newSession.user.providerData).toMatchObject([{ providerId: 'password' }]);
  });

  test('unregisters the earlier devices', async () => {
    expect(await listPushTokens(getAdminDb(), [oldSession.uid])).toEqual([]);
  });
});

describe('an address change through the SDK', () => {
  async function changeAddress() {
    const owner = await createOwner();
    const newEmail = createEmail();
    await updateEmail((await signIn(owner.email, owner.password)).user, newEmail);
    return { owner, newEmail };
  }

  test('loses the proof', async () => {
    const { owner, newEmail } = await changeAddress();

    const session = await signIn(newEmail, owner.password);

    await expect(checkSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test("does not lead the new address's owner into that account", async () => {
    const { owner, newEmail } = await changeAddress();

    const { user } = await proveMailbox(newEmail);

    expect(user.uid).not.toBe(owner.uid);
  });
});

describe('a reset that fails', () => {
  async function failReset(method: 'createCustomToken' | 'revokeRefreshTokens') {
    const { email, password } = await createOwner();
    const code = await requestCode(email);
    jest.spyOn(getAdminAuth(), method).mockRejectedValueOnce(new Error('Outage'));
    const reset = verifySignInCode(createTestContext(), { email, code, newPassword: NEW_PASSWORD });
    await expect(reset).rejects.toThrow('Outage');
    return { email, password, code };
  }

  test('to sign its token keeps the password', async () => {
    const { email, password } = await failReset('createCustomToken');

    await expect(checkSession(await signIn(email, password))).resolves.toBeUndefined();
  });

  test('to sign its token keeps the code valid', async () => {
    const { email, code } = await failReset('createCustomToken');

    await expect(verifyCode(email, code)).resolves.toHaveProperty('customToken');
  });

  test('while the account is disabled can be repeated', async () => {
    const { email } = await failReset('revokeRefreshTokens');

    const session = await proveMailbox(email, { newPassword: NEW_PASSWORD });

    await expect(checkSession(session)).resolves.toBeUndefined();
  });
});
