import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { compositeIdSchema, idSchema, timestampSchema } from '../core/fields';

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
