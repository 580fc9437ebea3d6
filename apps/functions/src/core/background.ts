import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type Change,
  type DocumentSnapshot,
  type FirestoreEvent,
} from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext, type ServerContext } from './context';
import { parseDocument, skipIfInvalid } from './parse-document';
import type { ServicesProvider } from './services';

const TIMEOUT_S = 540;
const MAX_TRIGGER_INSTANCES = 3;

export interface DocumentChange<T> {
  id: string;
  before: T | undefined;
  after: T | undefined;
}

type ChangeHandler<T> = (context: ServerContext, change: DocumentChange<T>) => Promise<void>;

type Schedule = 'every 1 minutes' | 'every 60 minutes';

export interface ScheduledJob {
  schedule: Schedule;
  runJob(): Promise<void>;
}

export function createScheduledJob(
  getServices: ServicesProvider,
  schedule: Schedule,
  handler: (context: ServerContext) => Promise<void>,
): ScheduledJob {
  return { schedule, runJob: () => handler(createServerContext(getServices())) };
}

/** The Cloud Function that runs those of `jobs` that have `schedule`. One failure stops no other. */
export function serveScheduledJobs(schedule: Schedule, jobs: ScheduledJob[]) {
  const dueJobs = jobs.filter((job) => job.schedule === schedule);
  return onSchedule({ schedule, timeoutSeconds: TIMEOUT_S, maxInstances: 1 }, async () => {
    const results = await Promise.allSettled(dueJobs.map((job) => job.runJob()));
    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures) logger.error(reason);
    if (failures.length > 0) throw new Error(`${failures.length} of ${dueJobs.length} jobs failed`);
  });
}

function getTriggerOptions(collectionPath: string) {
  return {
    document: `${collectionPath}/{id}`,
    retry: true,
    timeoutSeconds: TIMEOUT_S,
    maxInstances: MAX_TRIGGER_INSTANCES,
  };
}

function createEventHandler<T extends StoredDocument>(
  getServices: ServicesProvider,
  collection: Collection<T>,
  handler: ChangeHandler<T>,
) {
  function readSnapshot(snapshot: DocumentSnapshot | undefined): T | undefined {
    return snapshot?.exists ? skipIfInvalid(() => parseDocument(collection, snapshot)) : undefined;
  }

  return async ({ params, data }: FirestoreEvent<Change<DocumentSnapshot> | undefined>) => {
    const after = readSnapshot(data?.after);
    // `handler` would treat an invalid document as a deleted one.
    if (data?.after.exists && !after) return;
    const change = { id: params.id, before: readSnapshot(data?.before), after };
    await handler(createServerContext(getServices()), change);
  };
}

/** Delivery is at least once and unordered: `handler` must be idempotent and read current state. */
export function createWriteTrigger<T extends StoredDocument>(
  getServices: ServicesProvider,
  collection: Collection<T>,
  handler: ChangeHandler<T>,
) {
  return onDocumentWritten(
    getTriggerOptions(collection.path),
    createEventHandler(getServices, collection, handler),
  );
}

/** Like `createWriteTrigger`, but a creation or a deletion does not invoke it. */
export function createUpdateTrigger<T extends StoredDocument>(
  getServices: ServicesProvider,
  collection: Collection<T>,
  handler: ChangeHandler<T>,
) {
  return onDocumentUpdated(
    getTriggerOptions(collection.path),
    createEventHandler(getServices, collection, handler),
  );
}
