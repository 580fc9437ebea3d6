import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { compact, isString } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import type { Evidence } from './abuse-report';

type MaybePromise<T> = T | Promise<T>;

/** `toEvidence` must return null for a document that the rules hide from the reporter. */
export function defineEvidenceReader<T extends StoredDocument>(
  collection: Collection<T>,
  toEvidence: (document: T, context: CallerContext) => MaybePromise<Evidence | null>,
) {
  return {
    path: collection.path,
    async readEvidence(context: CallerContext, documentId: string): Promise<Evidence | null> {
      const document = (await getDocumentRef(context.db, collection, documentId).get()).data();
      return document ? toEvidence(document, context) : null;
    },
  };
}

/** For a public collection that clients write: an author can make a document fail its schema. */
export function defineUnparsedEvidenceReader<T extends StoredDocument>(
  { path }: Collection<T>,
  authorField: keyof T & string,
  textFields: (keyof T & string)[],
  photoField: keyof T & string,
) {
  return {
    path,
    async readEvidence({ db }: CallerContext, documentId: string): Promise<Evidence | null> {
      const snapshot = await db.collection(path).doc(documentId).get();
      if (!snapshot.exists) return null;
      const getStrings = (fields: string[]) =>
        fields.map((field): unknown => snapshot.get(field)).filter(isString);
      const [authorId] = getStrings([authorField]);
      return buildEvidence(authorId, getStrings(textFields), getStrings([photoField]));
    },
  };
}

export function buildEvidence(
  authorId: string,
  texts: string[],
  photoUrls: (string | null)[] = [],
): Evidence {
  return { authorId, texts: compact(texts), photoUrls: compact(photoUrls) };
}
