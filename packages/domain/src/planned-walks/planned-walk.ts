import { z } from 'zod';
import { createListChangeSchema, createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { idSchema } from '../core/fields';
import { MAX_DOGS_PER_OWNER } from '../dogs/dog';
import {
  editableGatheringShape,
  gatheringInputSchema,
  gatheringSchema,
  hasEnded,
} from '../gatherings/gathering';

export const MAX_WALK_PARTICIPANT_COUNT = 30;

export const walkVisibilitySchema = z.enum(['private', 'friends', 'public']);

export const walkDetailsSchema = z.object({
  /** The host's dogs. */
  dogIds: z.array(idSchema).max(MAX_DOGS_PER_OWNER),
  visibility: walkVisibilitySchema,
});

const plannedWalkSchema = gatheringSchema.extend({
  ...walkDetailsSchema.shape,
  status: z.enum(['planned', 'cancelled', 'done']),
  /** Starts with the host. */
  participantIds: z.array(idSchema),
  /** Invited friends who have not answered. */
  inviteeIds: z.array(idSchema),
  /** The participants, the invitees and, on a friends-only walk, the host's friends. */
  viewerIds: z.array(idSchema),
});

export type PlannedWalk = z.infer<typeof plannedWalkSchema>;

export const plannedWalkCollection = defineCollection('plannedWalks', plannedWalkSchema);

/** The stored status becomes `done` only at the next sweep, so readers derive it from `now`. */
export function getWalkStatus(
  walk: Pick<PlannedWalk, 'status' | 'endAt'>,
  now: number,
): PlannedWalk['status'] {
  return walk.status === 'planned' && hasEnded(walk, now) ? 'done' : walk.status;
}

export const createPlannedWalkContract = {
  name: 'createPlannedWalk',
  input: gatheringInputSchema.extend(walkDetailsSchema.shape),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updatePlannedWalkContract = {
  name: 'updatePlannedWalk',
  input: createUpdateSchema({
    ...editableGatheringShape,
    visibility: walkVisibilitySchema,
    dogIds: createListChangeSchema(idSchema, MAX_DOGS_PER_OWNER),
  }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const cancelPlannedWalkContract = {
  name: 'cancelPlannedWalk',
  input: z.strictObject({ walkId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const setWalkParticipationContract = {
  name: 'setWalkParticipation',
  input: z.strictObject({ walkId: idSchema, isGoing: z.boolean() }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** Refused once the caller has joined. */
export const declineWalkInvitationContract = {
  name: 'declineWalkInvitation',
  input: z.strictObject({ walkId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const setWalkInvitationContract = {
  name: 'setWalkInvitation',
  input: z.strictObject({ walkId: idSchema, friendId: idSchema, isInvited: z.boolean() }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
