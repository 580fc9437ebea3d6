import { MINUTE_MS } from '@crosspaws/domain/core/time';
import type { FoundDogDetails } from '@crosspaws/domain/found-dogs/found-dog';
import { createFoundDog } from '@crosspaws/functions/found-dogs/save-found-dog';
import { getBreedAppearance, type Breed } from '../../portraits/breeds';
import { drawDogPortrait } from '../../portraits/draw-dog-portrait';
import type { SeedContext } from '../seed-context';

interface SeedFoundDog extends Omit<FoundDogDetails, 'photoUrl' | 'foundAt'> {
  id: string;
  finderId: string;
  breed: Breed;
  ageMin: number;
}

const FOUND_DOGS: SeedFoundDog[] = [
  {
    id: 'found-collie',
    finderId: 'paula',
    breed: 'Border Collie',
    ageMin: 10,
    custody: 'with-finder',
    size: 'medium',
    point: { lat: -34.9112, lng: -56.1648 },
    description:
      'Black and white, blue collar. Her tag is too worn to read. She followed us home from the park.',
  },
  {
    id: 'found-terrier',
    finderId: 'ana',
    breed: 'Jack Russell Terrier',
    ageMin: 1380,
    custody: 'loose',
    size: 'small',
    point: { lat: -34.9087, lng: -56.1441 },
    description: 'White with tan patches. He has a red bandana and would not let me near.',
  },
];

export async function seedFeature(seed: SeedContext): Promise<void> {
  for (const { finderId, breed, ageMin, ...details } of FOUND_DOGS) {
    const context = seed.getCallerContext(finderId, seed.now - ageMin * MINUTE_MS);
    const portrait = await drawDogPortrait(getBreedAppearance(breed, 18));
    const photoUrl = await seed.uploadPhoto(finderId, portrait);
    await createFoundDog(context, { ...details, photoUrl, foundAt: context.now });
  }
}
