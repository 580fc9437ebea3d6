import { careGrantCollection } from '@crosspaws/domain/care/care-grant';
import { joinIds } from '@crosspaws/domain/core/fields';
import { sitRequestDogsMigration } from '@crosspaws/functions/migrations/version-2/sit-requests';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdminDb, readDocument } from '../../support/admin';
import { offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { isolateDatabase } from '../../support/isolated-database';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

isolateDatabase();

test('grants care access to a sitter who was accepted in version 1', async () => {
  const [owner, sitter] = await Promise.all([createOwner(), createOwner()]);
  const { id, dogIds } = await requestSitter(owner);
  await offerSitting(sitter, id);
  const [snapshot] = (await getAdminDb().collection('sitRequests').get()).docs;
  await snapshot.ref.update({
    status: 'matched',
    dog: snapshot.get('dogs')[0],
    dogs: FieldValue.delete(),
    dogIds: FieldValue.delete(),
  });
  await getAdminDb()
    .doc(`sitOffers/${joinIds(id, sitter.uid)}`)
    .update({ status: 'accepted' });

  await sitRequestDogsMigration.migrateDocument(createTestContext(), snapshot);

  const grantId = joinIds(owner.uid, dogIds[0], sitter.uid);
  expect(await readDocument(careGrantCollection, grantId)).toMatchObject({
    endAt: snapshot.get('endAt'),
  });
});
