import {
  deleteDogContract,
  dogCollection,
  type Dog,
  type DogDetails,
} from '@crosspaws/domain/dogs/dog';
import { omit } from 'es-toolkit/object';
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

type SavedFields = Pick<DogDetails, 'name' | 'bio'> & Partial<DogDetails>;

function getSaveOptions({ name, bio, photoUrl = null }: SavedFields) {
  return {
    title: i18n.t('writes.save', { ns: 'dogs', name }),
    text: bio,
    uploads: listPhotoUploads([photoUrl]),
  };
}

export function buildDogCreation(dog: Dog): Write {
  return buildDocumentWrite(describeCreation(dogCollection, dog), getSaveOptions(dog));
}

/** Omits an unchanged `photoUrl`: it can be the local file of an earlier write, which sets the URL. */
export function buildDogUpdate(dog: Dog, details: DogDetails): Write {
  const fields = details.photoUrl === dog.photoUrl ? omit(details, ['photoUrl']) : details;
  return buildDocumentWrite(describeUpdate(dogCollection, dog.id, fields), getSaveOptions(fields));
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
