import { redactPersonalData } from './redact-personal-data';

test.each([
  ['No account for "josé@example.com"', 'No account for "[email]"'],
  ['No route from -34.90512,-56.16034', 'No route from [coordinate],[coordinate]'],
  ['Wrong code: 482913', 'Wrong code: [number]'],
  ['{"code":482913}', '{"code":[number]}'],
  ['PUT https://s3.example.com/a.jpg?X-Amz-Signature=abc failed', 'PUT [url] failed'],
  ['Cannot read settings/hG7kLm2PqRs9TuVwXyZa1BcDeF34', 'Cannot read settings/[id]'],
])('%j is logged as %j', (text, expected) => {
  expect(redactPersonalData(text)).toBe(expected);
});

test.each([
  'at useWalkingScreenViewModel (address at index.android.bundle:1:482913)',
  "TypeError: Cannot read property 'name' of undefined",
])('%j is unchanged', (text) => {
  expect(redactPersonalData(text)).toBe(text);
});
