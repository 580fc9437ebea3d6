import { checkSessionContract } from '@crosspaws/domain/core/protocol';
import { deleteApp } from 'firebase/app';
import { useUpgradeStore } from '../../stores/upgrade-store';
import { callFunction } from './call-function';
import { createFirebaseClient } from './client';

jest.mock('firebase/functions', () => ({
  getFunctions: jest.fn(),
  httpsCallable: () => () =>
    Promise.reject({
      code: 'functions/failed-precondition',
      details: { errorCode: 'update-required' },
    }),
}));

const firebase = createFirebaseClient({ apiKey: 'api-key', projectId: 'demo-crosspaws' });

afterAll(() => deleteApp(firebase.auth.app));

test('records that the server requires an update', async () => {
  const result = callFunction(firebase, checkSessionContract, {});

  await expect(result).rejects.toMatchObject({ code: 'update-required' });
  expect(useUpgradeStore.getState().isUpdateRequired).toBe(true);
});
