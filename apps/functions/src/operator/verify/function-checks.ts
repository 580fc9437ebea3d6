import { randomUUID } from 'node:crypto';
import { CODE_LENGTH, verifySignInCodeContract } from '@crosspaws/domain/auth/sign-in-code';
import { DEFAULT_CALLABLE_GROUP, type Contract } from '@crosspaws/domain/core/contract';
import { errorDetailsSchema } from '@crosspaws/domain/core/errors';
import { API_VERSION } from '@crosspaws/domain/core/protocol';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { requestSignInCode } from '../../auth/request-sign-in-code';
import type { ServerContext } from '../../core/context';
import { createHandlers } from '../../create-functions';

/** Covers a cold start. */
const TIMEOUT_MS = 60 * SECOND_MS;
const CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}`);

const refusalSchema = z.object({ error: z.object({ details: errorDetailsSchema }) });

function getGroup({ group = DEFAULT_CALLABLE_GROUP }: Contract): string {
  return group;
}

async function callSignedOut(functionsUrl: string, contract: Contract, input: unknown) {
  const response = await fetch(`${functionsUrl}/${getGroup(contract)}/${contract.name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { apiVersion: API_VERSION, input } }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const body: unknown = await (isJson ? response.json() : response.text());
  const errorCode = refusalSchema.safeParse(body).data?.error.details.errorCode;
  return { status: response.status, errorCode };
}

function describeStatus(group: string, status: number): string {
  if (status === 404) return `${group} is not deployed.`;
  if (status === 401 || status === 403) {
    return `${group} is not public. Run: gcloud functions add-invoker-policy-binding ${group} --region=us-central1 --member=allUsers`;
  }
  return `${group} answers with status ${status}. Its log has the cause.`;
}

/** A deployed callable refuses a signed-out call that has no input, so these calls change nothing. */
async function checkGroup(
  functionsUrl: string,
  group: string,
  contracts: Contract[],
): Promise<string[]> {
  for (const contract of contracts) {
    const { status, errorCode } = await callSignedOut(functionsUrl, contract, null);
    if (errorCode === undefined) return [describeStatus(group, status)];
    if (errorCode === 'update-required') return [`${group} is newer than this checkout.`];
    if (errorCode === 'unavailable')
      return [`${group} does not serve ${contract.name}. Deploy it again.`];
  }
  return [];
}

export async function checkCallables(
  context: ServerContext,
  functionsUrl: string,
): Promise<string[]> {
  const contracts = createHandlers(() => context).callables.map(({ contract }) => contract);
  const checks = Object.entries(groupBy(contracts, getGroup)).map(([group, members]) =>
    checkGroup(functionsUrl, group, members),
  );
  return (await Promise.all(checks)).flat();
}

/** Signs a temporary user in through the deployed function, whose service account signs the token. */
export async function checkTokenSigning(
  context: ServerContext,
  functionsUrl: string,
): Promise<string[]> {
  const email = `verify-${randomUUID()}@example.com`;
  let code: string | undefined;
  async function captureCode({ text }: { text: string }): Promise<void> {
    code = CODE_PATTERN.exec(text)?.[0];
  }
  await requestSignInCode(
    { ...context, mailSender: { send: captureCode } },
    { email, language: 'en' },
  );

  const { status, errorCode } = await callSignedOut(functionsUrl, verifySignInCodeContract, {
    email,
    code,
  });
  if (errorCode === 'wrong-code') return ['SIGN_IN_CODE_KEY differs from the deployed secret.'];
  if (status === 500) {
    return [
      "No token was signed. Enable the IAM Service Account Credentials API, and give the functions' service account the Service Account Token Creator role.",
    ];
  }
  if (status !== 200) return [`verifySignInCode answers with status ${status}.`];
  await context.auth.deleteUser((await context.auth.getUserByEmail(email)).uid);
  return [];
}
