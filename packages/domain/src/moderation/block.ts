import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { compositeIdSchema, idSchema, joinIds, timestampSchema } from '../core/fields';

/** `id` is `joinIds(blockerId, blockedId)`. Both members read it, to filter each other's content. */
const blockSchema = z.object({
  id: compositeIdSchema,
  blockerId: idSchema,
  blockedId: idSchema,
  memberIds: z.array(idSchema),
  createdAt: timestampSchema,
});

export type Block = z.infer<typeof blockSchema>;

export const blockCollection = defineCollection('blocks', blockSchema);

/** The users whom `uid` blocked or who blocked `uid`. */
export function getBlockedUids(blocks: Block[], uid: string): Set<string> {
  const memberIds = blocks.flatMap((block) => block.memberIds);
  return new Set(memberIds.filter((memberId) => memberId !== uid));
}

export function buildBlock(blockerId: string, blockedId: string, now: number): Block {
  return {
    id: joinIds(blockerId, blockedId),
    blockerId,
    blockedId,
    memberIds: [blockerId, blockedId],
    createdAt: now,
  };
}

export const setBlockContract = {
  name: 'setBlock',
  input: z.strictObject({ ownerId: idSchema, isBlocked: z.boolean() }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
