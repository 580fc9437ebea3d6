import {
  buildBlankCareCard,
  careCardCollection,
  type updateCareCardContract,
} from '@crosspaws/domain/care/care-card';
import { applyChanges } from '@crosspaws/domain/core/changes';
import type { InputOf } from '@crosspaws/domain/core/contract';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { requireOwnDog } from '../dogs/dog-queries';

export async function updateCareCard(
  context: CallerContext,
  { dogId, changes }: InputOf<typeof updateCareCardContract>,
): Promise<void> {
  const { db, uid } = context;
  const blankCard = buildBlankCareCard(uid, dogId);
  const cardRef = getDocumentRef(db, careCardCollection, blankCard.id);

  await db.runTransaction(async (transaction) => {
    await requireOwnDog(context, transaction, dogId);
    const card = (await transaction.get(cardRef)).data() ?? blankCard;
    transaction.set(cardRef, applyChanges(card, changes));
  });
}
