import type { Collection, OwnedDocument } from '@crosspaws/domain/core/collection';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/firestore';

export function queryOwnedDocuments<T extends OwnedDocument>(
  db: Firestore,
  collection: Collection<T>,
  ownerId: string,
) {
  return getCollection(db, collection).where('ownerId', '==', ownerId);
}
