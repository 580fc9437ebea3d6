import { MAX_DOGS_PER_OWNER, type Dog } from '@crosspaws/domain/dogs/dog';
import { walkDetailsSchema, type PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { intersection } from 'es-toolkit/array';
import type { z } from 'zod';
import { createGatheringFormSchema, getGatheringDefaults } from '../gatherings/gathering-form';

export function createWalkFormSchema(savedWalk: PlannedWalk | null) {
  return createGatheringFormSchema(savedWalk).extend(walkDetailsSchema.shape);
}

type WalkFormSchema = ReturnType<typeof createWalkFormSchema>;
export type WalkFormValues = z.output<WalkFormSchema>;

export function getWalkDefaults(
  savedWalk: PlannedWalk | null,
  ownDogs: Dog[],
  now: number,
): z.input<WalkFormSchema> {
  const ownDogIds = ownDogs.map((dog) => dog.id);
  return {
    ...getGatheringDefaults(savedWalk, now),
    dogIds: savedWalk
      ? intersection(savedWalk.dogIds, ownDogIds)
      : ownDogIds.slice(0, MAX_DOGS_PER_OWNER),
    visibility: savedWalk?.visibility ?? 'friends',
  };
}
