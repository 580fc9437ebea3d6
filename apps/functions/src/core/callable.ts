import { hasMailboxProof } from '@crosspaws/domain/auth/mailbox-proof';
import type { Contract } from '@crosspaws/domain/core/contract';
import { CallableError, getIssueErrorCode } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';
import { createServerContext, type CallerContext, type ServerContext } from './context';
import { getNetworkKey } from './network-key';
import { enforceRateLimit } from './rate-limit';
import type { ServicesProvider } from './services';
import { assertSessionActive } from './session-revocation';
import { runOnce } from './write-receipts';

/** One operation of a callable group. `request.data` is the contract's input, not yet validated. */
export interface Callable {
  contract: Contract;
  handleRequest(request: CallableRequest<unknown>, writeId?: string): Promise<unknown>;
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

/** A callable for verified sessions, with validation, a rate limit per uid and error mapping. */
export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  getServices: ServicesProvider,
  contract: Contract<Input, Output>,
  handler: (
    context: CallerContext,
    input: z.output<Input>,
  ) => z.output<Output> | Promise<z.output<Output>>,
  { isRevocationCheckedByHandler = false } = {},
): Callable {
  async function handleRequest({ auth, data }: CallableRequest<unknown>, writeId?: string) {
    if (!auth || !hasMailboxProof(auth.token)) throw new CallableError('unauthenticated');
    const input = parseInput(contract.input, data);
    const context = {
      ...createServerContext(getServices()),
      uid: auth.uid,
      signedInAt: auth.token.auth_time * SECOND_MS,
    };
    await Promise.all([
      isRevocationCheckedByHandler ? undefined : assertSessionActive(context),
      enforceRateLimit(context, `${contract.name}/${auth.uid}`, contract.rateLimit),
    ]);
    if (writeId) return runOnce(context, writeId, () => handler(context, input));
    return handler(context, input);
  }
  return { contract, handleRequest };
}

/** Like `createCallable`, but usable signed out; the rate limit is per IPv4 address or IPv6 /64. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  getServices: ServicesProvider,
  contract: Contract<Input, Output>,
  handler: (
    context: ServerContext,
    input: z.output<Input>,
    /** The caller's session, if any. It can be unverified or revoked. */
    idToken?: DecodedIdToken,
  ) => z.output<Output> | Promise<z.output<Output>>,
): Callable {
  async function handleRequest(request: CallableRequest<unknown>) {
    const input = parseInput(contract.input, request.data);
    const context = createServerContext(getServices());
    const rateLimitKey = `${contract.name}/${getNetworkKey(getCallerAddress(request))}`;
    await enforceRateLimit(context, rateLimitKey, contract.rateLimit);
    return handler(context, input, request.auth?.token);
  }
  return { contract, handleRequest };
}
