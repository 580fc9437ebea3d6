import { circleCollection, type Circle } from '@crosspaws/domain/circles/circle';
import type { Membership } from '@crosspaws/domain/circles/membership';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { getMembershipRef } from './circle-queries';

/** `circle` must have been read in `transaction`. */
export function writeMembershipDeletion(
  { db }: ServerContext,
  transaction: Transaction,
  circle: Circle,
  { userId, status }: Membership,
): void {
  transaction.delete(getMembershipRef(db, circle.id, userId));
  if (status === 'member') {
    transaction.update(getDocumentRef(db, circleCollection, circle.id), {
      memberCount: circle.memberCount - 1,
    });
  }
}
