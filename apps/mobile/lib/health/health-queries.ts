import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { vaccinationCollection } from '@crosspaws/domain/health/vaccination';
import { getDogRecordsQuery, type DogKey } from '../dogs/dog-records';

/** Badges, the chart and the PDF derive from the first page, so it is sized for a dog's lifetime. */
const PAGE_SIZE = 300;

export function getHealthRecordsQuery(dog: DogKey) {
  return getDogRecordsQuery(healthRecordCollection, dog, {
    orderBy: ['date', 'desc'],
    limit: PAGE_SIZE,
  });
}

export function getVaccinationsQuery(dog: DogKey) {
  return getDogRecordsQuery(vaccinationCollection, dog, {
    orderBy: ['givenAt', 'desc'],
    limit: PAGE_SIZE,
  });
}
