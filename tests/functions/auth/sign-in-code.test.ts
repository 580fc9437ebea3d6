import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import {
  CODE_LIFETIME_MS,
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@crosspaws/domain/auth/sign-in-code';
import type { CallableError } from '@crosspaws/domain/core/errors';
import { registerPushTokenContract } from '@crosspaws/domain/notifications/push-token';
import { getCodeRecordRef } from '@crosspaws/functions/auth/code-record';
import { requestSignInCode } from '@crosspaws/functions/auth/request-sign-in-code';
import { listPushTokens } from '@crosspaws/functions/notifications/push-tokens';
import { countBy, range } from 'es-toolkit';
import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import { getAdminAuth, getAdminDb } from '../../support/admin';
import { createSignedOutClient } from '../../support/firebase-client';
import { createId } from '../../support/ids';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { getWrongCode, readSignInCode } from '../../support/sign-in-code';

function createEmail(): string {
  return `${createId()}@example.com`;
}

async function requestCode(email: string, now = Date.now()): Promise<string> {
  await requestSignInCode(createTestContext({ now }), { email, language: 'en' });
  return readSignInCode(email);
}

function verifyCode(email: string, code: string) {
  return callFunction(createSignedOutClient(), verifySignInCodeContract, { email, code });
}

async function signInWithCode(email: string, code: string) {
  const { customToken } = await verifyCode(email, code);
  const { user } = await signInWithCustomToken(createSignedOutClient().auth, customToken);
  return user;
}

test('a mailed code signs an existing owner in', async () => {
  const owner = await createOwner();

  const user = await signInWithCode(owner.email, await requestCode(owner.email));

  expect(user.uid).toBe(owner.uid);
});

test('a mailed code creates a verified account for a new address', async () => {
  const email = createEmail();

  const user = await signInWithCode(email, await requestCode(email));

  expect(user).toMatchObject({ email, emailVerified: true });
});

test('an address typed with capitals and spaces is the same address', async () => {
  const owner = await createOwner();
  const email = ` ${owner.email.toUpperCase()} `;
  await callFunction(createSignedOutClient(), requestSignInCodeContract, { email, language: 'en' });

  const user = await signInWithCode(owner.email, await readSignInCode(owner.email));

  expect(user.uid).toBe(owner.uid);
});

test('a code works once', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await verifyCode(email, code);

  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'expired-code' });
});

test('a code expires after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email, Date.now() - CODE_LIFETIME_MS);

  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'expired-code' });
});

test('50 parallel guesses get five comparisons', async () => {
  const email = createEmail();
  const wrongCode = getWrongCode(await requestCode(email));

  const results = await Promise.all(
    range(50).map(() => verifyCode(email, wrongCode).catch((error: CallableError) => error.code)),
  );

  expect(countBy(results, String)['wrong-code']).toBe(5);
});

test('the right code is refused after five wrong ones', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  for (let index = 0; index < 5; index += 1)
    await Promise.allSettled([verifyCode(email, getWrongCode(code))]);

  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'too-many-code-attempts' });
});

test('the stored record holds only hashes of the address and the code', async () => {
  const email = createEmail();
  await requestCode(email);

  const snapshot = await getCodeRecordRef(createTestContext(), email).get();

  const hash = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect(snapshot.data()).toEqual({
    id: hash,
    codeHash: hash,
    attemptCount: 0,
    deleteAt: expect.anything(),
  });
});

test('a sixth code for one address within an hour is refused', async () => {
  const email = createEmail();
  const now = Date.now();
  await Promise.all(range(5).map(() => requestCode(email, now)));

  await expect(requestCode(email, now)).rejects.toMatchObject({ code: 'rate-limited' });
});

test('a disabled account cannot sign in with a code', async () => {
  const { uid, email } = await createOwner();
  await getAdminAuth().updateUser(uid, { disabled: true });

  await expect(verifyCode(email, await requestCode(email))).rejects.toMatchObject({
    code: 'account-disabled',
  });
});

test('a verified account keeps its password after a code sign-in', async () => {
  const { uid, email, password } = await createOwner();
  await verifyCode(email, await requestCode(email));

  const { user } = await signInWithEmailAndPassword(createSignedOutClient().auth, email, password);

  expect(user.uid).toBe(uid);
});

describe('the first code sign-in to an unverified account', () => {
  let registrant: TestOwner;
  let customToken: string;

  beforeAll(async () => {
    registrant = await createOwner();
    await registrant.call(registerPushTokenContract, { value: createId(), platform: 'ios' });
    await getAdminAuth().updateUser(registrant.uid, { emailVerified: false });
    ({ customToken } = await verifyCode(registrant.email, await requestCode(registrant.email)));
  });

  test('removes its password', async () => {
    const signIn = signInWithEmailAndPassword(
      createSignedOutClient().auth,
      registrant.email,
      registrant.password,
    );

    await expect(signIn).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  test('ends its earlier sessions', async () => {
    const call = registrant.call(setHomeAreaContract, { selectedPoint: registrant.home });

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('unregisters its earlier devices', async () => {
    expect(await listPushTokens(getAdminDb(), [registrant.uid])).toEqual([]);
  });

  test('starts a session that works', async () => {
    const client = createSignedOutClient();
    await signInWithCustomToken(client.auth, customToken);

    const call = callFunction(client, setHomeAreaContract, { selectedPoint: registrant.home });

    await expect(call).resolves.toBeUndefined();
  });
});
