import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import {
  reportReceiptCollection,
  type reportAbuseContract,
} from '@crosspaws/domain/moderation/abuse-report';
import { commentCollection } from '@crosspaws/domain/posts/comment';
import { compact, uniq } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { withdrawNotifications } from '../notifications/sync-notifications';
import { abuseReportCollection } from './abuse-report';
import { readEvidence } from './read-evidence';
import { addWithdrawnTexts } from './withdrawn-texts';

export async function reportAbuse(
  context: CallerContext,
  input: InputOf<typeof reportAbuseContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { id, ownerId, collectionPath, documentId } = input;
  if (ownerId === uid) throw new CallableError('invalid-input');
  const targetEvidence = await readEvidence(context, input);
  const evidence = targetEvidence && (await addWithdrawnTexts(context, targetEvidence));
  const referencedIds = uniq(compact([uid, ownerId, evidence?.authorId, ...documentId.split('_')]));
  const reportRef = getDocumentRef(db, abuseReportCollection, id);

  await db.runTransaction(async (transaction) => {
    const savedReport = (await transaction.get(reportRef)).data();
    if (savedReport?.reporterId === uid) return;
    if (savedReport) throw new CallableError('forbidden');
    transaction.create(reportRef, {
      ...input,
      reporterId: uid,
      evidence,
      referencedIds,
      isMailPending: true,
      status: 'open',
      createdAt: now,
    });
    transaction.set(getDocumentRef(db, reportReceiptCollection, id), {
      id,
      reporterId: uid,
      ownerId,
      collectionPath,
      documentId,
      createdAt: now,
    });
  });

  if (collectionPath !== commentCollection.path) return;
  const comment = (await getDocumentRef(db, commentCollection, documentId).get()).data();
  if (!comment) return;
  const target = { type: 'post', id: comment.postId } as const;
  await withdrawNotifications(context, { target, causeId: documentId, recipientId: uid });
}
