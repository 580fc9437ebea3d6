import { careCardCollection, type CareCard } from '@crosspaws/domain/care/care-card';
import { careGrantCollection, type CareGrant } from '@crosspaws/domain/care/care-grant';
import { medicationCollection, type Medication } from '@crosspaws/domain/care/medication';
import { MAX_LIST_LIMIT } from '@crosspaws/domain/core/collection';
import { joinIds } from '@crosspaws/domain/core/fields';
import { getDogRecordsQuery, type DogKey } from '../dogs/dog-records';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';
import { ACCOUNT_CACHE_PREFIX } from '../offline/persisted-cache';

/** Never evicted, because reminders are scheduled from these copies after an offline launch. */
const CARE_CACHE_PREFIX = `${ACCOUNT_CACHE_PREFIX}care/`;

function getCachePrefix({ id, ownerId }: DogKey): string {
  return `${CARE_CACHE_PREFIX}${joinIds(ownerId, id)}/`;
}

/** True for the key of a care card or a medication list that belongs to none of `dogs`. */
export function isObsoleteCareKey(cacheKey: string, dogs: DogKey[]): boolean {
  return (
    cacheKey.startsWith(CARE_CACHE_PREFIX) &&
    !dogs.some((dog) => cacheKey.startsWith(getCachePrefix(dog)))
  );
}

export function getMedicationsQuery(dog: DogKey): ListQuery<Medication> {
  return {
    ...getDogRecordsQuery(medicationCollection, dog, {
      orderBy: ['createdAt', 'desc'],
      limit: MAX_LIST_LIMIT,
    }),
    cacheKey: `${getCachePrefix(dog)}medications`,
  };
}

export function getCareCardQuery(dog: DogKey): DocumentQuery<CareCard> {
  return {
    collection: careCardCollection,
    id: joinIds(dog.ownerId, dog.id),
    cacheKey: `${getCachePrefix(dog)}card`,
  };
}

export function getCareGrantsQuery(
  field: 'ownerId' | 'sitterId',
  uid: string,
): ListQuery<CareGrant> {
  return {
    collection: careGrantCollection,
    filters: [[field, '==', uid]],
    limit: MAX_LIST_LIMIT,
    // An owner is told of a blocked sitter's grant until the server has ended it.
    includesHidden: field === 'ownerId',
    cacheKey: `${ACCOUNT_CACHE_PREFIX}care-grants/${field}`,
  };
}
