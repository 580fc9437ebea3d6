import { clamp } from 'es-toolkit/math/clamp';
import { median } from 'es-toolkit/math/median';
import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { idSchema, timestampSchema } from '../core/fields';
import { MAX_PACE_M_PER_S, MIN_PACE_M_PER_S } from '../walking/pace';
import { loopSchema } from '../walking/route';

// firestore.rules repeats these three limits.
export const MIN_RECORDED_DURATION_S = 60;
export const MAX_PASSED_DOG_COUNT = 200;
export const MAX_DESTINATION_NAME_LENGTH = 100;

const MIN_PACE_WALK_COUNT = 3;
const MAX_PACE_WALK_COUNT = 10;

/** A finished walk. Only its owner reads it, and it holds no coordinate. */
const walkRecordSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  createdAt: timestampSchema,
  dogIds: z.array(idSchema),
  startedAt: timestampSchema,
  durationS: z.int(),
  distanceM: z.int(),
  /** Null when the walk was too short to measure it. */
  paceMPerS: z.number().nullable(),
  /** Null for a loop and for "Just walk". */
  destinationName: z.string().nullable(),
  loop: loopSchema.nullable(),
  /** Ids only, so that a rename, a block or a deletion needs no change here. */
  passedDogIds: z.array(idSchema),
});

export type WalkRecord = z.infer<typeof walkRecordSchema>;

export const walkRecordCollection = defineCollection('walkRecords', walkRecordSchema);

/** The median pace of the latest of `records`, which are newest first. Null until three have one. */
export function estimateOwnPaceMPerS(records: WalkRecord[]): number | null {
  const paces = records.flatMap(({ paceMPerS }) => paceMPerS ?? []).slice(0, MAX_PACE_WALK_COUNT);
  if (paces.length < MIN_PACE_WALK_COUNT) return null;
  return clamp(median(paces), MIN_PACE_M_PER_S, MAX_PACE_M_PER_S);
}
