import {
  closeFoundDogContract,
  createFoundDogContract,
  deleteFoundDogContract,
  foundDogCollection,
  NEW_FOUND_DOG_STATE,
  updateFoundDogContract,
  type FoundDog,
  type FoundDogDetails,
} from '@crosspaws/domain/found-dogs/found-dog';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  listPhotoUploads,
  type Write,
} from '../offline/write';

const t = i18n.getFixedT(null, 'found-dogs');

export function buildFoundDogUpdate(id: string, changes: Partial<FoundDogDetails>): Write {
  const { point, ...fields } = changes;
  const update = describeUpdate(foundDogCollection, id, {
    ...fields,
    ...(point && toLocated(snapLastSeenPoint(point))),
  });
  return buildCallWrite(
    updateFoundDogContract,
    { id, changes },
    {
      title: t('writes.save'),
      text: changes.description ?? '',
      uploads: listPhotoUploads([changes.photoUrl ?? null]),
      optimisticUpdates: [update],
    },
  );
}

/** Owners are notified at once, and the photo follows. */
export function buildFoundDogCreation(
  identity: Pick<FoundDog, 'id' | 'finderId' | 'createdAt'>,
  details: FoundDogDetails,
): Write {
  const { id } = identity;
  const { point, ...fields } = details;
  const { photoUrl } = fields;
  const creation = describeCreation(foundDogCollection, {
    ...NEW_FOUND_DOG_STATE,
    ...identity,
    ...fields,
    ...toLocated(snapLastSeenPoint(point)),
    districtName: null,
  });
  const photoWrite = { ...buildFoundDogUpdate(id, { photoUrl }), title: t('writes.photo') };
  return buildCallWrite(
    createFoundDogContract,
    { ...details, id, photoUrl: null },
    {
      title: t('writes.save'),
      text: details.description,
      optimisticUpdates: [creation],
      followUp: photoUrl === null ? undefined : photoWrite,
    },
  );
}

export function buildFoundDogClosure(foundDogId: string, now: number): Write {
  const update = describeUpdate(foundDogCollection, foundDogId, {
    status: 'returned',
    resolvedAt: now,
  });
  return buildCallWrite(
    closeFoundDogContract,
    { foundDogId },
    { title: t('writes.close'), optimisticUpdates: [update] },
  );
}

export function buildFoundDogDeletion(foundDogId: string): Write {
  return buildCallWrite(
    deleteFoundDogContract,
    { foundDogId },
    {
      title: t('writes.delete'),
      optimisticUpdates: [describeDeletion(foundDogCollection, foundDogId)],
    },
  );
}
