import { mock } from 'node:test';
import { sumBy } from 'es-toolkit';
import { Firestore, Query, QuerySnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** Documents, batches and transactions all write through these methods of `WriteBatch`. */
const WRITE_METHODS = ['create', 'set', 'update', 'delete'] as const;

/** Firestore bills an absent document, and a query without matches, as one read. */
function countBilledReads(result: unknown): number {
  if (result instanceof QuerySnapshot) return Math.max(1, result.size);
  return Array.isArray(result) ? result.length : 1;
}

/** Records this process's `firebase-admin` reads and writes until `stopRecording` is called. */
export function recordOperations() {
  const writeSpies = WRITE_METHODS.map((method) => mock.method(WriteBatch.prototype, method));
  const readSpies = [
    // `DocumentReference.get` calls this one.
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];

  return {
    /** One path for each write, deletions included. */
    listWrittenPaths(): string[] {
      return writeSpies.flatMap((spy) => spy.mock.calls.map((call) => call.arguments[0].path));
    },
    async countReads(): Promise<number> {
      const results = readSpies.flatMap((spy) =>
        spy.mock.calls.map((call): unknown => call.result),
      );
      return sumBy(await Promise.all(results), countBilledReads);
    },
    stopRecording: () => mock.reset(),
  };
}
