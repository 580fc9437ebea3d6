import { doc, runTransaction } from 'firebase/firestore';
import { callFunctionByName } from '../firebase/call-function';
import type { FirebaseClient } from '../firebase/client';
import type { Write } from './write';

/**
 * Direct writes use a transaction because it fails offline. `setDoc` would stay in the SDK's own
 * queue and could commit after the user discarded the write.
 */
export async function sendOperation(
  firebase: FirebaseClient,
  operation: Write['operation'],
): Promise<void> {
  if (operation.type === 'call') {
    await callFunctionByName(firebase, operation.name, operation.input);
    return;
  }
  const documentRef = doc(firebase.db, operation.path, operation.id);
  await runTransaction(
    firebase.db,
    async (transaction) => {
      if (operation.type === 'create') transaction.set(documentRef, operation.fields);
      if (operation.type === 'update') transaction.update(documentRef, operation.fields);
      if (operation.type === 'delete') transaction.delete(documentRef);
    },
    { maxAttempts: 1 },
  );
}
