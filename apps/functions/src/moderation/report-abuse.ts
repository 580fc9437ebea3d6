import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { reportAbuseContract } from '@crosspaws/domain/moderation/abuse-report';
import { compact, uniq } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { abuseReportCollection } from './abuse-report';
import { readEvidence } from './read-evidence';

export async function reportAbuse(
  context: CallerContext,
  input: InputOf<typeof reportAbuseContract>,
): Promise<void> {
  const { db, uid, now } = context;
  const { id, ownerId, documentId } = input;
  if (ownerId === uid) throw new CallableError('invalid-input');
  const evidence = await readEvidence(context, input);
  const referencedIds = uniq(compact([uid, ownerId, evidence?.authorId, ...documentId.split('_')]));
  const reportRef = getCollection(db, abuseReportCollection).doc(id);

  await db.runTransaction(async (transaction) => {
    const storedReport = (await transaction.get(reportRef)).data();
    if (storedReport?.reporterId === uid) return;
    if (storedReport) throw new CallableError('forbidden');
    transaction.create(reportRef, {
      ...input,
      reporterId: uid,
      evidence,
      referencedIds,
      status: 'open',
      createdAt: now,
    });
  });
}
