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

function getSaveOptions({ name, bio, photoUrl }: DogDetails) {
  return {
    title: i18n.t('writes.save', { ns: 'dogs', name }),
    text: bio,
    uploads: listPhotoUploads([photoUrl]),
  };
}

export function buildDogCreation(dog: Dog): Write {
  return buildDocumentWrite(describeCreation(dogCollection, dog), getSaveOptions(dog));
}

export function buildDogUpdate(dogId: string, details: DogDetails): Write {
  return buildDocumentWrite(describeUpdate(dogCollection, dogId, details), getSaveOptions(details));
}

export function buildDogDeletion({ id, name }: Dog): Write {
  return buildCallWrite(
    deleteDogContract,
    { dogId: id },
    {
      title: i18n.t('writes.delete', { ns: 'dogs', name }),
      previews: [describeDeletion(dogCollection, id)],
    },
  );
}
