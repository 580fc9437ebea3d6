import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { isEqual } from 'es-toolkit';
import { collection, getDocsFromCache, type Firestore } from 'firebase/firestore';
import { restartListeners, type ReadServices } from '../../apps/mobile/lib/firebase/read-documents';
import { listDefinedCollectionPaths } from './defined-collections';

/** Long enough for snapshots in transit to arrive. */
const SNAPSHOT_DELAY_MS = 3 * SECOND_MS;

declare global {
  /** The test environment calls this after a failure. */
  var hasMissedWrite: (() => Promise<boolean>) | undefined;
}

/** The SDK caches exactly the documents that its listeners hold. */
async function readListenedDocuments(db: Firestore) {
  const snapshots = await Promise.all(
    listDefinedCollectionPaths().map((path) => getDocsFromCache(collection(db, path))),
  );
  return snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
}

/**
 * The emulator can miss a write that commits while a listener starts. Reconnecting the same
 * listeners then changes their documents, which no fault of the app can cause. Returns the function
 * that ends the detection.
 */
export function detectMissedWrites(services: ReadServices): () => void {
  globalThis.hasMissedWrite = async () => {
    await setTimeout(SNAPSHOT_DELAY_MS);
    const documents = await readListenedDocuments(services.firebase.db);
    await restartListeners(services);
    await setTimeout(SNAPSHOT_DELAY_MS);
    return !isEqual(await readListenedDocuments(services.firebase.db), documents);
  };
  return () => {
    globalThis.hasMissedWrite = undefined;
  };
}
