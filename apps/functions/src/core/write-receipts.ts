import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  buildWriteReceipt,
  getCreationWriteId,
  writeReceiptCollection,
} from '@crosspaws/domain/core/write-receipt';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallerContext } from './context';
import { getDocumentRef } from './firestore';

interface CreationTarget<T extends StoredDocument> {
  collection: Collection<T>;
  id: string;
  ownerField: NoInfer<keyof T>;
}

/**
 * Runs `writeDocument` in a transaction unless the caller has created the target before, even if
 * it was edited or deleted since. Throws `forbidden` when `id` is another owner's document.
 */
export async function createOnce<T extends StoredDocument>(
  { db, uid, now }: CallerContext,
  { collection, id, ownerField }: CreationTarget<T>,
  writeDocument: (transaction: Transaction) => void | Promise<void>,
): Promise<void> {
  const receipt = buildWriteReceipt(uid, getCreationWriteId(collection.path, id), now);
  const receiptRef = getDocumentRef(db, writeReceiptCollection, receipt.id);

  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(receiptRef)).exists) return;
    const savedDocument = (await transaction.get(getDocumentRef(db, collection, id))).data();
    if (savedDocument && savedDocument[ownerField] !== uid) throw new CallableError('forbidden');
    if (!savedDocument) await writeDocument(transaction);
    transaction.set(receiptRef, receipt);
  });
}

/**
 * Skips the retry of a write whose reply was lost, which could undo what has happened since. The
 * receipt is written last, so that a retry completes a write that stopped between its steps.
 */
export async function runOnce(
  { db, uid, now }: CallerContext,
  writeId: string,
  runWrite: () => unknown,
): Promise<void> {
  const receipt = buildWriteReceipt(uid, writeId, now);
  const receiptRef = getDocumentRef(db, writeReceiptCollection, receipt.id);
  if ((await receiptRef.get()).exists) return;
  await runWrite();
  await receiptRef.set(receipt);
}
