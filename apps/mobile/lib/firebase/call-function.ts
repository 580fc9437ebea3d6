import type { Contract } from '@crosspaws/domain/core/contract';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { FirebaseClient } from './client';
import { toCallableError } from './errors';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;

/** Calls a function with no contract at hand, as the outbox does. Throws only `CallableError`. */
export async function callFunctionByName(
  { functions }: FirebaseClient,
  name: string,
  input: unknown,
): Promise<unknown> {
  try {
    const result = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(input);
    // The callable protocol encodes an absent result as null.
    return result.data ?? undefined;
  } catch (error) {
    throw toCallableError(error);
  }
}

/** Calls a function at once. Writes go through the outbox instead, except sign-in and presence. */
export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  firebase: FirebaseClient,
  contract: Contract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  return contract.output.parse(await callFunctionByName(firebase, contract.name, input));
}
