import { applyChanges } from '@crosspaws/domain/core/changes';
import { CallableError } from '@crosspaws/domain/core/errors';
import { checkSessionContract } from '@crosspaws/domain/core/protocol';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import {
  buildWriteReceipt,
  getCreationWriteId,
  writeReceiptCollection,
} from '@crosspaws/domain/core/write-receipt';
import { pick } from 'es-toolkit/object/pick';
import {
  doc,
  getDocFromServer,
  runTransaction,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import { getServerNow } from '../clock/server-clock';
import type { Change } from '../offline/write';
import { callFunction } from './call-function';
import type { FirebaseClient } from './client';
import { toCallableError } from './errors';

const TIMEOUT_MS = 20 * SECOND_MS;
const CONFLICT_CODES: unknown[] = ['failed-precondition', 'already-exists'];

/** Whether another write changed a document between the transaction's read and its commit. */
function isConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
}

function rejectAfterTimeout(commit: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CallableError('unavailable')), TIMEOUT_MS);
    commit.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

async function applyChange(db: Firestore, transaction: Transaction, change: Change): Promise<void> {
  const documentRef = doc(db, change.path, change.id);
  if (change.type === 'create') transaction.set(documentRef, change.fields);
  if (change.type === 'delete') transaction.delete(documentRef);
  if (change.type !== 'update') return;

  const savedDocument = (await transaction.get(documentRef)).data();
  if (!savedDocument) throw new CallableError('not-found');
  const document = applyChanges(savedDocument, change.fields);
  transaction.update(documentRef, pick(document, Object.keys(change.fields)));
}

/**
 * Commits `change` once per document if it is a creation, and otherwise once per `writeId`.
 *
 * A transaction fails offline, whereas `setDoc` would stay in the SDK's own queue and could commit
 * after the user discarded the write.
 */
export async function writeDocument(
  firebase: FirebaseClient,
  change: Change,
  writeId?: string,
): Promise<void> {
  const { db, auth } = firebase;
  const user = auth.currentUser;
  if (!user) throw new CallableError('unauthenticated');
  const { uid } = user;
  const receiptKey =
    change.type === 'create' ? getCreationWriteId(change.path, change.id) : writeId;

  async function applyChangeOnce(transaction: Transaction): Promise<void> {
    if (receiptKey === undefined) return applyChange(db, transaction, change);
    const receipt = buildWriteReceipt(uid, receiptKey, getServerNow());
    const receiptRef = doc(db, writeReceiptCollection.path, receipt.id);
    if ((await transaction.get(receiptRef)).exists()) return;
    await applyChange(db, transaction, change);
    transaction.set(receiptRef, receipt);
  }

  try {
    await rejectAfterTimeout(runTransaction(db, applyChangeOnce, { maxAttempts: 1 }));
  } catch (error) {
    if (isConflict(error)) throw new CallableError('unavailable', { cause: error });
    if (toCallableError(error).code === 'forbidden') {
      // For an ended or unverified session this throws `unauthenticated`, so the write stays queued.
      await callFunction(firebase, checkSessionContract, {});
    }
    throw error;
  }
}

/** Whether a creation by `writeDocument` has committed, and its document no longer exists. */
export async function wasOwnDocumentDeleted(
  { db }: FirebaseClient,
  uid: string,
  { path, id }: Pick<Change, 'path' | 'id'>,
): Promise<boolean> {
  const receipt = buildWriteReceipt(uid, getCreationWriteId(path, id), getServerNow());
  const receiptSnapshot = await getDocFromServer(doc(db, writeReceiptCollection.path, receipt.id));
  return receiptSnapshot.exists() && !(await getDocFromServer(doc(db, path, id))).exists();
}
