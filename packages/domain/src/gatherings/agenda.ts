import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { compositeIdSchema, idSchema } from '../core/fields';
import { HOUR_MS } from '../core/time';
import { pointSchema } from '../geo/point';
import type { ReportKind } from '../lost-dogs/nearby-reports';

export const AGENDA_RADIUS_M = 5000;
export const MAX_AGENDA_LIMIT = 400;

/** A tile of this zoom is up to 20 km wide, so an area of `AGENDA_RADIUS_M` touches about four. */
const REVISION_ZOOM = 11;

const gatheringKindSchema = z.enum(['walk', 'event']);

export type GatheringKind = z.infer<typeof gatheringKindSchema>;
export type AreaListKind = GatheringKind | ReportKind;

/**
 * Changes when a list of ids may have changed, which tells the app to ask again. `id` is a uid or
 * the result of `getAreaRevisionId`.
 */
export const agendaRevisionCollection = defineCollection(
  'agendaRevisions',
  z.object({ id: compositeIdSchema, revision: z.string() }),
);

export function getAreaRevisionId(kind: AreaListKind, tileId: string): string {
  return `${kind}_${tileId.slice(0, REVISION_ZOOM)}`;
}

const limitSchema = z.number().int().min(1).max(MAX_AGENDA_LIMIT);

/** The ids of unfinished gatherings that the caller may read, the earliest to end first. */
const idListSchema = z.object({ ids: z.array(idSchema) });

/** The public walks, or the events, in the tiles that cover an area. */
export const listNearbyGatheringsContract = {
  name: 'listNearbyGatherings',
  input: z.strictObject({
    kind: gatheringKindSchema,
    center: pointSchema,
    radiusM: z.number().min(1).max(AGENDA_RADIUS_M),
    limit: limitSchema,
  }),
  output: idListSchema,
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** The walks, at any distance, that the caller's friends share with them or invited them to. */
export const listFriendWalksContract = {
  name: 'listFriendWalks',
  input: z.strictObject({ limit: limitSchema }),
  output: idListSchema,
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

const guestSchema = z.object({
  ownerId: idSchema,
  /** Null stands for all of the owner's dogs. */
  dogIds: z.array(idSchema).nullable(),
});

export type Guest = z.infer<typeof guestSchema>;

/** Who has joined one gathering, without the owners on either side of a block with the caller. */
export const listGuestsContract = {
  name: 'listGuests',
  input: z.strictObject({ kind: gatheringKindSchema, id: idSchema }),
  output: z.object({
    guests: z.array(guestSchema),
    /** True when somebody whom the caller blocked has joined. */
    hasBlockedGuest: z.boolean(),
  }),
  rateLimit: { maxCount: 300, windowMs: HOUR_MS },
} satisfies Contract;
