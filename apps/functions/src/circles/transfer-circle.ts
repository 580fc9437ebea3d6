import { circleCollection, type transferCircleContract } from '@crosspaws/domain/circles/circle';
import type { InputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import type { CallerContext } from '../core/context';
import { getDocumentRef, requireData } from '../core/firestore';
import { assertCanContact } from '../moderation/contact-rules';
import { queueCircleNotification } from './circle-notification';
import { assertInAudience } from './circle-queries';

export async function transferCircle(
  context: CallerContext,
  { circleId, adminId }: InputOf<typeof transferCircleContract>,
): Promise<void> {
  const { db, uid } = context;
  const circleRef = getDocumentRef(db, circleCollection, circleId);

  await db.runTransaction(async (transaction) => {
    const circle = requireData(await transaction.get(circleRef));
    if (circle.adminId === adminId) return;
    if (circle.adminId !== uid) throw new CallableError('forbidden');
    await assertInAudience({ db, uid: adminId }, transaction, circleId);
    await assertCanContact(context, transaction, adminId);

    transaction.update(circleRef, { adminId });
    queueCircleNotification(context, transaction, {
      type: 'circle-admin',
      circle,
      actorId: uid,
      recipientId: adminId,
    });
  });
}
