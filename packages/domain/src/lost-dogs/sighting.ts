import { z } from 'zod';
import { createUpdateSchema } from '../core/changes';
import { defineCollection } from '../core/collection';
import { BROADCAST_RATE_LIMIT, STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { CallableError } from '../core/errors';
import {
  createOptionalTextSchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../core/fields';
import { pointSchema, toPoint } from '../geo/point';
import { getLostAt, type LostReport } from './lost-report';

/** `photoUrl` is a local file URI until its upload completes. */
export const sightingDetailsSchema = z.object({
  point: pointSchema,
  seenAt: timestampSchema,
  note: createOptionalTextSchema(300),
  photoUrl: z.string().nullable(),
});

/** Readable by everyone, so no field may identify the reporter. */
const sightingSchema = z.object({
  ...sightingDetailsSchema.pick({ seenAt: true, note: true }).shape,
  ...pointSchema.shape,
  id: idSchema,
  reportId: idSchema,
  placeName: z.string().nullable(),
  /** True when the point is the centre of a 200 m area, and `placeName` is its district. */
  isArea: z.boolean().default(false),
});

/**
 * The private part of the sighting with the same `id`, for its reporter and the dog's owner. It
 * holds `photoUrl` because a media URL contains its uploader's uid.
 */
const sightingReporterSchema = z.object({
  id: idSchema,
  reportId: idSchema,
  ownerId: idSchema,
  reporterId: idSchema,
  seenAt: timestampSchema,
  photoUrl: sightingDetailsSchema.shape.photoUrl,
});

export type Sighting = z.infer<typeof sightingSchema>;
export type SightingDetails = z.infer<typeof sightingDetailsSchema>;
export type SightingReporter = z.infer<typeof sightingReporterSchema>;

export const sightingCollection = defineCollection('sightings', sightingSchema);
export const sightingReporterCollection = defineCollection(
  'sightingReporters',
  sightingReporterSchema,
);

export function assertSeenAfterLoss(seenAt: number, report: LostReport): void {
  if (seenAt < getLostAt(report)) throw new CallableError('seen-before-loss');
}

/** Splits what the reporter entered into its public and its private document. */
export function buildSighting(
  { id, point, seenAt, note, photoUrl }: SightingDetails & { id: string },
  { id: reportId, ownerId }: LostReport,
  reporterId: string,
): { sighting: Sighting; reporter: SightingReporter } {
  return {
    sighting: { id, reportId, ...toPoint(point), placeName: null, isArea: false, seenAt, note },
    reporter: { id, reportId, ownerId, reporterId, seenAt, photoUrl },
  };
}

export const reportSightingContract = {
  name: 'reportSighting',
  input: z.strictObject({
    ...sightingDetailsSchema.shape,
    id: idSchema,
    reportId: idSchema,
    photoUrl: mediaUrlSchema.nullable(),
  }),
  output: z.void(),
  rateLimit: BROADCAST_RATE_LIMIT,
} satisfies Contract;

export const updateSightingContract = {
  name: 'updateSighting',
  input: createUpdateSchema({
    ...sightingDetailsSchema.shape,
    photoUrl: mediaUrlSchema.nullable(),
  }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;

/** For the dog's owner, and for a reporter who withdraws their own sighting. */
export const dismissSightingContract = {
  name: 'dismissSighting',
  input: z.strictObject({ sightingId: idSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
