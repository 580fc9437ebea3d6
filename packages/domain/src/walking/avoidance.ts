import { z } from 'zod';
import type { DogSummary } from '../dogs/dog';
import { isWarningTemperament } from '../dogs/temperament';

/** A rule, not a list of points, so that a reroute avoids the dogs where they are by then. */
export const avoidanceSchema = z.object({
  isAvoidingAllDogs: z.boolean(),
  markedDogIds: z.array(z.string()),
});

export type Avoidance = z.infer<typeof avoidanceSchema>;

export function hasWarningTemperament({ temperament }: DogSummary): boolean {
  return temperament.some(isWarningTemperament);
}

export function getAvoidance(ownDogs: DogSummary[], markedDogIds: string[]): Avoidance {
  return { isAvoidingAllDogs: ownDogs.some(hasWarningTemperament), markedDogIds };
}

export function isWarningDog(dog: DogSummary, { markedDogIds }: Avoidance): boolean {
  return hasWarningTemperament(dog) || markedDogIds.includes(dog.id);
}

export function shouldAvoidDog(dog: DogSummary, avoidance: Avoidance): boolean {
  return avoidance.isAvoidingAllDogs || isWarningDog(dog, avoidance);
}
