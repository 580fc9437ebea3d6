import { getBreedAppearance } from '../portraits/breeds';
import { drawDogPortrait } from '../portraits/draw-dog-portrait';
import { SEED_OWNERS } from './owners';

const SEED_DOGS = SEED_OWNERS.flatMap((owner) => owner.dogs);

/** A JPEG of a seeded dog. `variant` 0 is its profile photo; 1 to 6 are other poses and scenery. */
export function drawSeedDog(dogId: string, variant = 0): Promise<Buffer> {
  const dog = SEED_DOGS.find(({ id }) => id === dogId);
  if (!dog) throw new Error(`No seeded dog has the id "${dogId}"`);
  const indexInBreed = SEED_DOGS.filter(({ breed }) => breed === dog.breed).indexOf(dog);
  return drawDogPortrait({ ...getBreedAppearance(dog.breed, indexInBreed), variant });
}
