import { defineCollection } from '@crosspaws/domain/core/collection';
import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { OperatorError } from '../operator/operator-error';
import type { Migration } from './migration';

const PAGE_SIZE = 100;

const progressCollection = defineCollection(
  'migrations',
  z.object({ id: z.string(), lastDocumentId: z.string().nullable(), isComplete: z.boolean() }),
);

async function fetchPage({ db }: ServerContext, collectionPath: string, afterId: string | null) {
  const query = db.collection(collectionPath).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const page = await (afterId === null ? query : query.startAfter(afterId)).get();
  return page.docs;
}

async function migratePage(
  context: ServerContext,
  migration: Migration,
  page: QueryDocumentSnapshot[],
): Promise<void> {
  for (const snapshot of page) {
    try {
      await migration.migrateDocument(context, snapshot);
    } catch (cause) {
      throw new OperatorError(
        `${migration.id} failed at ${snapshot.ref.path}: ${String(cause)}\nRun the command again to resume.`,
        { cause },
      );
    }
  }
}

/** Stores its progress after each page. Resolves to a line for the operator. */
async function runMigration(context: ServerContext, migration: Migration): Promise<string> {
  const { id, collectionPath } = migration;
  const progressRef = getDocumentRef(context.db, progressCollection, id);
  let progress = (await progressRef.get()).data() ?? {
    id,
    lastDocumentId: null,
    isComplete: false,
  };
  if (progress.isComplete) return `${id}: already complete`;

  let documentCount = 0;
  while (!progress.isComplete) {
    const page = await fetchPage(context, collectionPath, progress.lastDocumentId);
    await migratePage(context, migration, page);
    documentCount += page.length;
    const isComplete = page.length < PAGE_SIZE;
    progress = { id, isComplete, lastDocumentId: isComplete ? null : page[PAGE_SIZE - 1].id };
    await progressRef.set(progress);
  }
  return `${id}: complete, ${documentCount} documents of ${collectionPath} checked`;
}

/** Runs each migration that is not complete, from where it stopped. Resolves to the text to print. */
export async function runMigrations(
  context: ServerContext,
  migrations: Migration[],
): Promise<string> {
  const lines: string[] = [];
  for (const migration of migrations) lines.push(await runMigration(context, migration));
  return [...lines, 'The stored data is in the current format.'].join('\n');
}
