import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { setFriendshipContract } from '@crosspaws/domain/friends/friendship';
import { postCollection, updatePostContract } from '@crosspaws/domain/posts/post';
import { getFriendshipRef } from '@crosspaws/functions/friends/friend-queries';
import { sendOperation } from '../../../apps/mobile/lib/offline/send-operation';
import type { Write } from '../../../apps/mobile/lib/offline/write';
import { getAdminDb, readDocument } from '../../support/admin';
import { changeFriendship } from '../../support/fixtures/friends';
import { createPost } from '../../support/fixtures/posts';
import { createId } from '../../support/ids';
import { createDog, createOwner, type TestOwner } from '../../support/owners';

let owner: TestOwner;

/** Sends `operation`, and returns the function that retries it. */
async function sendWrite(operation: Write['operation']) {
  const writeId = createId();
  await sendOperation(owner.firebase, operation, writeId);
  return () => sendOperation(owner.firebase, operation, writeId);
}

function buildPostEdit(id: string, text: string): Write['operation'] {
  return { type: 'call', name: updatePostContract.name, input: { id, changes: { text } } };
}

beforeAll(async () => {
  owner = await createOwner();
});

describe('the retry of a call', () => {
  test('keeps a later edit', async () => {
    const { id } = await createPost(owner);
    const retryWrite = await sendWrite(buildPostEdit(id, 'First'));
    await sendWrite(buildPostEdit(id, 'Second'));

    await retryWrite();

    expect(await readDocument(postCollection, id)).toMatchObject({ text: 'Second' });
  });

  test('does not restore a declined friend request', async () => {
    const addressee = await createOwner();
    const input = { ownerId: addressee.uid, action: 'request' };
    const retryWrite = await sendWrite({ type: 'call', name: setFriendshipContract.name, input });
    await changeFriendship(addressee, 'decline', owner);

    await retryWrite();

    expect((await getFriendshipRef(getAdminDb(), owner.uid, addressee.uid).get()).exists).toBe(
      false,
    );
  });

  test('runs again after a refusal', async () => {
    const [id, writeId] = [createId(), createId()];
    const sendEdit = () => sendOperation(owner.firebase, buildPostEdit(id, 'Edited'), writeId);
    await expect(sendEdit()).rejects.toMatchObject({ code: 'not-found' });
    await createPost(owner, { id });

    await sendEdit();

    expect(await readDocument(postCollection, id)).toMatchObject({ text: 'Edited' });
  });
});

describe('the retry of a direct write', () => {
  const { path } = dogCollection;

  test('keeps a later edit', async () => {
    const { id } = await createDog(owner);
    const retryWrite = await sendWrite({ type: 'update', path, id, fields: { bio: 'First' } });
    await sendWrite({ type: 'update', path, id, fields: { bio: 'Second' } });

    await retryWrite();

    expect(await readDocument(dogCollection, id)).toMatchObject({ bio: 'Second' });
  });

  test('does not restore a deleted dog', async () => {
    const id = createId();
    const fields = { ...(await createDog(owner)), id };
    const retryWrite = await sendWrite({ type: 'create', path, id, fields });
    await getAdminDb().collection(path).doc(id).delete();

    await retryWrite();

    expect(await readDocument(dogCollection, id)).toBeUndefined();
  });
});
