import type { StoredDocument } from '@crosspaws/domain/core/collection';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { iteratePages } from './firestore';

/**
 * Calls `writeChanges` for each match of `query`, in a transaction that has read it again. The
 * document may have changed since it matched; one that was deleted is skipped.
 */
export async function updateMatches<T extends StoredDocument>(
  query: Query<T, T>,
  writeChanges: (transaction: Transaction, document: T) => void,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    for (const { ref } of page) {
      await query.firestore.runTransaction(async (transaction) => {
        const document = (await transaction.get(ref)).data();
        if (document) writeChanges(transaction, document);
      });
    }
  }
}
