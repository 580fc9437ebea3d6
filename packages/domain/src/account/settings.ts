import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { idSchema, timestampSchema } from '../core/fields';
import { pointSchema } from '../geo/point';
import { notificationCategorySchema } from '../notifications/category';

export const RADIUS_OPTIONS_KM = [1, 3, 5] as const;
export const LANGUAGES = ['en', 'es'] as const;

export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];
export type Language = (typeof LANGUAGES)[number];

/** The owner-only part of a user. `id` is the uid. */
const settingsSchema = z.object({
  id: idSchema,
  /** Server-written, rounded to 0.01°. Null until onboarding sets it. */
  homeArea: pointSchema.nullable(),
  /** Server-written: true during a sharing period. */
  shareLocation: z.boolean(),
  radiusKm: z.literal(RADIUS_OPTIONS_KM),
  mutedCategories: z.array(notificationCategorySchema),
  /** The language of this user's push notifications. */
  language: z.enum(LANGUAGES),
  /** The phone's IANA time zone, or a fixed offset such as `-03:00` until the phone has sent one. */
  timeZone: z.string().default('UTC'),
  /** The locale of the dates and times in pushes. Null means that of `language`. */
  dateLocale: z.string().nullable().default(null),
  termsAcceptedAt: timestampSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type LocaleSettings = Pick<Settings, 'language' | 'timeZone' | 'dateLocale'>;

export const settingsCollection = defineCollection('settings', settingsSchema);
