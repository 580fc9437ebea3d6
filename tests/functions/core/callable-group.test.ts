import { checkSessionContract, MIN_API_VERSION } from '@crosspaws/domain/core/protocol';
import { createFunctions } from '@crosspaws/functions/create-functions';
import { httpsCallable } from 'firebase/functions';
import { callFunctionByName } from '../../../apps/mobile/lib/firebase/call-function';
import { createSignedOutClient } from '../../support/firebase-client';
import { createTestContext } from '../../support/server-context';

/** A new project's Cloud Run quota allows few more. */
const MAX_SERVICE_COUNT = 15;

test.each([
  ['an older apiVersion', { apiVersion: MIN_API_VERSION - 1, input: {} }],
  ['no apiVersion', {}],
])('tells an app with %s to update', async (_description, request) => {
  const sendRequest = httpsCallable(
    createSignedOutClient().functions,
    `api/${checkSessionContract.name}`,
  );

  await expect(sendRequest(request)).rejects.toMatchObject({
    details: { errorCode: 'update-required' },
  });
});

test('lets a newer app retry a callable that is not deployed yet', async () => {
  const result = callFunctionByName(createSignedOutClient(), 'futureCallable', {});

  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
});

describe('the deployment', () => {
  const functions = Object.entries(createFunctions(createTestContext));

  test("fits a new project's quota", () => {
    expect(functions.length).toBeLessThanOrEqual(MAX_SERVICE_COUNT);
  });

  test.each(functions)('limits the instances of %s', (_name, { __endpoint }) => {
    expect(__endpoint.maxInstances).toEqual(expect.any(Number));
  });
});
