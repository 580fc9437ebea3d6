import { callFunctionByName } from '../firebase/call-function';
import type { FirebaseClient } from '../firebase/client';
import { writeDocument } from '../firebase/write-document';
import type { Write } from './write';

export async function sendOperation(
  firebase: FirebaseClient,
  operation: Write['operation'],
): Promise<void> {
  if (operation.type === 'call')
    await callFunctionByName(firebase, operation.name, operation.input);
  else await writeDocument(firebase, operation);
}
