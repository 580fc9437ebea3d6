import type { Dog } from '@crosspaws/domain/dogs/dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { useEffect } from 'react';
import type { LiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** The collections whose queries persist by dog. */
const DOG_RECORD_COLLECTIONS = [
  healthRecordCollection,
  vaccinationCollection,
  photoCollection,
  walkRecordCollection,
];

/** Removes the persisted records of a dog that was deleted on this phone or on another. */
export function useDeletedDogCleanup({ items, isStale }: LiveList<Dog>): void {
  const { persistedCache, services } = useSession();
  const joinedDogIds = isStale ? null : items.map(({ id }) => id).join();

  useEffect(() => {
    if (joinedDogIds === null) return;
    const dogIds = joinedDogIds.split(',');

    function isOrphaned(cacheKey: string): boolean {
      const [path, dogId] = cacheKey.split('/');
      const isDogRecord = DOG_RECORD_COLLECTIONS.some((collection) => collection.path === path);
      return isDogRecord && !dogIds.includes(dogId);
    }

    persistedCache.removeDocuments(isOrphaned).catch(services.errorReporter.report);
  }, [joinedDogIds, persistedCache, services]);
}
