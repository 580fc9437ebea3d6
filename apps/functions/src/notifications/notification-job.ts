import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema, timestampSchema } from '@crosspaws/domain/core/fields';
import { pointSchema } from '@crosspaws/domain/geo/point';
import {
  notificationContentSchema,
  type NotificationType,
} from '@crosspaws/domain/notifications/content';
import { notificationTargetSchema } from '@crosspaws/domain/notifications/notification';
import { z } from 'zod';
import { hashText } from '../core/hash';

/** Owners whose home area or current Presence is in range of `center`. */
const nearbyAudienceSchema = z.object({
  center: pointSchema,
  /** `recipient` applies each owner's own `radiusKm` setting. */
  radiusKm: z.union([z.number(), z.literal('recipient')]),
  /** When present, nobody outside this list is notified. */
  uids: z.array(idSchema).optional(),
});

const audienceSchema = z.union([nearbyAudienceSchema, z.object({ uids: z.array(idSchema) })]);

export type NearbyAudience = z.infer<typeof nearbyAudienceSchema>;
export type Audience = z.infer<typeof audienceSchema>;

/** A server-only request for a fan-out, deleted once every recipient has a record. */
const notificationJobSchema = z.object({
  id: idSchema,
  /** The hash of the notification's type and `causeId`. */
  causeHash: z.string(),
  actorId: idSchema.nullable(),
  content: notificationContentSchema,
  target: notificationTargetSchema,
  audience: audienceSchema,
  /** True once a broadcast has been counted, so that a retry is not counted again. */
  isAdmitted: z.boolean().default(false),
  /** True once the cause has been removed. The fan-out then leaves no record. */
  isWithdrawn: z.boolean().default(false),
  createdAt: timestampSchema,
});

export type NotificationJob = z.infer<typeof notificationJobSchema>;

export const notificationJobCollection = defineCollection(
  'notificationJobs',
  notificationJobSchema,
);

export function hashCause(type: NotificationType, causeId: string): string {
  return hashText(`${type}/${causeId}`);
}

/** Deterministic, so that a recipient has at most one record per cause. */
export function getRecordId(causeHash: string, recipientId: string): string {
  return hashText(`${causeHash}/${recipientId}`);
}

/** False when the job's audience is a list that holds nobody but the actor. */
export function hasPossibleRecipients({
  audience,
  actorId,
}: Pick<NotificationJob, 'audience' | 'actorId'>): boolean {
  return audience.uids?.some((uid) => uid !== actorId) ?? true;
}
