import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { createListChangeSchema, createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
  withErrorCode,
} from '../core/fields';
import { DAY_MS } from '../core/time';
import { dogSummarySchema, MAX_DOGS_PER_OWNER } from '../dogs/dog';
import { districtLocationSchema } from '../geo/district-location';

export const MAX_SIT_LEAD_TIME_MS = 366 * DAY_MS;

export const sitDogIdsSchema = z.array(idSchema).min(1).max(MAX_DOGS_PER_OWNER).overwrite(uniq);

const sitRequestShape = {
  dogIds: sitDogIdsSchema,
  /** Null addresses nearby owners. */
  circleId: idSchema.nullable(),
  fromDate: calendarDateSchema,
  /** Inclusive. */
  toDate: calendarDateSchema,
  note: createOptionalTextSchema(1000),
};

export const sitRequestDetailsSchema = z
  .strictObject(sitRequestShape)
  .refine(
    ({ fromDate, toDate }) => fromDate <= toDate,
    withErrorCode('end-before-start', 'toDate'),
  );

/** Names no offer: an offer's id contains its helper's uid, which only the owner may read. */
const sitRequestSchema = districtLocationSchema.extend({
  ...sitRequestShape,
  id: idSchema,
  ownerId: idSchema,
  /** The dogs of `dogIds`, in that order. */
  dogs: z.array(dogSummarySchema).min(1),
  status: z.enum(['open', 'matched', 'closed']),
  /** The end of `toDate` in the owner's time zone. */
  endAt: timestampSchema,
  createdAt: timestampSchema,
});

export type SitRequest = z.infer<typeof sitRequestSchema>;
export type SitDates = Pick<SitRequest, 'fromDate' | 'toDate'>;
export type SitRequestDetails = z.infer<typeof sitRequestDetailsSchema>;

export const sitRequestCollection = defineCollection('sitRequests', sitRequestSchema);

export const createSitRequestContract = {
  name: 'createSitRequest',
  input: sitRequestDetailsSchema.safeExtend({ id: idSchema }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updateSitRequestContract = {
  name: 'updateSitRequest',
  input: createUpdateSchema({
    dogIds: createListChangeSchema(idSchema, MAX_DOGS_PER_OWNER),
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema,
    note: sitRequestShape.note,
  }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const closeSitRequestContract = {
  name: 'closeSitRequest',
  input: z.strictObject({
    requestId: idSchema,
    expectedStatus: sitRequestSchema.shape.status.optional(),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export function hasSameDates(first: SitDates, second: SitDates): boolean {
  return first.fromDate === second.fromDate && first.toDate === second.toDate;
}

/** A past request counts as closed before the scheduled job has stored that status. */
export function getSitStatus(
  { status, endAt }: Pick<SitRequest, 'status' | 'endAt'>,
  now: number,
): SitRequest['status'] {
  return endAt <= now ? 'closed' : status;
}
