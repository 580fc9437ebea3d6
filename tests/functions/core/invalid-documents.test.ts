import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { deleteMatches, forEachMatch, queryByField } from '@crosspaws/functions/core/firestore';
import { getAdminDb, readDocument } from '../../support/admin';
import { createId } from '../../support/ids';
import { isolateDatabase } from '../../support/isolated-database';
import { createDog } from '../../support/owners';

isolateDatabase();

async function createDogs() {
  const owner = { uid: createId() };
  return {
    validDog: await createDog(owner),
    invalidDog: await createDog(owner, { birthDate: '2021-02-31' }),
    query: queryByField(getAdminDb(), dogCollection, 'ownerId', owner.uid),
  };
}

describe('an invalid document', () => {
  test('fails a read by id with the name of its field', async () => {
    const { invalidDog } = await createDogs();

    await expect(readDocument(dogCollection, invalidDog.id)).rejects.toThrow(
      `dogs/${invalidDog.id} has invalid fields: birthDate`,
    );
  });

  test('does not stop the work on other matches', async () => {
    const { validDog, query } = await createDogs();
    const handleMatch = jest.fn();

    await forEachMatch(query, handleMatch);

    expect(handleMatch.mock.calls).toEqual([[validDog]]);
  });

  test('is deleted with the other matches', async () => {
    const { query } = await createDogs();

    await deleteMatches(query);

    expect((await query.get()).size).toBe(0);
  });
});
