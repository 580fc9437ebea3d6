import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import { DAY_MS } from '@crosspaws/domain/core/time';
import { sortBy, without } from 'es-toolkit';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { CallerContext } from '../core/context';
import {
  deleteMatches,
  getCollection,
  getDocumentRef,
  listData,
  queryByField,
} from '../core/firestore';
import { hashText } from '../core/hash';
import type { Evidence } from './abuse-report';

const RETENTION_MS = 7 * DAY_MS;
/** These two limits keep a report under Firestore's 1 MiB. */
const MAX_TEXT_LENGTH = 2000;
const MAX_REPORTED_TEXT_COUNT = 50;

/** Server-only: a message or a comment as it was before its author deleted or edited it. */
const withdrawnTextSchema = z.object({
  id: idSchema,
  authorHash: z.string(),
  /** One `hashPair` for each owner whose report may carry the text. */
  pairHashes: z.array(z.string()),
  text: z.string(),
  withdrawnAt: timestampSchema,
  /** The field of the collection's TTL policy. */
  deleteAt: z.custom<Timestamp>(),
});

const withdrawnTextCollection = defineCollection('withdrawnTexts', withdrawnTextSchema);

function hashPair(authorId: string, recipientId: string): string {
  return hashText(`${authorId}/${recipientId}`);
}

/** Call it before the caller's `text` is removed, so that its recipients can still report it. */
export async function keepWithdrawnText(
  { db, uid, now }: CallerContext,
  { id: sourceId, text }: { id: string; text: string },
  recipientIds: string[],
): Promise<void> {
  const pairHashes = without(recipientIds, uid).map((recipientId) => hashPair(uid, recipientId));
  if (text === '' || pairHashes.length === 0) return;
  const id = hashText(JSON.stringify([sourceId, text, pairHashes]));
  await getDocumentRef(db, withdrawnTextCollection, id).set({
    id,
    authorHash: hashText(uid),
    pairHashes,
    text: text.slice(0, MAX_TEXT_LENGTH),
    withdrawnAt: now,
    deleteAt: Timestamp.fromMillis(now + RETENTION_MS),
  });
}

/** Appends what the author of `evidence` wrote to the caller and has since withdrawn. */
export async function addWithdrawnTexts(
  { db, uid }: CallerContext,
  evidence: Evidence,
): Promise<Evidence> {
  const snapshot = await getCollection(db, withdrawnTextCollection)
    .where('pairHashes', 'array-contains', hashPair(evidence.authorId, uid))
    .limit(MAX_REPORTED_TEXT_COUNT)
    .get();
  const texts = sortBy(listData(snapshot), ['withdrawnAt']).map(
    ({ text }) => `[withdrawn] ${text}`,
  );
  return { ...evidence, texts: [...evidence.texts, ...texts] };
}

export function deleteWithdrawnTexts(db: Firestore, authorId: string): Promise<void> {
  return deleteMatches(queryByField(db, withdrawnTextCollection, 'authorHash', hashText(authorId)));
}
