import { z } from 'zod';
import type { ErrorCode } from './errors';

/** A uid or a client-generated document id. `_` is reserved for `joinIds`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** An id that may have been built by `joinIds`. */
export const compositeIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}(_[A-Za-z0-9-]{1,64}){0,3}$/);

/** Milliseconds since the Unix epoch, up to the year 2286. */
export const timestampSchema = z.number().int().min(0).max(9_999_999_999_999);

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();

export const mediaUrlSchema = z
  .string()
  .max(500)
  .regex(/^https?:\/\/\S+$/);

/** A length limit can cut an emoji in half, and Firestore rejects the half as invalid UTF-8. */
function removeLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '');
}

// `isText` and `isName` in firestore.rules repeat these three patterns and the size limit.
const FLAG_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
/** Variation selector, keycap, skin tone, tag, or a joiner with the symbol that it attaches. */
const EMOJI_PART_PATTERN =
  /\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]/gu;
/** Separators, controls, formatting, lone marks, Hangul fillers and the blank Braille cell. */
const INVISIBLE_TEXT_PATTERN = /^[\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;
/** Bounds the size of a text, to which the parts of an emoji add without being counted. */
const MAX_CODE_UNITS_PER_CHARACTER = 8;

/** Counts code points, but a whole emoji as one. Hermes and the rules have no `Intl.Segmenter`. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  if (text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) return false;
  return [...text.replace(FLAG_PATTERN, 'F').replace(EMOJI_PART_PATTERN, '')].length <= maxLength;
}

/** Text that the user may leave blank; blank text is stored as an empty string. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .trim()
    .superRefine((text, context) => {
      if (isWithinLength(text, maxLength)) return;
      context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength, inclusive: true });
    });
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1);
}

/**
 * Treats a name of only invisible characters as blank. For input only: a stored document uses
 * `createRequiredTextSchema`, so that it opens with any name that was once accepted.
 */
export function createNameSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength)
    .overwrite((text) => (INVISIBLE_TEXT_PATTERN.test(text) ? '' : text))
    .min(1);
}

/** Options for `refine`: the form and the callable both report a failure as `errorCode`. */
export function withErrorCode(errorCode: ErrorCode, fieldName?: string) {
  return { params: { errorCode }, path: fieldName === undefined ? [] : [fieldName] };
}

/** A deterministic document id, which makes a record unique per combination of `ids`. */
export function joinIds(...ids: string[]): string {
  return ids.join('_');
}

/** The same id for a pair of users in either order. */
export function getPairId(firstUid: string, secondUid: string): string {
  return joinIds(...[firstUid, secondUid].sort());
}
