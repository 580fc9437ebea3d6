import { MAX_LIST_LIMIT } from '@crosspaws/domain/core/collection';
import {
  healthRecordCollection,
  type HealthRecord,
  type RecordKind,
} from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { getDogRecordsQuery, type DogKey } from '../dogs/dog-records';
import type { ListQuery } from '../firebase/live-query';

/** Badges, the chart and the PDF derive from the first page, so it is sized for a dog's lifetime. */
const PAGE_SIZE = 300;

export function getHealthRecordsQuery(dog: DogKey, kind?: RecordKind): ListQuery<HealthRecord> {
  const query = getDogRecordsQuery(healthRecordCollection, dog, {
    orderBy: ['date', 'desc'],
    limit: PAGE_SIZE,
  });
  if (!kind) return query;
  return {
    ...query,
    filters: [...query.filters, ['kind', '==', kind]],
    cacheKey: `${query.cacheKey}/${kind}`,
  };
}

/** The records of all of the owner's dogs that have an attachment. */
export function getAttachmentRecordsQuery(ownerId: string): ListQuery<HealthRecord> {
  return {
    collection: healthRecordCollection,
    filters: [
      ['ownerId', '==', ownerId],
      ['attachmentUrl', '>=', 'http'],
    ],
    limit: MAX_LIST_LIMIT,
  };
}

export function getVaccinationsQuery(dog: DogKey) {
  return getDogRecordsQuery(vaccinationCollection, dog, {
    orderBy: ['givenAt', 'desc'],
    limit: PAGE_SIZE,
  });
}
