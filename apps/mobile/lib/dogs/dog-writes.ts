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
  type Write,
} from '../offline/write';

function getSaveOptions({ name, bio }: DogDetails, photoUrl: string | null) {
  return {
    title: i18n.t('writes.save', { ns: 'dogs', name }),
    text: bio,
    uploads: listPhotoUploads([photoUrl]),
  };
}

export function buildDogCreation(dog: Dog): Write {
  return buildDocumentWrite(
    describeCreation(dogCollection, dog),
    getSaveOptions(dog, dog.photoUrl),
  );
}

export function buildDogUpdate(initialDog: Dog, details: DogDetails): Write {
  const changes = getChanges(initialDog, details);
  const options = getSaveOptions(details, changes.photoUrl ?? null);
  return buildDocumentWrite(describeUpdate(dogCollection, initialDog.id, changes), options);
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
