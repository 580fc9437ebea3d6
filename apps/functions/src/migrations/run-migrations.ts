import { defineCollection } from '@crosspaws/domain/core/collection';
import { forEachAsync } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { OperatorError } from '../operator/operator-error';
import type { FileMigration, Migration } from './migration';

const PAGE_SIZE = 100;
const FILE_CONCURRENCY = 8;

const progressCollection = defineCollection(
  'migrations',
  z.object({ id: z.string(), cursor: z.string().nullable(), isComplete: z.boolean() }),
);

interface PageResult {
  itemCount: number;
  /** Null after the last page. */
  nextCursor: string | null;
}

function createFailureHandler(migrationId: string, location: string) {
  return (cause: unknown): never => {
    throw new OperatorError(
      `${migrationId} failed at ${location}: ${String(cause)}\nRun the command again to resume.`,
      { cause },
    );
  };
}

async function migrateDocumentPage(
  context: ServerContext,
  migration: Migration,
  cursor: string | null,
): Promise<PageResult> {
  const query = context.db
    .collection(migration.collectionPath)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const { docs } = await (cursor === null ? query : query.startAfter(cursor)).get();
  for (const snapshot of docs) {
    await migration
      .migrateDocument(context, snapshot)
      .catch(createFailureHandler(migration.id, snapshot.ref.path));
  }
  return { itemCount: docs.length, nextCursor: docs.at(PAGE_SIZE - 1)?.id ?? null };
}

async function migrateFilePage(
  context: ServerContext,
  migration: FileMigration,
  cursor: string | null,
): Promise<PageResult> {
  const { urls, nextCursor } = await context.mediaStorage.listPublicUrls(cursor);
  await forEachAsync(
    urls,
    (url) => migration.migrateFile(context, url).catch(createFailureHandler(migration.id, url)),
    { concurrency: FILE_CONCURRENCY },
  );
  return { itemCount: urls.length, nextCursor };
}

/** Stores its progress after each page. Resolves to a line for the operator. */
async function runMigration(
  context: ServerContext,
  migration: Migration | FileMigration,
): Promise<string> {
  const { id } = migration;
  const progressRef = getDocumentRef(context.db, progressCollection, id);
  let progress = (await progressRef.get()).data() ?? { id, cursor: null, isComplete: false };
  if (progress.isComplete) return `${id}: already complete`;

  const isFileMigration = 'migrateFile' in migration;
  let totalCount = 0;
  while (!progress.isComplete) {
    const { itemCount, nextCursor }: PageResult = isFileMigration
      ? await migrateFilePage(context, migration, progress.cursor)
      : await migrateDocumentPage(context, migration, progress.cursor);
    totalCount += itemCount;
    progress = { id, cursor: nextCursor, isComplete: nextCursor === null };
    await progressRef.set(progress);
  }
  const itemName = isFileMigration ? 'files' : `documents of ${migration.collectionPath}`;
  return `${id}: complete, ${totalCount} ${itemName} checked`;
}

/** Runs each migration that is not complete, from where it stopped. Resolves to the text to print. */
export async function runMigrations(
  context: ServerContext,
  migrations: (Migration | FileMigration)[],
): Promise<string> {
  const lines: string[] = [];
  for (const migration of migrations) lines.push(await runMigration(context, migration));
  return [...lines, 'The stored data is in the current format.'].join('\n');
}
