import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  createRequiredTextSchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../core/fields';
import { districtLocationSchema } from '../geo/district-location';

export const postKindSchema = z.enum(['news', 'event', 'meetup']);

/** `photoUrl` is a local file URI until its upload completes. */
export const postDetailsSchema = z.object({
  /** Null addresses the neighbourhood. Fixed at creation, because comments share the audience. */
  circleId: idSchema.nullable(),
  kind: postKindSchema,
  text: createRequiredTextSchema(1000),
  photoUrl: z.string().nullable(),
});

const postSchema = postDetailsSchema.extend({
  ...districtLocationSchema.shape,
  id: idSchema,
  authorId: idSchema,
  commentCount: z.number().int(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
});

export type Post = z.infer<typeof postSchema>;
export type PostDetails = z.infer<typeof postDetailsSchema>;

export const postCollection = defineCollection('posts', postSchema);

export const createPostContract = {
  name: 'createPost',
  input: z.strictObject({
    ...postDetailsSchema.shape,
    id: idSchema,
    photoUrl: mediaUrlSchema.nullable(),
  }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updatePostContract = {
  name: 'updatePost',
  input: createUpdateSchema(createPostContract.input.omit({ id: true, circleId: true }).shape),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const deletePostContract = {
  name: 'deletePost',
  input: z.strictObject({ postId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
