import type { Dog } from '@crosspaws/domain/dogs/dog';
import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { createDogRecord } from '../dogs/dog-records';
import { i18n } from '../i18n/i18n';
import {
  buildDocumentWrite,
  describeCreation,
  describeDeletion,
  listPhotoUploads,
  type Write,
} from '../offline/write';

export function buildPhotoCreation(dog: Dog, uri: string): Write {
  const photo = { ...createDogRecord(dog), url: uri };
  return buildDocumentWrite(describeCreation(photoCollection, photo), {
    title: i18n.t('writes.add', { ns: 'gallery', name: dog.name }),
    uploads: listPhotoUploads([uri]),
  });
}

export function buildPhotoDeletion(dog: Dog, photoId: string): Write {
  return buildDocumentWrite(describeDeletion(photoCollection, photoId), {
    title: i18n.t('writes.delete', { ns: 'gallery', name: dog.name }),
  });
}
