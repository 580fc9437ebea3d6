import { DEFAULT_CALLABLE_GROUP, type CallableGroup } from '@crosspaws/domain/core/contract';
import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import {
  callRequestSchema,
  MIN_API_VERSION,
  type CallReply,
} from '@crosspaws/domain/core/protocol';
import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { Callable } from './callable';
import { hasGrpcStatus } from './firestore';

/** Limits the cost. An instance serves 80 concurrent calls. */
const MAX_INSTANCES: Record<CallableGroup, number> = { api: 10, presence: 10, routing: 5 };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  'not-found': 'not-found',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  unavailable: 'unavailable',
};

function toHttpsError({ code, message }: CallableError): HttpsError {
  const status = STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, message, { errorCode: code });
}

async function dispatchCall(
  callables: Callable[],
  request: CallableRequest<unknown>,
): Promise<CallReply> {
  const call = callRequestSchema.safeParse(request.data).data;
  if (!call || call.apiVersion < MIN_API_VERSION) throw new CallableError('update-required');

  const name = request.rawRequest.path.split('/').at(-1);
  const callable = callables.find(({ contract }) => contract.name === name);
  // The app can be newer than this deployment, so it must retry.
  if (!callable) throw new CallableError('unavailable');

  const output = await callable.handleRequest({ ...request, data: call.input }, call.writeId);
  return { output, serverTime: Date.now() };
}

/** The Cloud Function that serves those of `callables` that belong to `group`. */
export function serveCallableGroup(group: CallableGroup, callables: Callable[]) {
  const members = callables.filter(
    ({ contract }) => (contract.group ?? DEFAULT_CALLABLE_GROUP) === group,
  );
  return onCall(
    { maxInstances: MAX_INSTANCES[group] },
    async (request: CallableRequest<unknown>) => {
      try {
        return await dispatchCall(members, request);
      } catch (error) {
        if (error instanceof CallableError) throw toHttpsError(error);
        if (hasGrpcStatus(error, GrpcStatus.ABORTED)) {
          throw toHttpsError(new CallableError('unavailable'));
        }
        throw error;
      }
    },
  );
}
