import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../core/fields';
import { DAY_MS, MINUTE_MS } from '../core/time';
import { dogDetailsSchema, dogSummarySchema, toDogSummary } from '../dogs/dog';
import { pointSchema } from '../geo/point';
import { locatedSchema } from '../geo/tiles';

export const LOST_DOG_RADIUS_KM = 5;
export const LOST_DOG_RADIUS_M = LOST_DOG_RADIUS_KM * 1000;
export const REUNITED_LISTING_DURATION_MS = 7 * DAY_MS;

const lostDogSchema = dogSummarySchema.extend({
  breed: dogDetailsSchema.shape.breed,
  size: dogDetailsSchema.shape.size.nullable().default(null),
  sex: dogDetailsSchema.shape.sex.nullable().default(null),
});

export const lostReportDetailsSchema = z.object({
  lastSeenPoint: pointSchema,
  lastSeenAt: timestampSchema,
  description: createOptionalTextSchema(500),
  isChatEnabled: z.boolean(),
});

/** Located at the snapped last-seen point. The exact one is never stored. */
const lostReportSchema = z.object({
  ...lostReportDetailsSchema.omit({ lastSeenPoint: true }).shape,
  ...locatedSchema.shape,
  id: idSchema,
  ownerId: idSchema,
  dog: lostDogSchema,
  districtName: z.string().nullable(),
  status: z.enum(['missing', 'reunited']),
  /** Of the alert to the owners around the current point. The daily broadcast quota withholds one. */
  alertStatus: z.enum(['sending', 'sent', 'withheld']).default('sent'),
  /** The time of the loss, once `lastSeenAt` refers to a later point. Read it with `getLostAt`. */
  lostAt: timestampSchema.nullable().default(null),
  sightingCount: z.number().int().min(0),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});

type LostDog = z.infer<typeof lostDogSchema>;
export type LostReport = z.infer<typeof lostReportSchema>;
export type LostReportDetails = z.infer<typeof lostReportDetailsSchema>;

export const lostReportCollection = defineCollection('lostReports', lostReportSchema);

export const NEW_REPORT_STATE = {
  status: 'missing',
  alertStatus: 'sending',
  lostAt: null,
  sightingCount: 0,
  resolvedAt: null,
} as const;

export function toLostDog(dog: LostDog): LostDog {
  return { ...toDogSummary(dog), breed: dog.breed, size: dog.size, sex: dog.sex };
}

/** Rounded down to the minute, which is the precision of a picked time. */
export function getLostAt({ lostAt, lastSeenAt, createdAt }: LostReport): number {
  const earliestAt = Math.min(lostAt ?? Infinity, lastSeenAt, createdAt);
  return earliestAt - (earliestAt % MINUTE_MS);
}

export function isReportListed(
  { resolvedAt }: Pick<LostReport, 'resolvedAt'>,
  now: number,
): boolean {
  return resolvedAt === null || now - resolvedAt < REUNITED_LISTING_DURATION_MS;
}

export const createLostReportContract = {
  name: 'createLostReport',
  input: z.strictObject({ id: idSchema, dogId: idSchema, ...lostReportDetailsSchema.shape }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updateLostReportContract = {
  name: 'updateLostReport',
  input: createUpdateSchema(lostReportDetailsSchema.shape),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const markReunitedContract = {
  name: 'markReunited',
  input: z.strictObject({ reportId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** Changes nothing unless the report's `alertStatus` is `withheld`. */
export const retryLostAlertContract = {
  name: 'retryLostAlert',
  input: z.strictObject({ reportId: idSchema }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const deleteLostReportContract = {
  name: 'deleteLostReport',
  input: z.strictObject({ reportId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
