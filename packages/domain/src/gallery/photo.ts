import { z } from 'zod';
import { defineCollection } from '../core/collection';
import { dogRecordSchema } from '../dogs/dog-record';

/** `url` is a local file URI until its upload completes. */
const photoSchema = dogRecordSchema.extend({ url: z.string() });

export type Photo = z.infer<typeof photoSchema>;

export const photoCollection = defineCollection('photos', photoSchema);
