import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { DogRecord } from '@crosspaws/domain/dogs/dog-record';
import type { Photo } from '@crosspaws/domain/gallery/photo';
import type { HealthRecord } from '@crosspaws/domain/health/health-record';
import type { Vaccination } from '@crosspaws/domain/health/vaccination';
import { createId } from './ids';

function buildDogRecord({ id: dogId, ownerId }: Dog): DogRecord {
  return { id: createId(), ownerId, dogId, createdAt: Date.now() };
}

export function buildPhoto(dog: Dog, url = 'https://media.example.com/owner/photo.jpg'): Photo {
  return { ...buildDogRecord(dog), url };
}

export function buildHealthRecord(dog: Dog, overrides?: Partial<HealthRecord>): HealthRecord {
  return {
    ...buildDogRecord(dog),
    kind: 'visit',
    date: '2024-11-12',
    note: 'Annual check-up',
    weightKg: null,
    attachmentUrl: null,
    ...overrides,
  };
}

export function buildVaccination(dog: Dog, overrides?: Partial<Vaccination>): Vaccination {
  return {
    ...buildDogRecord(dog),
    vaccine: 'Rabies',
    givenAt: '2024-03-01',
    dueAt: null,
    ...overrides,
  };
}
