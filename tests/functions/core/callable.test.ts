import { setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { ERROR_MESSAGES } from '@crosspaws/domain/core/errors';
import { API_VERSION } from '@crosspaws/domain/core/protocol';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { enforceRateLimit } from '@crosspaws/functions/core/rate-limit';
import { revokeIdTokens } from '@crosspaws/functions/core/session-revocation';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { callFunction, callFunctionByName } from '../../../apps/mobile/lib/firebase/call-function';
import { getAdminDb, readDocument } from '../../support/admin';
import { createSignedOutClient } from '../../support/firebase-client';
import { createOwner, type TestOwner } from '../../support/owners';
import { getIsolatedPoint } from '../../support/points';
import { createTestContext } from '../../support/server-context';

function moveHome(owner: TestOwner) {
  return owner.call(setHomeAreaContract, { selectedPoint: getIsolatedPoint() });
}

/** Fills the next window too, because the current one can end during the test. */
async function exhaustRateLimit({ uid }: TestOwner): Promise<void> {
  const { name, rateLimit } = setHomeAreaContract;
  const startedAt = Date.now();
  for (const now of [startedAt, startedAt + rateLimit.windowMs]) {
    for (let count = 0; count < rateLimit.maxCount; count += 1) {
      await enforceRateLimit(createTestContext({ now }), `${name}/${uid}`, rateLimit);
    }
  }
}

describe('a callable', () => {
  test('rejects a signed-out caller', async () => {
    const input = { selectedPoint: getIsolatedPoint() };

    const result = callFunction(createSignedOutClient(), setHomeAreaContract, input);

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each([
    ['no input', null],
    ['a missing field', {}],
    ['a value of the wrong type', { selectedPoint: { lat: '1', lng: 1 } }],
    ['a value out of range', { selectedPoint: { lat: 91, lng: 1 } }],
    ['an unknown field', { selectedPoint: { lat: 1, lng: 1 }, uid: 'another-uid' }],
  ])('rejects %s', async (_description, input) => {
    const owner = await createOwner();

    const result = callFunctionByName(owner.firebase, setHomeAreaContract.name, input);

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test("sends a handler's rejection as a stable code with an English message", async () => {
    const owner = await createOwner();
    await getAdminDb().doc(`profiles/${owner.uid}`).delete();
    const setHomeArea = httpsCallable(owner.firebase.functions, `api/${setHomeAreaContract.name}`);

    await expect(
      setHomeArea({ apiVersion: API_VERSION, input: { selectedPoint: owner.home } }),
    ).rejects.toMatchObject({
      code: 'functions/failed-precondition',
      message: expect.stringContaining(ERROR_MESSAGES['onboarding-required']),
      details: { errorCode: 'onboarding-required' },
    });
  });

  test('does not run its handler for a caller over the rate limit', async () => {
    const owner = await createOwner();
    const settings = await readDocument(settingsCollection, owner.uid);
    await exhaustRateLimit(owner);

    await expect(moveHome(owner)).rejects.toMatchObject({ code: 'rate-limited' });

    expect(await readDocument(settingsCollection, owner.uid)).toEqual(settings);
  });

  test("does not count one caller's calls against another", async () => {
    await exhaustRateLimit(await createOwner());

    await expect(moveHome(await createOwner())).resolves.toBeUndefined();
  });

  test('rejects an unexpired ID token of a revoked session', async () => {
    const owner = await createOwner();
    await revokeIdTokens(createTestContext({ now: Date.now() + SECOND_MS }), owner.uid);

    await expect(moveHome(owner)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('accepts a sign-in that follows a revocation', async () => {
    const owner = await createOwner();
    await revokeIdTokens(createTestContext(), owner.uid);
    await signInWithEmailAndPassword(owner.firebase.auth, owner.email, owner.password);

    await expect(moveHome(owner)).resolves.toBeUndefined();
  });
});
