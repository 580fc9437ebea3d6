import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { createRequiredTextSchema, idSchema, timestampSchema } from '../core/fields';

export const MAX_COMMENT_LENGTH = 500;

const commentInputShape = {
  id: idSchema,
  postId: idSchema,
  text: createRequiredTextSchema(MAX_COMMENT_LENGTH),
};

const commentSchema = z.object({
  ...commentInputShape,
  /** Copied from the post, so that the rules need not read it. */
  circleId: idSchema.nullable(),
  authorId: idSchema,
  isEdited: z.boolean(),
  createdAt: timestampSchema,
});

export type PostComment = z.infer<typeof commentSchema>;

export const commentCollection = defineCollection('comments', commentSchema);

export const createCommentContract = {
  name: 'createComment',
  input: z.strictObject(commentInputShape),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const updateCommentContract = {
  name: 'updateComment',
  input: createUpdateSchema({ text: commentInputShape.text }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const deleteCommentContract = {
  name: 'deleteComment',
  input: z.strictObject({ commentId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
