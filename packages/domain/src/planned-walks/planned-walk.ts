import { z } from 'zod';
import { createListChangeSchema, createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { idSchema, timestampSchema } from '../core/fields';
import { MAX_DOGS_PER_OWNER } from '../dogs/dog';
import type { Guest } from '../gatherings/agenda';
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
  /** A guest without an entry brings all of their dogs. */
  dogIdsByGuestId: z.partialRecord(idSchema, z.array(idSchema)).default({}),
  /** Null once the participants were reminded, or when the start is too close for a reminder. */
  remindAt: timestampSchema.nullable().default(null),
});

export type PlannedWalk = z.infer<typeof plannedWalkSchema>;

/** Read only by participants. */
export const plannedWalkCollection = defineCollection('plannedWalks', plannedWalkSchema);

/** The copies that other owners read, by id and until the walk ends. */
export const walkSummaryCollection = defineCollection('walkSummaries', plannedWalkSchema);

/** Names the host and nobody else. */
export function toWalkSummary(walk: PlannedWalk): PlannedWalk {
  return {
    ...walk,
    participantIds: [walk.hostId],
    unnamedGuestCount: walk.participantIds.length - 1,
    dogIdsByGuestId: {},
    remindAt: null,
  };
}

export function countParticipants({ participantIds, unnamedGuestCount }: PlannedWalk): number {
  return participantIds.length + unnamedGuestCount;
}

export function listWalkGuests({ hostId, participantIds, dogIdsByGuestId }: PlannedWalk): Guest[] {
  return participantIds
    .filter((ownerId) => ownerId !== hostId)
    .map((ownerId) => ({ ownerId, dogIds: dogIdsByGuestId[ownerId] ?? null }));
}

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
  input: z.strictObject({
    walkId: idSchema,
    isGoing: z.boolean(),
    /** The dogs that the guest brings. Absent, they keep their choice, or bring all. */
    dogIds: walkDetailsSchema.shape.dogIds.optional(),
  }),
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
