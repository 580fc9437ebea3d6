import { z } from 'zod';
import { FREQUENT_RATE_LIMIT, type Contract } from '../core/contract';
import { idSchema, timestampSchema } from '../core/fields';
import { MINUTE_MS, SECOND_MS } from '../core/time';
import { MAX_DOGS_PER_OWNER } from '../dogs/dog';
import { getDistanceM, pointSchema } from '../geo/point';
import { nearbyPresenceSchema, visibilitySchema } from './presence';
import { presenceScopeSchema } from './scope';

export const PRESENCE_LIFETIME_MS = 10 * MINUTE_MS;
export const MIN_OFFSET_M = 30;
export const MAX_OFFSET_M = 80;
export const UPDATE_INTERVAL_MS = 20 * SECOND_MS;
const UPDATE_DISTANCE_M = 25;
export const MAX_UPDATE_TOKEN_LENGTH = 2000;

/** Which dogs are out, and who can see them. */
export const sharingChoiceSchema = z.object({
  dogIds: z.array(idSchema).max(MAX_DOGS_PER_OWNER),
  visibility: visibilitySchema,
});

export const sharingStatusSchema = sharingChoiceSchema.extend({ isHiddenNearHome: z.boolean() });

/** The account's sharing as the server holds it, whichever phone started it. */
export const accountSharingSchema = z.object({
  period: sharingStatusSchema.extend({ sharingId: idSchema }).nullable(),
  /** The audience to offer next. Null until the user shares or blocks someone. */
  defaultVisibility: visibilitySchema.nullable(),
});

/** The true position. `timestamp`, on the server's clock, only orders one period's fixes. */
const reportedFixSchema = pointSchema.extend({
  headingDeg: z.number().min(0).max(360).nullable(),
  timestamp: timestampSchema,
});

export type SharingChoice = z.infer<typeof sharingChoiceSchema>;
export type SharingStatus = z.infer<typeof sharingStatusSchema>;
export type AccountSharing = z.infer<typeof accountSharingSchema>;
export type ReportedFix = z.infer<typeof reportedFixSchema>;

const choiceFields = {
  ...sharingChoiceSchema.shape,
  dogIds: sharingChoiceSchema.shape.dogIds.min(1),
};

export const setPresenceContract = {
  name: 'setPresence',
  group: 'presence',
  input: z.discriminatedUnion('action', [
    z.strictObject({
      action: z.literal('start'),
      sharingId: idSchema,
      fix: reportedFixSchema,
      ...choiceFields,
    }),
    z.strictObject({
      action: z.literal('update'),
      sharingId: idSchema,
      fix: reportedFixSchema,
      /** Makes the reply carry what `findPresence` would, which saves a walk that request. */
      scope: presenceScopeSchema.optional(),
      /** From the previous update's reply. Saves the server a read. */
      updateToken: z.string().max(MAX_UPDATE_TOKEN_LENGTH).optional(),
    }),
    // Needs no fix, so that the audience can be narrowed without a GPS signal.
    z.strictObject({ action: z.literal('change'), sharingId: idSchema, ...choiceFields }),
    z.strictObject({ action: z.literal('stop'), sharingId: idSchema }),
  ]),
  /** Absent after a stop. */
  output: sharingStatusSchema
    .extend({ nearby: nearbyPresenceSchema.optional(), updateToken: z.string().optional() })
    .optional(),
  rateLimit: FREQUENT_RATE_LIMIT,
} satisfies Contract;

export function isPresenceUpdateDue(lastSentFix: ReportedFix | null, fix: ReportedFix): boolean {
  if (!lastSentFix) return true;
  const elapsedMs = fix.timestamp - lastSentFix.timestamp;
  return elapsedMs >= UPDATE_INTERVAL_MS || getDistanceM(lastSentFix, fix) >= UPDATE_DISTANCE_M;
}
