import { profileCollection } from '@crosspaws/domain/account/profile';
import { accountDeletionCollection } from '@crosspaws/functions/account/delete-account';
import { getAdminAuth, readDocument } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { createOwner, type TestOwner } from '../../support/owners';
import { waitUntil } from '../../support/wait-until';

describe('deleting an Auth user directly', () => {
  let owner: TestOwner;

  beforeAll(async () => {
    owner = await createOwner();
    await getAdminAuth().deleteUser(owner.uid);
    await waitUntil(async () => {
      if (await readDocument(profileCollection, owner.uid)) throw new Error('The profile exists');
    });
  });

  test('queues the deletion job', async () => {
    expect(await readDocument(accountDeletionCollection, owner.uid)).toBeDefined();
  });

  test('revokes its unexpired ID tokens', async () => {
    const read = fetchDocumentAs(owner, 'settings', owner.uid);

    await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
