import { z } from 'zod';
import { withErrorCode } from './fields';

const DIGIT_PATTERN = /\p{Nd}/u;
/** The apostrophes are a Spanish convention; U+066B is the Arabic decimal separator. */
const DECIMAL_SEPARATOR_PATTERN = / ?[.,'’\u066B] ?/;
const DECIMAL_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)$/;

/** Unicode encodes every script's digits as ten consecutive code points, starting at zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(firstCodePoint - 1))) firstCodePoint -= 1;
  return String((codePoint - firstCodePoint) % 10);
}

type UnitConversion = (value: number, unitText: string) => number;

/** NaN unless `text` is one decimal number, optionally followed by a match of `unitPattern`. */
function parseDecimal(text: string, unitPattern?: RegExp, convertUnit?: UnitConversion): number {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim();
  const unitText = unitPattern?.exec(normalizedText)?.[0];
  const decimalText = normalizedText
    .replace(unitPattern ?? '', '')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.');
  const value = DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
  return unitText && convertUnit ? convertUnit(value, unitText) : value;
}

/** Parses a required decimal number as the user typed it. */
export function createDecimalTextSchema(unitPattern?: RegExp, convertUnit?: UnitConversion) {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text) => parseDecimal(text, unitPattern, convertUnit))
    .refine(Number.isFinite, withErrorCode('invalid-number'));
}
