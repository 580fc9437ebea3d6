import { createHash } from 'node:crypto';

/** SHA-256 in lower-case hex: a document id that does not contain `text`. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
