import { z } from 'zod';
import { createDecimalTextSchema } from '../core/decimal-text';

const MIN_WEIGHT_KG = 0.1;
const MAX_WEIGHT_KG = 150;

const UNIT_PATTERN = / ?(kg|kilo|kilogram|kilogramo)s?\.?$/i;

export const weightKgSchema = z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG);

/** Parses a weight as the user typed it. */
export const weightTextSchema = createDecimalTextSchema(UNIT_PATTERN).pipe(weightKgSchema);
