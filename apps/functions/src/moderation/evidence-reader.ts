import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { compact } from 'es-toolkit';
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

export function buildEvidence(
  authorId: string,
  texts: string[],
  photoUrls: (string | null)[] = [],
): Evidence {
  return { authorId, texts: compact(texts), photoUrls: compact(photoUrls) };
}
