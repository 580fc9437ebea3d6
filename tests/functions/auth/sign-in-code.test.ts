import { CODE_LIFETIME_MS, requestSignInCodeContract } from '@crosspaws/domain/auth/sign-in-code';
import type { CallableError } from '@crosspaws/domain/core/errors';
import { getCodeRecordRef } from '@crosspaws/functions/auth/code-record';
import { requestSignInCode } from '@crosspaws/functions/auth/request-sign-in-code';
import { countBy, range } from 'es-toolkit';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import { getAdminAuth } from '../../support/admin';
import { createSignedOutClient } from '../../support/firebase-client';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { getWrongCode, readSignInCode } from '../../support/sign-in-code';
import { createEmail, proveMailbox, requestCode, verifyCode } from './code-sign-in';

test('a mailed code signs an existing owner in', async () => {
  const owner = await createOwner();

  const { user } = await proveMailbox(owner.email);

  expect(user.uid).toBe(owner.uid);
});

test('a mailed code creates a verified account for a new address', async () => {
  const email = createEmail();

  const { user } = await proveMailbox(email);

  expect(user).toMatchObject({ email, emailVerified: true });
});

test('an address typed with capitals and spaces is the same address', async () => {
  const owner = await createOwner();
  const email = ` ${owner.email.toUpperCase()} `;
  await callFunction(createSignedOutClient(), requestSignInCodeContract, { email, language: 'en' });

  const result = verifyCode(owner.email, await readSignInCode(owner.email));

  await expect(result).resolves.toHaveProperty('customToken');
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

test('a failed resend leaves the delivered code valid', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const mailSender = { send: () => Promise.reject(new Error('SMTP is unreachable')) };

  const resend = requestSignInCode(createTestContext({ mailSender }), { email, language: 'en' });

  await expect(resend).rejects.toMatchObject({ code: 'mail-unavailable' });
  await expect(verifyCode(email, code)).resolves.toHaveProperty('customToken');
});
