import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { compositeIdSchema, idSchema, joinIds, timestampSchema } from '../core/fields';

/** `id` is `joinIds(circleId, userId)`, which is how the rules look a membership up. */
const membershipSchema = z.object({
  id: compositeIdSchema,
  circleId: idSchema,
  userId: idSchema,
  status: z.enum(['pending', 'member']),
  statusChangedAt: timestampSchema,
});

export type Membership = z.infer<typeof membershipSchema>;

export const membershipCollection = defineCollection('circleMemberships', membershipSchema);

/**
 * The user sets `pending` (request) or `none` (withdraw, leave); the admin sets `member` (approve)
 * or `none` (decline, remove). When the last member leaves, the circle is deleted.
 */
export const setCircleMembershipContract = {
  name: 'setCircleMembership',
  input: z.strictObject({
    circleId: idSchema,
    userId: idSchema,
    status: z.enum(['pending', 'member', 'none']),
    /** With `none`, whether the caller is ending a request or a membership. */
    expectedStatus: membershipSchema.shape.status.optional(),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export function buildMembership(
  circleId: string,
  userId: string,
  status: Membership['status'],
  now: number,
): Membership {
  return { id: joinIds(circleId, userId), circleId, userId, status, statusChangedAt: now };
}
