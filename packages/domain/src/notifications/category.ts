import { z } from 'zod';

export const notificationCategorySchema = z.enum([
  'chat',
  'friends',
  'planned-walks',
  'events',
  'lost-dogs',
  'circles',
  'posts',
  'sit-requests',
  'adoption',
  'health',
]);

export type NotificationCategory = z.infer<typeof notificationCategorySchema>;
