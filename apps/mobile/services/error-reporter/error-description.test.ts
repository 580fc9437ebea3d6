import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_ERROR_TEXT_LENGTH } from '@crosspaws/domain/diagnostics/error-report';
import { describeError } from './error-description';

test.each([
  ['No account for ñandú@example.com', 'No account for [email]'],
  ['PUT https://s3.example.com/a?signature=1 failed', 'PUT [url] failed'],
  ['Cannot open file:///data/Luna.pdf', 'Cannot open [url]'],
  ['{"lat":-34.91,"lng":-56.16742}', '{"lat":[number],"lng":[number]}'],
  ['Bearer eyJhbGci.eyJzdWIi.c2lnbmF0dXJl', 'Bearer [token]'],
  ['users/Xk3PqR7sT9vW2yZ4aB6cD8eF0gH1', 'users/[id]'],
  ['users/XkaPqRbsTcvWdyZeaBfcDgeFhgHi', 'users/[id]'],
  ['dogs/3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b', 'dogs/[id]'],
  ['Wrong code 123456', 'Wrong code [code]'],
])('redacts %s', (message, expected) => {
  expect(describeError(new Error(message)).message).toBe(expected);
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
