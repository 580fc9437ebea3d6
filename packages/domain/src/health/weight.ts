import { z } from 'zod';
import { withErrorCode } from '../core/fields';

const MIN_WEIGHT_KG = 0.1;
const MAX_WEIGHT_KG = 150;

const DIGIT_PATTERN = /\p{Nd}/u;
const UNIT_PATTERN = / ?(kg|kilo|kilogram|kilogramo)s?\.?$/i;
/** The apostrophes are a Spanish convention; U+066B is the Arabic decimal separator. */
const DECIMAL_SEPARATOR_PATTERN = / ?[.,'’\u066B] ?/;
const DECIMAL_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)$/;

export const weightKgSchema = z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG);

/** Unicode encodes every script's digits as ten consecutive code points, starting at zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(firstCodePoint - 1))) firstCodePoint -= 1;
  return String((codePoint - firstCodePoint) % 10);
}

/** NaN unless `text` is one decimal number, optionally followed by a name of the kilogram. */
function parseWeightKg(text: string): number {
  const decimalText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(UNIT_PATTERN, '')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
}

/** Parses a weight as the user typed it. */
export const weightTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform(parseWeightKg)
  .refine(Number.isFinite, withErrorCode('invalid-number'))
  .pipe(weightKgSchema);
