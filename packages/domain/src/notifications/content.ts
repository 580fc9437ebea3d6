import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../core/fields';
import type { NotificationCategory } from './category';

/** What a notification says, independent of language. Types with the same params share an entry. */
export const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['friend-request', 'friend-accepted', 'direct-photo', 'found-dog-nearby']),
    params: z.object({}),
  }),
  z.object({
    type: z.enum(['direct-message', 'comment', 'comment-reply']),
    params: z.object({ text: z.string() }),
  }),
  z.object({
    type: z.literal('group-message'),
    params: z.object({ placeName: z.string().nullable(), text: z.string() }),
  }),
  z.object({
    type: z.literal('group-photo'),
    params: z.object({ placeName: z.string().nullable() }),
  }),
  z.object({
    type: z.enum([
      'walk-nearby',
      'walk-invited',
      'walk-joined',
      'walk-edited',
      'walk-cancelled',
      'walk-reminder',
      'walk-removed',
      'walk-guest-removed',
      'walk-blocked-guest',
      'walk-unannounced',
    ]),
    params: z.object({ placeName: z.string().nullable(), startAt: timestampSchema }),
  }),
  z.object({
    type: z.enum(['event-joined', 'event-edited', 'event-cancelled', 'event-blocked-guest']),
    params: z.object({ title: z.string().nullable(), startAt: timestampSchema }),
  }),
  z.object({
    type: z.literal('lost-dog-nearby'),
    params: z.object({ dogName: z.string(), areaName: z.string().nullable() }),
  }),
  z.object({
    type: z.enum([
      'circle-request',
      'circle-approved',
      'circle-declined',
      'circle-removed',
      'circle-admin',
    ]),
    params: z.object({ circleName: z.string() }),
  }),
  z.object({
    type: z.enum([
      'friend-out',
      'lost-dog-sighting',
      'lost-dog-reunited',
      'sit-offer',
      'sit-offer-accepted',
      'sit-offer-not-chosen',
      'sit-offer-withdrawn',
      'sit-request',
      'sit-request-edited',
      'sit-dates-changed',
      'sit-dates-confirmed',
      'sit-request-left-circle',
      'application-received',
      'application-accepted',
      'application-declined',
      'application-withdrawn',
      'adoption-confirmed',
      'dog-adopted',
    ]),
    params: z.object({ dogName: z.string() }),
  }),
  // A removal by the operator or with an account quotes nothing, so its name is null.
  z.object({
    type: z.enum(['circle-deleted', 'listing-deleted']),
    params: z.object({ name: z.string().nullable() }),
  }),
  z.object({
    type: z.literal('sit-request-closed'),
    params: z.object({ dogName: z.string().nullable() }),
  }),
  z.object({
    type: z.literal('vaccination-due'),
    params: z.object({ dogName: z.string(), vaccine: z.string(), dueAt: calendarDateSchema }),
  }),
]);

export type NotificationContent = z.infer<typeof notificationContentSchema>;
export type NotificationType = NotificationContent['type'];
export type NotificationParams = {
  [Type in NotificationType]: (NotificationContent & { type: Type })['params'];
};

export const CATEGORY_BY_TYPE: Record<NotificationType, NotificationCategory> = {
  'friend-request': 'friends',
  'friend-accepted': 'friends',
  'friend-out': 'friends',
  'direct-message': 'chat',
  'direct-photo': 'chat',
  'group-message': 'chat',
  'group-photo': 'chat',
  'walk-nearby': 'planned-walks',
  'walk-invited': 'planned-walks',
  'walk-joined': 'planned-walks',
  'walk-edited': 'planned-walks',
  'walk-cancelled': 'planned-walks',
  'walk-reminder': 'planned-walks',
  'walk-removed': 'planned-walks',
  'walk-guest-removed': 'planned-walks',
  'walk-blocked-guest': 'planned-walks',
  'walk-unannounced': 'planned-walks',
  'event-blocked-guest': 'events',
  'event-joined': 'events',
  'event-edited': 'events',
  'event-cancelled': 'events',
  'lost-dog-nearby': 'lost-dogs',
  'lost-dog-sighting': 'lost-dogs',
  'lost-dog-reunited': 'lost-dogs',
  'found-dog-nearby': 'lost-dogs',
  'circle-request': 'circles',
  'circle-approved': 'circles',
  'circle-declined': 'circles',
  'circle-removed': 'circles',
  'circle-admin': 'circles',
  'circle-deleted': 'circles',
  comment: 'posts',
  'comment-reply': 'posts',
  'sit-offer': 'sit-requests',
  'sit-offer-accepted': 'sit-requests',
  'sit-offer-not-chosen': 'sit-requests',
  'sit-offer-withdrawn': 'sit-requests',
  'sit-request': 'sit-requests',
  'sit-request-edited': 'sit-requests',
  'sit-dates-changed': 'sit-requests',
  'sit-dates-confirmed': 'sit-requests',
  'sit-request-left-circle': 'sit-requests',
  'sit-request-closed': 'sit-requests',
  'application-received': 'adoption',
  'application-accepted': 'adoption',
  'application-declined': 'adoption',
  'application-withdrawn': 'adoption',
  'adoption-confirmed': 'adoption',
  'dog-adopted': 'adoption',
  'listing-deleted': 'adoption',
  'vaccination-due': 'health',
};
