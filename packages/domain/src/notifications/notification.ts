import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { compositeIdSchema, idSchema, timestampSchema } from '../core/fields';
import { notificationContentSchema } from './content';

export const MAX_MARKED_COUNT = 100;

const targetTypeSchema = z.enum([
  'owner',
  'friends',
  'map',
  'conversation',
  'planned-walk',
  'event',
  'lost-report',
  'found-dog',
  'circle',
  'post',
  'sit-request',
  'listing',
  'vaccination-card',
  'event-list',
  'circle-list',
  'sit-request-list',
  'listing-list',
]);

/**
 * What a tap opens. `id` is the actor's uid for `friends` and `map`, and the dog's id for
 * `vaccination-card`.
 * The notice of a deletion opens a `…-list`, and `id` names the deleted record.
 */
export const notificationTargetSchema = z.object({ type: targetTypeSchema, id: compositeIdSchema });

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** One record per recipient and cause. Only the server writes it. */
const notificationSchema = z
  .object({
    id: idSchema,
    recipientId: idSchema,
    /** Null, like `actorName`, when no user caused the notification. */
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    target: notificationTargetSchema,
    /** False for chat messages, whose record only prevents a second push. */
    isInInbox: z.boolean(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .and(notificationContentSchema);

export type NotificationRecord = z.infer<typeof notificationSchema>;

export const notificationCollection = defineCollection('notifications', notificationSchema);

/** The data of a push, as the app receives it with a tap. */
export const pushDataSchema = z.object({
  notificationId: idSchema,
  targetType: targetTypeSchema,
  targetId: compositeIdSchema,
});

export const markNotificationsReadContract = {
  name: 'markNotificationsRead',
  input: z.strictObject({
    notificationIds: z.array(idSchema).min(1).max(MAX_MARKED_COUNT),
    /** Also marks every inbox record whose `createdAt` is at most this. */
    maxCreatedAt: timestampSchema.optional(),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
