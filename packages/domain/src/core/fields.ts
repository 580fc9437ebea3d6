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

export function createRequiredTextSchema(maxLength: number) {
  return z.string().overwrite(removeLoneSurrogates).trim().min(1).max(maxLength);
}

/** Text that the user may leave blank; blank text is stored as an empty string. */
export function createOptionalTextSchema(maxLength: number) {
  return z.string().overwrite(removeLoneSurrogates).trim().max(maxLength);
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
