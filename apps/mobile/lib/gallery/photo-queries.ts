import { photoCollection, type Photo } from '@crosspaws/domain/gallery/photo';
import { getDogRecordsQuery, type DogKey } from '../dogs/dog-records';
import type { ListQuery } from '../firebase/live-query';

const PAGE_SIZE = 30;

/** Only the galleries of `uid` persist, so that browsing others evicts no own record. */
export function getPhotosQuery(dog: DogKey, uid: string): ListQuery<Photo> {
  const query = getDogRecordsQuery(photoCollection, dog, {
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  return dog.ownerId === uid ? query : { ...query, cacheKey: undefined };
}
