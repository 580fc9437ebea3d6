import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import {
  compositeIdSchema,
  createOptionalTextSchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../core/fields';
import { sequenceSchema, type MessageSummary } from './conversation';

export const MAX_MESSAGE_LENGTH = 2000;
const MAX_SUMMARY_CODE_POINT_COUNT = 140;

const messageSchema = z.object({
  id: idSchema,
  conversationId: compositeIdSchema,
  senderId: idSchema,
  text: z.string(),
  /** A local URI until the outbox has uploaded the photo. */
  photoUrl: z.string().nullable(),
  sequence: sequenceSchema,
  sentAt: timestampSchema,
  /** The recipients who have read it; never the sender. */
  readBy: z.array(idSchema),
});

export type Message = z.infer<typeof messageSchema>;

export const messageCollection = defineCollection('messages', messageSchema);

export function summarizeMessage({ id, senderId, text, sentAt }: Message): MessageSummary {
  return { id, senderId, text: [...text].slice(0, MAX_SUMMARY_CODE_POINT_COUNT).join(''), sentAt };
}

/** The first message between two owners creates their conversation. */
export const sendMessageContract = {
  name: 'sendMessage',
  input: z
    .strictObject({
      id: idSchema,
      conversationId: compositeIdSchema,
      text: createOptionalTextSchema(MAX_MESSAGE_LENGTH),
      photoUrl: mediaUrlSchema.nullable(),
    })
    .refine(({ text, photoUrl }) => text !== '' || photoUrl !== null),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

export const deleteMessageContract = {
  name: 'deleteMessage',
  input: z.strictObject({ messageId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
