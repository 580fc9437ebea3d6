import { MAX_DOGS_PER_OWNER, type Dog } from '@crosspaws/domain/dogs/dog';
import { walkDetailsSchema, type PlannedWalk } from '@crosspaws/domain/planned-walks/planned-walk';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { intersection } from 'es-toolkit/array/intersection';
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

/**
 * A new walk at the place of `template`, the next time that its time of day comes. A guest takes
 * none of the host's own choices: the note, the dogs and the visibility.
 */
export function getRepeatedWalkDefaults(
  template: PlannedWalk,
  { uid, ownDogs, now }: { uid: string; ownDogs: Dog[]; now: number },
): z.input<WalkFormSchema> {
  const { place, durationMin } = getGatheringDefaults(template, now);
  const nearestStart = addDays(template.startAt, differenceInDays(now, template.startAt));
  const startAt = addDays(nearestStart, nearestStart.getTime() > now ? 0 : 1).getTime();
  const ownChoices = getWalkDefaults(template.hostId === uid ? template : null, ownDogs, now);
  return { ...ownChoices, place, startAt, durationMin };
}
