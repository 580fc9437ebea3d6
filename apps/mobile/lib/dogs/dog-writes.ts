import { getChanges } from '@crosspaws/domain/core/changes';
import {
  deleteDogContract,
  dogCollection,
  type Dog,
  type DogDetails,
} from '@crosspaws/domain/dogs/dog';
import { i18n } from '../i18n/i18n';
import {
  buildCallWrite,
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  describeUpdate,
  listPhotoUploads,
  type Change,
  type Write,
} from '../offline/write';

function buildPhotoUpdate(dogId: string, name: string, photoUrl: string): Write {
  return buildDocumentWrite(describeUpdate(dogCollection, dogId, { photoUrl }), {
    title: i18n.t('writes.photo', { ns: 'dogs', name }),
    uploads: listPhotoUploads([photoUrl]),
  });
}

/** A new photo follows the save, so that neither a lost report nor a warning waits for an upload. */
function buildDogSave(
  change: Change,
  { name, bio }: DogDetails,
  newPhotoUrl: string | null,
): Write {
  return buildDocumentWrite(change, {
    title: i18n.t('writes.save', { ns: 'dogs', name }),
    text: bio,
    followUp: newPhotoUrl === null ? undefined : buildPhotoUpdate(change.id, name, newPhotoUrl),
  });
}

export function buildDogCreation(dog: Dog): Write {
  const change = describeCreation(dogCollection, { ...dog, photoUrl: null });
  return {
    ...buildDogSave(change, dog, dog.photoUrl),
    optimisticUpdates: [describeCreation(dogCollection, dog)],
  };
}

export function buildDogUpdate(initialDog: Dog, details: DogDetails): Write {
  const changes = getChanges(initialDog, details);
  const { photoUrl = null, ...otherChanges } = changes;
  if (photoUrl && Object.keys(otherChanges).length === 0) {
    return buildPhotoUpdate(initialDog.id, details.name, photoUrl);
  }
  const change = describeUpdate(dogCollection, initialDog.id, photoUrl ? otherChanges : changes);
  return {
    ...buildDogSave(change, details, photoUrl),
    optimisticUpdates: [describeUpdate(dogCollection, initialDog.id, changes)],
  };
}

export function buildGoalUpdate({ id, name }: Dog, dailyGoalMin: number): Write {
  return buildDocumentWrite(describeUpdate(dogCollection, id, { dailyGoalMin }), {
    title: i18n.t('writes.goal', { ns: 'walk-history', name }),
  });
}

export function buildDogDeletion({ id, name }: Dog): Write {
  return buildCallWrite(
    deleteDogContract,
    { dogId: id },
    {
      title: i18n.t('writes.delete', { ns: 'dogs', name }),
      optimisticUpdates: [describeDeletion(dogCollection, id)],
    },
  );
}
