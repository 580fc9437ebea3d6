import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

class InvalidDocumentError extends Error {
  override readonly name = 'InvalidDocumentError';
}

/** The error names the invalid fields but not their values, which can be coordinates or messages. */
export function parseDocument<T extends StoredDocument>(
  { schema }: Collection<T>,
  snapshot: DocumentSnapshot,
): T {
  const result = schema.safeParse(snapshot.data());
  if (result.success) return result.data;
  const fields = result.error.issues.map(({ path, code }) => `${path.join('.')} (${code})`);
  throw new InvalidDocumentError(`${snapshot.ref.path} has invalid fields: ${fields.join(', ')}`);
}

/** Logs an invalid document and omits it, so that it cannot stop the work on other documents. */
export function skipIfInvalid<T>(readDocument: () => T): T | undefined {
  try {
    return readDocument();
  } catch (error) {
    if (!(error instanceof InvalidDocumentError)) throw error;
    logger.error(error);
    return undefined;
  }
}
