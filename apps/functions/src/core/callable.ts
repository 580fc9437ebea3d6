import type { Contract } from '@crosspaws/domain/core/contract';
import { CallableError, getIssueErrorCode, type ErrorCode } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';
import { createServerContext, type CallerContext, type ServerContext } from './context';
import { hasGrpcStatus } from './firestore';
import { enforceRateLimit } from './rate-limit';
import type { ServicesProvider } from './services';
import { isSessionRevoked } from './session-revocation';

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

function createEndpoint<Output>(
  handleRequest: (request: CallableRequest<unknown>) => Promise<Output>,
) {
  return onCall(async (request: CallableRequest<unknown>) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof CallableError) throw toHttpsError(error);
      if (hasGrpcStatus(error, GrpcStatus.ABORTED)) {
        throw toHttpsError(new CallableError('unavailable'));
      }
      throw error;
    }
  });
}

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new CallableError(getIssueErrorCode(result.error.issues[0]) ?? 'invalid-input');
}

/** Google's front end appends the peer address to `X-Forwarded-For`; earlier values are forgeable. */
function getCallerAddress({ rawRequest }: CallableRequest<unknown>): string | undefined {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip;
}

/** A callable for signed-in users, with validation, a rate limit per uid and error mapping. */
export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  getServices: ServicesProvider,
  contract: Contract<Input, Output>,
  handler: (
    context: CallerContext,
    input: z.output<Input>,
  ) => z.output<Output> | Promise<z.output<Output>>,
) {
  return createEndpoint(async ({ auth, data }) => {
    if (!auth) throw new CallableError('unauthenticated');
    const input = parseInput(contract.input, data);
    const context = {
      ...createServerContext(getServices()),
      uid: auth.uid,
      signedInAt: auth.token.auth_time * SECOND_MS,
    };
    const [isRevoked] = await Promise.all([
      isSessionRevoked(context),
      enforceRateLimit(context, `${contract.name}/${auth.uid}`, contract.rateLimit),
    ]);
    if (isRevoked) throw new CallableError('unauthenticated');
    return handler(context, input);
  });
}

/** Like `createCallable`, but usable signed out; the rate limit is per IP address. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  getServices: ServicesProvider,
  contract: Contract<Input, Output>,
  handler: (
    context: ServerContext,
    input: z.output<Input>,
  ) => z.output<Output> | Promise<z.output<Output>>,
) {
  return createEndpoint(async (request) => {
    const input = parseInput(contract.input, request.data);
    const context = createServerContext(getServices());
    const rateLimitKey = `${contract.name}/${getCallerAddress(request)}`;
    await enforceRateLimit(context, rateLimitKey, contract.rateLimit);
    return handler(context, input);
  });
}
