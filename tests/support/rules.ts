import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
  type TokenOptions,
} from '@firebase/rules-unit-testing';
import { collection, doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { backendAddresses } from './backend-addresses';
import { createId } from './ids';

const RULES_PATH = path.join(__dirname, '../../firebase/firestore.rules');

/** `context.firestore()` is a compat wrapper; a reference exposes the modular instance in it. */
function getModularDb(context: RulesTestContext): Firestore {
  return collection(context.firestore(), 'any').firestore;
}

/** Call once per file. The file gets its own project id, so its writes fire no trigger. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${createId()}`,
      firestore: {
        host: backendAddresses.host,
        port: backendAddresses.ports.firestore,
        rules: readFileSync(RULES_PATH, 'utf8'),
      },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    getDb: (uid: string, tokenClaims?: TokenOptions) =>
      getModularDb(environment.authenticatedContext(uid, tokenClaims)),
    getSignedOutDb: () => getModularDb(environment.unauthenticatedContext()),
    seedDocument: (documentPath: string, data: object) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(getModularDb(context), documentPath), data),
      ),
  };
}
