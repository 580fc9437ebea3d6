import {
  MAX_ERROR_TEXT_LENGTH,
  reportErrorContract,
} from '@crosspaws/domain/diagnostics/error-report';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import { createSignedOutClient } from '../../support/firebase-client';

const REPORT = { name: 'Error', message: 'Test', stack: '', platform: 'ios', appVersion: '1.0.0' };

test('a signed-out app can report an error', async () => {
  const result = callFunction(createSignedOutClient(), reportErrorContract, REPORT);

  await expect(result).resolves.toBeUndefined();
});

test('an oversized stack is refused', async () => {
  const stack = 'x'.repeat(MAX_ERROR_TEXT_LENGTH.stack + 1);

  const result = callFunction(createSignedOutClient(), reportErrorContract, { ...REPORT, stack });

  await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
});
