import { commitMediaEdit } from '@crosspaws/functions/media/document-media';
import { getUploadRef } from '@crosspaws/functions/media/upload-record';
import { getAdminDb } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import { createId } from '../../support/ids';
import { isFileStored } from '../../support/media';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

let owner: TestOwner;
let replacedUrl: string;

beforeEach(async () => {
  owner = await createOwner();
  replacedUrl = await uploadTestPhoto(owner);
});

test('keeps the replaced file when the commit fails', async () => {
  const absentRef = getAdminDb().collection('foundDogs').doc(createId());

  const result = commitMediaEdit(createCallerContext(owner.uid), async (transaction) => {
    transaction.update(absentRef, { photoUrl: null });
    return replacedUrl;
  });

  await expect(result).rejects.toThrow('NOT_FOUND');
  expect(await isFileStored(replacedUrl)).toBe(true);
});

test('leaves the replaced file to the sweep when its removal fails', async () => {
  const uploadRef = getUploadRef(getAdminDb(), replacedUrl);
  await uploadRef.delete();
  const context = createCallerContext(owner.uid);
  const mediaStorage = {
    ...context.mediaStorage,
    remove: () => Promise.reject(new Error('Storage unreachable')),
  };

  const result = commitMediaEdit({ ...context, mediaStorage }, async () => replacedUrl);

  await expect(result).rejects.toThrow('Storage unreachable');
  expect((await uploadRef.get()).exists).toBe(true);
});
