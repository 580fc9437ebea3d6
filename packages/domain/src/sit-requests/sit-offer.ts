import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  calendarDateSchema,
  compositeIdSchema,
  createOptionalTextSchema,
  idSchema,
  joinIds,
  timestampSchema,
} from '../core/fields';
import type { SitRequest } from './sit-request';

export const sitOfferDetailsSchema = z.object({ message: createOptionalTextSchema(500) });

/** `id` is `joinIds(requestId, helperId)`, so nobody has two offers on one request. */
const sitOfferSchema = sitOfferDetailsSchema.extend({
  id: compositeIdSchema,
  requestId: idSchema,
  circleId: idSchema.nullable(),
  ownerId: idSchema,
  helperId: idSchema,
  /** `unconfirmed` was accepted, and awaits the helper's answer to a change of dates. */
  status: z.enum(['offered', 'accepted', 'unconfirmed']),
  createdAt: timestampSchema,
});

export type SitOffer = z.infer<typeof sitOfferSchema>;

export const sitOfferCollection = defineCollection('sitOffers', sitOfferSchema);

export const submitSitOfferContract = {
  name: 'submitSitOffer',
  input: z.strictObject({ requestId: idSchema, ...sitOfferDetailsSchema.shape }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const withdrawSitOfferContract = {
  name: 'withdrawSitOffer',
  input: z.strictObject({
    requestId: idSchema,
    expectedStatus: sitOfferSchema.shape.status.optional(),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const acceptSitOfferContract = {
  name: 'acceptSitOffer',
  input: z.strictObject({ requestId: idSchema, helperId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const confirmSitDatesContract = {
  name: 'confirmSitDates',
  input: z.strictObject({
    requestId: idSchema,
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema,
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** True for the one offer of a request that its owner chose. */
export function isSitterOffer({ status }: Pick<SitOffer, 'status'>): boolean {
  return status !== 'offered';
}

export function buildSitOffer(
  { id: requestId, circleId, ownerId }: SitRequest,
  helperId: string,
  message: string,
  now: number,
): SitOffer {
  return {
    id: joinIds(requestId, helperId),
    requestId,
    circleId,
    ownerId,
    helperId,
    message,
    status: 'offered',
    createdAt: now,
  };
}
