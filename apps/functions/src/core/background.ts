import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext, type ServerContext } from './context';
import type { ServicesProvider } from './services';

const TIMEOUT_S = 540;

export interface DocumentChange<T> {
  id: string;
  before: T | undefined;
  after: T | undefined;
}

export function createScheduledJob(
  getServices: ServicesProvider,
  schedule: string,
  handler: (context: ServerContext) => Promise<void>,
) {
  return onSchedule({ schedule, timeoutSeconds: TIMEOUT_S }, () =>
    handler(createServerContext(getServices())),
  );
}

/** Delivery is at least once and unordered: `handler` must be idempotent and read current state. */
export function createWriteTrigger<T extends StoredDocument>(
  getServices: ServicesProvider,
  { path }: Collection<T>,
  handler: (context: ServerContext, change: DocumentChange<T>) => Promise<void>,
) {
  const options = { document: `${path}/{id}`, retry: true, timeoutSeconds: TIMEOUT_S };
  return onDocumentWritten(options, ({ params, data }) =>
    handler(createServerContext(getServices()), {
      id: params.id,
      before: data?.before.data() as T | undefined,
      after: data?.after.data() as T | undefined,
    }),
  );
}
