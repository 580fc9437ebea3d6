import type { Firestore } from 'firebase-admin/firestore';

const EMULATOR_MESSAGE = 'Transaction is invalid or closed';
const PRODUCTION_MESSAGE = 'The referenced transaction has expired or is no longer valid';

function throwAsProductionError(error: unknown): never {
  if (error instanceof Error && error.message.includes(EMULATOR_MESSAGE)) {
    error.message = error.message.replace(EMULATOR_MESSAGE, PRODUCTION_MESSAGE);
  }
  throw error;
}

/**
 * A query fails when its transaction has lost a lock conflict. The Admin SDK retries such a
 * transaction only if it recognises the error's message, which the emulator words differently.
 */
export function translateTransactionErrors(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (updateFunction, options) =>
    runTransaction(
      (transaction) => updateFunction(transaction).catch(throwAsProductionError),
      options,
    );
}
