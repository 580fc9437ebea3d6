import { Firestore } from 'firebase-admin/firestore';
import { assertQueriesIndexed } from '../../../dev/backend/index-check';
import { backendAddresses } from '../../support/backend-addresses';
import { createId } from '../../support/ids';
import { addTeardown } from '../../support/teardown';

/** Uses a project of its own, so that a missing index does not fail the whole run. */
async function checkDogsOrderedBy(direction: 'asc' | 'desc'): Promise<void> {
  const projectId = `demo-${createId()}`;
  const db = new Firestore({ projectId });
  addTeardown(() => db.terminate());
  await db.collection('dogs').where('ownerId', '==', 'ana').orderBy('createdAt', direction).get();
  await assertQueriesIndexed({ ...backendAddresses, projectId });
}

describe('assertQueriesIndexed', () => {
  test('accepts a query whose index is declared', async () => {
    await expect(checkDogsOrderedBy('asc')).resolves.toBeUndefined();
  });

  test('names the index that a query lacks', async () => {
    await expect(checkDogsOrderedBy('desc')).rejects.toThrow(
      'dogs: ownerId ASCENDING, createdAt DESCENDING',
    );
  });
});
