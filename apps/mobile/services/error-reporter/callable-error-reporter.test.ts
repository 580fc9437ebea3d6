import { CallableError } from '@crosspaws/domain/core/errors';
import { reportErrorContract } from '@crosspaws/domain/diagnostics/error-report';
import { waitFor } from '@testing-library/react-native';
import { callFunction } from '../../lib/firebase/call-function';
import { createFirebaseClient } from '../../lib/firebase/client';
import { createErrorReporter } from './callable-error-reporter';

jest.mock('../../lib/firebase/call-function', () => ({ callFunction: jest.fn() }));
jest.mock('../../lib/firebase/client', () => ({ createFirebaseClient: () => ({}) }));

function createReporter() {
  return createErrorReporter(createFirebaseClient({}), { platform: 'ios', appVersion: '1.2.3' });
}

beforeEach(() => jest.clearAllMocks());

test('sends a redacted report that satisfies the contract', () => {
  createReporter().report(new Error('Unknown ana@example.com'));

  const [, , input] = jest.mocked(callFunction).mock.calls[0];
  expect(reportErrorContract.input.parse(input)).toMatchObject({
    message: 'Unknown [email]',
    platform: 'ios',
    appVersion: '1.2.3',
  });
});

test('sends a repeated error once', () => {
  const { report } = createReporter();
  const error = new Error('repeated');

  report(error);
  report(error);

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('sends at most 20 reports per launch', () => {
  const { report } = createReporter();

  for (let index = 0; index < 25; index++) report(new Error(`error ${index}`));

  expect(callFunction).toHaveBeenCalledTimes(20);
});

test('does not report a lost connection', () => {
  createReporter().report(new CallableError('unavailable'));

  expect(callFunction).not.toHaveBeenCalled();
});

test('logs a report that cannot be sent', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(callFunction).mockRejectedValueOnce(new CallableError('rate-limited'));

  createReporter().report(new Error('defect'));

  await waitFor(() => expect(warn).toHaveBeenCalledWith(expect.stringContaining('rate-limited')));
});
