import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import { createHandlers } from '@crosspaws/functions/create-functions';
import { keyBy, uniq } from 'es-toolkit';
import { buildVerifiedToken } from '../../../dev/seed/verified-user';
import { getAdminDb } from '../../support/admin';
import { recordOperations } from '../../support/firestore-operations';
import type { DumpedDocument } from '../../support/isolated-database';
import { createTestContext } from '../../support/server-context';

interface Callable {
  handleRequest(request: object): Promise<unknown>;
}

interface Call {
  name: string;
  input: unknown;
  /** Null when signed out. */
  uid: string | null;
}

interface CallResult {
  errorCode: ErrorCode | null;
  output?: unknown;
}

export const DEPLOYED_CALLABLES: Record<string, Callable> = keyBy(
  createHandlers(createTestContext).callables,
  ({ contract }) => contract.name,
);

/** Rethrows an error that would reach the client as `internal`. */
export async function runCallable({ name, input, uid }: Call): Promise<CallResult> {
  const auth = uid && { uid, token: buildVerifiedToken() };
  try {
    const output = await DEPLOYED_CALLABLES[name].handleRequest({
      data: input,
      auth,
      rawRequest: new Headers(),
    });
    return { errorCode: null, output };
  } catch (error) {
    if (!(error instanceof CallableError)) throw error;
    return { errorCode: error.code };
  }
}

export async function restoreDocuments(paths: string[], baseline: DumpedDocument[]): Promise<void> {
  if (paths.length === 0) return;
  const db = getAdminDb();
  const batch = db.batch();
  for (const path of paths) {
    const original = baseline.find((document) => document.path === path);
    if (original) batch.set(db.doc(path), original.data);
    else batch.delete(db.doc(path));
  }
  await batch.commit();
}

/**
 * Runs a callable in this process, then restores what it wrote to `baseline`, so that neither a
 * rate limit nor the result of an earlier call can keep an input from reaching the handler's logic.
 */
export async function runWithRollback(call: Call, baseline: DumpedDocument[]) {
  const recording = recordOperations();
  const listWrittenPaths = () => uniq(recording.listWrittenPaths());
  try {
    return { ...(await runCallable(call)), writtenPaths: listWrittenPaths() };
  } finally {
    recording.stopRecording();
    await restoreDocuments(listWrittenPaths(), baseline);
  }
}
