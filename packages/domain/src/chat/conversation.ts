import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { compositeIdSchema, getPairId, idSchema, joinIds, timestampSchema } from '../core/fields';

const WALK_ID_PREFIX = 'walk';

/** A message's position in its conversation, assigned by the server from 1. 0 precedes them all. */
export const sequenceSchema = z.number().int().min(0);

const messageSummarySchema = z.object({
  /** Null in a conversation that was cached in format version 1. */
  id: idSchema.nullable().default(null),
  senderId: idSchema,
  text: z.string(),
  sentAt: timestampSchema,
});

const readStateSchema = z.object({
  /** The last message that the member has read. */
  sequence: sequenceSchema,
  unreadCount: z.number().int().min(0),
});

/** `id` is `getPairId` of the two members, or `getWalkConversationId` of a planned walk. */
const conversationSchema = z.object({
  id: compositeIdSchema,
  memberIds: z.array(idSchema),
  /** The walk's place. Null for a direct conversation and for an unnamed place. */
  title: z.string().nullable(),
  /** Orders the chat list. 0 keeps a walk's chat out of the list until it has a message. */
  updatedAt: timestampSchema,
  lastSequence: sequenceSchema,
  /** Optional rather than null: a merge write cannot set a field only where it is absent. */
  lastMessage: messageSummarySchema.optional(),
  /** By uid, for current and former members. */
  readStates: z.record(z.string(), readStateSchema),
});

export type Conversation = z.infer<typeof conversationSchema>;
export type MessageSummary = z.infer<typeof messageSummarySchema>;

export const conversationCollection = defineCollection('conversations', conversationSchema);

export type ConversationSubject =
  { type: 'direct'; otherUid: string } | { type: 'walk'; walkId: string };

export function getWalkConversationId(walkId: string): string {
  return joinIds(WALK_ID_PREFIX, walkId);
}

/** Null unless `conversationId` names a walk, or pairs `uid` with another user. */
export function parseConversationId(
  conversationId: string,
  uid: string,
): ConversationSubject | null {
  const parts = conversationId.split('_');
  if (parts.length !== 2) return null;
  if (parts[0] === WALK_ID_PREFIX) return { type: 'walk', walkId: parts[1] };

  const otherUid = parts.find((part) => part !== uid);
  if (!otherUid || getPairId(uid, otherUid) !== conversationId) return null;
  return { type: 'direct', otherUid };
}

export function buildDirectConversation(
  firstUid: string,
  secondUid: string,
  now: number,
): Conversation {
  const readState = { sequence: 0, unreadCount: 0 };
  return {
    id: getPairId(firstUid, secondUid),
    memberIds: [firstUid, secondUid].sort(),
    title: null,
    updatedAt: now,
    lastSequence: 0,
    readStates: { [firstUid]: readState, [secondUid]: readState },
  };
}

/** Marks the messages up to `sequence` as read. Does nothing for a caller who is not a member. */
export const markConversationReadContract = {
  name: 'markConversationRead',
  input: z.strictObject({ conversationId: compositeIdSchema, sequence: sequenceSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
