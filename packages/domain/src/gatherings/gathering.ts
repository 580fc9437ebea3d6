import { z } from 'zod';
import type { ErrorCode } from '../core/errors';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../core/fields';
import { DAY_MS, MINUTE_MS } from '../core/time';
import { pointSchema } from '../geo/point';
import { locatedSchema } from '../geo/tiles';

export const MAX_LEAD_TIME_MS = 60 * DAY_MS;

/** Carries no name: a saved place's name is private, so the server derives the public one. */
const placeInputSchema = z.strictObject({
  ...pointSchema.shape,
  parkId: z.string().max(100).nullable(),
});

export const gatheringDetailsSchema = z.object({
  startAt: timestampSchema,
  durationMin: z.number().int().min(10).max(240),
  note: createOptionalTextSchema(500),
});

export const editableGatheringShape = { ...gatheringDetailsSchema.shape, place: placeInputSchema };

export const gatheringInputSchema = z.strictObject({ ...editableGatheringShape, id: idSchema });

/** The fields that planned walks and events share: a host, a public place and a time. */
export const gatheringSchema = gatheringDetailsSchema.extend({
  ...locatedSchema.shape,
  id: idSchema,
  hostId: idSchema,
  createdAt: timestampSchema,
  parkId: z.string().nullable(),
  /** The park or the nearest street; null where the map data names neither. */
  placeName: z.string().nullable(),
  endAt: timestampSchema,
  /** The guests that a summary omits. Zero in the document that members read. */
  unnamedGuestCount: z.number().int().default(0),
});

export type GatheringInput = z.infer<typeof gatheringInputSchema>;
export type Gathering = z.infer<typeof gatheringSchema>;

export function getEndAt({
  startAt,
  durationMin,
}: Pick<Gathering, 'startAt' | 'durationMin'>): number {
  return startAt + durationMin * MINUTE_MS;
}

export function hasEnded({ endAt }: Pick<Gathering, 'endAt'>, now: number): boolean {
  return endAt <= now;
}

/** A start equal to `savedStartAt` is valid, so that a gathering in progress stays editable. */
export function getStartErrorCode(
  startAt: number,
  now: number,
  savedStartAt?: number,
): ErrorCode | null {
  if (startAt === savedStartAt) return null;
  if (startAt <= now) return 'start-in-past';
  if (startAt > now + MAX_LEAD_TIME_MS) return 'start-too-late';
  return null;
}
