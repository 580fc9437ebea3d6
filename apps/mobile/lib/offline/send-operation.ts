import { callFunctionByName } from '../firebase/call-function';
import type { FirebaseClient } from '../firebase/client';
import { writeDocument } from '../firebase/write-document';
import type { Write } from './write';

/** Sending an operation again with the same `writeId` changes nothing. */
export async function sendOperation(
  firebase: FirebaseClient,
  operation: Write['operation'],
  writeId?: string,
): Promise<void> {
  if (operation.type !== 'call') return writeDocument(firebase, operation, writeId);
  await callFunctionByName(firebase, operation.name, operation.input, { writeId });
}
