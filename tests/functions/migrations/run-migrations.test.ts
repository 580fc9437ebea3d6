import type { Migration } from '@crosspaws/functions/migrations/migration';
import { runMigrations } from '@crosspaws/functions/migrations/run-migrations';
import { range } from 'es-toolkit';
import { getAdminDb } from '../../support/admin';
import { createId } from '../../support/ids';
import { isolateDatabase } from '../../support/isolated-database';
import { createTestContext } from '../../support/server-context';

const DOCUMENT_IDS = range(1000, 1250).map(String);

isolateDatabase();

function createMigration(id: string, failingDocumentId?: string) {
  const migratedIds: string[] = [];
  const migration: Migration = {
    id,
    collectionPath: 'samples',
    async migrateDocument(_context, snapshot) {
      if (snapshot.id === failingDocumentId) throw new Error('Interrupted');
      migratedIds.push(snapshot.id);
    },
  };
  return { migratedIds, runMigration: () => runMigrations(createTestContext(), [migration]) };
}

beforeAll(async () => {
  const batch = getAdminDb().batch();
  for (const id of DOCUMENT_IDS) batch.set(getAdminDb().doc(`samples/${id}`), { id });
  await batch.commit();
});

test('migrates every document of several pages once', async () => {
  const { migratedIds, runMigration } = createMigration(createId());

  await runMigration();

  expect(migratedIds).toEqual(DOCUMENT_IDS);
});

test('names the document at which a migration fails', async () => {
  const { runMigration } = createMigration(createId(), '1150');

  await expect(runMigration()).rejects.toThrow('failed at samples/1150');
});

test('resumes after the last complete page', async () => {
  const id = createId();
  await expect(createMigration(id, '1150').runMigration()).rejects.toThrow('Interrupted');
  const { migratedIds, runMigration } = createMigration(id);

  await runMigration();

  expect(migratedIds).toEqual(DOCUMENT_IDS.slice(100));
});

test('skips a complete migration', async () => {
  const id = createId();
  await createMigration(id).runMigration();
  const { migratedIds, runMigration } = createMigration(id);

  await runMigration();

  expect(migratedIds).toEqual([]);
});
