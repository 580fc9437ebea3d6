import { round } from 'es-toolkit/math/round';
import { z } from 'zod';
import { createDecimalTextSchema } from '../core/decimal-text';

const WEIGHT_UNITS = {
  kg: { sizeKg: 1, min: 0.1, max: 150 },
  lb: { sizeKg: 0.453_592_37, min: 0.22, max: 330.69 },
};
const KG_FRACTION_DIGIT_COUNT = 3;
const UNIT_PATTERN = / ?(kg|kilo|kilogram|kilogramo|lb|pound|libra)s?\.?$/i;

export type WeightUnit = keyof typeof WEIGHT_UNITS;

export const weightKgSchema = z.number().min(WEIGHT_UNITS.kg.min).max(WEIGHT_UNITS.kg.max);

export function convertWeight(value: number, from: WeightUnit, to: WeightUnit): number {
  return value * (WEIGHT_UNITS[from].sizeKg / WEIGHT_UNITS[to].sizeKg);
}

/** Parses a weight as the user typed it, to kilograms. A typed unit overrides `fieldUnit`. */
export function createWeightTextSchema(fieldUnit: WeightUnit) {
  const { min, max } = WEIGHT_UNITS[fieldUnit];

  function toFieldUnit(value: number, unitText: string): number {
    return convertWeight(value, /k/i.test(unitText) ? 'kg' : 'lb', fieldUnit);
  }

  return createDecimalTextSchema(UNIT_PATTERN, toFieldUnit)
    .pipe(z.number().min(min).max(max))
    .transform((value) => round(convertWeight(value, fieldUnit, 'kg'), KG_FRACTION_DIGIT_COUNT));
}
