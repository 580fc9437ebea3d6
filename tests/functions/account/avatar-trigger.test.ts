import { profileCollection } from '@crosspaws/domain/account/profile';
import { writeDocument } from '../../support/admin';
import { uploadTestPhoto } from '../../support/dev-server';
import { buildProfile } from '../../support/documents';
import { createOwner } from '../../support/owners';
import { waitUntil } from '../../support/wait-until';

test('removes only the previous file of a replaced avatar', async () => {
  const owner = await createOwner();
  const previousUrl = await uploadTestPhoto(owner);
  const newUrl = await uploadTestPhoto(owner);
  await writeDocument(profileCollection, buildProfile(owner.uid, { avatarUrl: previousUrl }));

  await writeDocument(profileCollection, buildProfile(owner.uid, { avatarUrl: newUrl }));

  await waitUntil(async () => expect((await fetch(previousUrl)).status).toBe(404));
  expect((await fetch(newUrl)).status).toBe(200);
});
