import { randomUUID } from 'node:crypto';

/** A new uid or document id. */
export function createId(): string {
  return randomUUID();
}
