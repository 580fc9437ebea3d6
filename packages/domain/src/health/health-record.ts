import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { calendarDateSchema, createOptionalTextSchema } from '../core/fields';
import { dogRecordSchema } from '../dogs/dog-record';
import { weightKgSchema } from './weight';

export const recordKindSchema = z.enum(['visit', 'medication', 'weight']);

export const recordDetailsSchema = z.object({
  kind: recordKindSchema,
  date: calendarDateSchema,
  note: createOptionalTextSchema(1000),
  /** Null unless `kind` is `weight`. */
  weightKg: weightKgSchema.nullable(),
});

const healthRecordSchema = dogRecordSchema.extend({
  ...recordDetailsSchema.shape,
  /** A local file URI until its upload completes. */
  attachmentUrl: z.string().nullable(),
});

export type RecordKind = z.infer<typeof recordKindSchema>;
export type HealthRecord = z.infer<typeof healthRecordSchema>;
export type WeightRecord = HealthRecord & { weightKg: number };

export const healthRecordCollection = defineCollection('healthRecords', healthRecordSchema);

export function isWeightRecord<T extends HealthRecord>(record: T): record is T & WeightRecord {
  return record.weightKg !== null;
}
