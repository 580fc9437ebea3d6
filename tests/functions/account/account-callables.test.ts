import {
  deleteAccountContract,
  exportAccountDataContract,
} from '@crosspaws/domain/account/account-data';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  accountDeletionCollection,
  checkAccountDeletion,
  deleteAccount,
} from '@crosspaws/functions/account/delete-account';
import { disableAccount } from '@crosspaws/functions/account/disable-account';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { readDocument } from '../../support/admin';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { getIsolatedPoint } from '../../support/points';
import { readPresence, startSharing } from '../../support/presence';
import { createCallerContext, createTestContext } from '../../support/server-context';

test("exportAccountData returns the caller's records", async () => {
  const owner = await createOwner();
  const dog = await createDog(owner);

  const { records } = await owner.call(exportAccountDataContract, {});

  expect(records.dogs).toEqual([dog]);
});

test('deleteAccount refuses a sign-in older than five minutes', async () => {
  const { uid } = await createOwner();
  const context = createCallerContext(uid, { signedInAt: Date.now() - 6 * MINUTE_MS });

  await expect(deleteAccount(context)).rejects.toMatchObject({ code: 'recent-sign-in-required' });

  expect(await readDocument(accountDeletionCollection, uid)).toBeUndefined();
});

describe('as soon as deleteAccount returns', () => {
  let owner: TestOwner;

  beforeAll(async () => {
    owner = await createOwner();
    await startSharing(owner, [await createDog(owner)], getIsolatedPoint());
    await owner.call(deleteAccountContract, { isConfirmed: true });
  });

  test('the user has no profile', async () => {
    expect(await readDocument(profileCollection, owner.uid)).toBeUndefined();
  });

  test('the user has no Presence', async () => {
    expect(await readPresence(owner)).toBeUndefined();
  });

  test('the unexpired ID token is refused', async () => {
    await expect(owner.call(exportAccountDataContract, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('the user cannot sign in', async () => {
    const result = signInWithEmailAndPassword(owner.firebase.auth, owner.email, owner.password);

    await expect(result).rejects.toMatchObject({ code: 'auth/user-disabled' });
  });
});

describe('checkAccountDeletion', () => {
  test('does not report a disabled account', async () => {
    const { uid } = await createOwner();
    await disableAccount(createTestContext(), uid);

    expect(await checkAccountDeletion(createTestContext(), { uid })).toEqual({ isDeleted: false });
  });

  test('reports an account of which nothing remains', async () => {
    const reply = await checkAccountDeletion(createTestContext(), { uid: 'absent' });

    expect(reply).toEqual({ isDeleted: true });
  });
});
