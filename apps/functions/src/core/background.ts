import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type Change,
  type DocumentSnapshot,
  type FirestoreEvent,
} from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext, type ServerContext } from './context';
import type { ServicesProvider } from './services';

const TIMEOUT_S = 540;

export interface DocumentChange<T> {
  id: string;
  before: T | undefined;
  after: T | undefined;
}

type ChangeHandler<T> = (context: ServerContext, change: DocumentChange<T>) => Promise<void>;

export function createScheduledJob(
  getServices: ServicesProvider,
  schedule: string,
  handler: (context: ServerContext) => Promise<void>,
) {
  return onSchedule({ schedule, timeoutSeconds: TIMEOUT_S }, () =>
    handler(createServerContext(getServices())),
  );
}

function getTriggerOptions(collectionPath: string) {
  return { document: `${collectionPath}/{id}`, retry: true, timeoutSeconds: TIMEOUT_S };
}

function toDocumentChange<T>({
  params,
  data,
}: FirestoreEvent<Change<DocumentSnapshot> | undefined>): DocumentChange<T> {
  return {
    id: params.id,
    before: data?.before.data() as T | undefined,
    after: data?.after.data() as T | undefined,
  };
}

/** Delivery is at least once and unordered: `handler` must be idempotent and read current state. */
export function createWriteTrigger<T extends StoredDocument>(
  getServices: ServicesProvider,
  { path }: Collection<T>,
  handler: ChangeHandler<T>,
) {
  return onDocumentWritten(getTriggerOptions(path), (event) =>
    handler(createServerContext(getServices()), toDocumentChange(event)),
  );
}

/** Like `createWriteTrigger`, but a creation or a deletion does not invoke it. */
export function createUpdateTrigger<T extends StoredDocument>(
  getServices: ServicesProvider,
  { path }: Collection<T>,
  handler: ChangeHandler<T>,
) {
  return onDocumentUpdated(getTriggerOptions(path), (event) =>
    handler(createServerContext(getServices()), toDocumentChange(event)),
  );
}
