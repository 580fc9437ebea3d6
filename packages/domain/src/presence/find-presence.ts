import { z } from 'zod';
import { FREQUENT_RATE_LIMIT, type Contract } from '../core/contract';
import { nearbyPresenceSchema } from './presence';
import { presenceScopeSchema } from './scope';
import { accountSharingSchema } from './sharing';

const MAX_PARK_COUNT = 100;

export const findPresenceContract = {
  name: 'findPresence',
  group: 'presence',
  input: z.strictObject({
    scope: presenceScopeSchema,
    /** The parks whose dogs to count. */
    parkIds: z.array(z.string().max(100)).max(MAX_PARK_COUNT).default([]),
  }),
  output: z.object({
    nearby: nearbyPresenceSchema,
    dogCountByParkId: z.record(z.string(), z.number()),
    sharing: accountSharingSchema,
  }),
  rateLimit: FREQUENT_RATE_LIMIT,
} satisfies Contract;
