import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_ERROR_TEXT_LENGTH } from '@crosspaws/domain/diagnostics/error-report';
import { describeError } from './error-description';

test('redacts the message', () => {
  const error = new Error('No account for ana@example.com');

  expect(describeError(error).message).toBe('No account for [email]');
});

test('keeps an ordinary message', () => {
  const message = "Cannot read property 'startLocationUpdatesAsync' of undefined";

  expect(describeError(new TypeError(message))).toMatchObject({ name: 'TypeError', message });
});

test('reduces a Hermes stack to its frames', () => {
  const error = new Error('ana@example.com');
  error.stack = [
    'Error: ana@example.com',
    '    at saveDog (address at /var/containers/1A2B/Crosspaws.app/main.jsbundle:1:204518)',
  ].join('\n');

  expect(describeError(error).stack).toBe('at saveDog (bundle:1:204518)');
});

test('describes the root cause', () => {
  const error = new CallableError('unexpected', { cause: new RangeError('index out of range') });

  expect(describeError(error)).toMatchObject({ name: 'RangeError', message: 'index out of range' });
});

test('terminates on a cyclic cause', () => {
  const error = new Error('cycle');
  error.cause = error;

  expect(describeError(error).message).toBe('cycle');
});

test('does not serialise a thrown object', () => {
  expect(describeError({ displayName: 'Ana' }).message).toBe('Thrown value of type object');
});

test('truncates a long message to the limit of the contract', () => {
  const { message } = describeError(new Error('word '.repeat(100_000)));

  expect(message).toHaveLength(MAX_ERROR_TEXT_LENGTH.message);
});
