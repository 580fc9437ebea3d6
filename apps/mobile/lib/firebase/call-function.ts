import { DEFAULT_CALLABLE_GROUP, type Contract } from '@crosspaws/domain/core/contract';
import { API_VERSION, callReplySchema, type CallRequest } from '@crosspaws/domain/core/protocol';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { useUpgradeStore } from '../../stores/upgrade-store';
import { recordServerTime } from '../clock/server-clock';
import type { FirebaseClient } from './client';
import { toCallableError } from './errors';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;

type CallOptions = Pick<Contract, 'group'> & Pick<CallRequest, 'writeId'>;

/** Calls a function with no contract at hand, as the outbox does. Throws only `CallableError`. */
export async function callFunctionByName(
  { functions }: FirebaseClient,
  name: string,
  input: unknown,
  { group = DEFAULT_CALLABLE_GROUP, writeId }: CallOptions = {},
): Promise<unknown> {
  const sendRequest = httpsCallable<CallRequest>(functions, `${group}/${name}`, {
    timeout: CALL_TIMEOUT_MS,
  });
  try {
    const requestedAt = Date.now();
    const { data } = await sendRequest({
      apiVersion: API_VERSION,
      input,
      ...(writeId && { writeId }),
    });
    const reply = callReplySchema.parse(data);
    recordServerTime(reply.serverTime, requestedAt, Date.now());
    // The callable protocol encodes an absent output as null.
    return reply.output ?? undefined;
  } catch (cause) {
    const error = toCallableError(cause);
    if (error.code === 'update-required') useUpgradeStore.setState({ isUpdateRequired: true });
    throw error;
  }
}

/** Calls a function at once. Writes go through the outbox instead, except sign-in and presence. */
export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  firebase: FirebaseClient,
  contract: Contract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  return contract.output.parse(
    await callFunctionByName(firebase, contract.name, input, { group: contract.group }),
  );
}
