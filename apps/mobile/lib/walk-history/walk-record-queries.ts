import { walkRecordCollection, type WalkRecord } from '@crosspaws/domain/walk-history/walk-record';
import type { ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 20;

/** Newest first: the walks of one dog, or all of the owner's without `dogId`. */
export function getWalkRecordsQuery(ownerId: string, dogId?: string): ListQuery<WalkRecord> {
  const query: ListQuery<WalkRecord> = {
    collection: walkRecordCollection,
    filters: [['ownerId', '==', ownerId]],
    orderBy: ['startedAt', 'desc'],
    limit: PAGE_SIZE,
    cacheKey: 'walk-records',
  };
  if (dogId === undefined) return query;
  return {
    ...query,
    filters: [...query.filters, ['dogIds', 'array-contains', dogId]],
    cacheKey: `${walkRecordCollection.path}/${dogId}`,
  };
}
