import { redactPersonalData } from './redact-personal-data';

test.each([
  ['No account for "josé@example.com"', 'No account for "[email]"'],
  ["No account for ana.o'brien@example.com", 'No account for [email]'],
  ['PUT https://s3.example.com/a.jpg?X-Amz-Signature=abc failed', 'PUT [url] failed'],
  ['Cannot open file:///data/Luna.pdf', 'Cannot open [url]'],
  ['{"lat":-34.91,"lng":-56.16742}', '{"lat":[number],"lng":[number]}'],
  ['Bearer eyJhbGci.eyJzdWIi.c2lnbmF0dXJl', 'Bearer [token]'],
  ['users/Xk3PqR7sT9vW2yZ4aB6cD8eF0gH1', 'users/[id]'],
  ['users/XkaPqRbsTcvWdyZeaBfcDgeFhgHi', 'users/[id]'],
  ['dogs/3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b', 'dogs/[id]'],
  ['{"code":482913}', '{"code":[number]}'],
  ['Call 099123456', 'Call [number]'],
])('%j is logged as %j', (text, expected) => {
  expect(redactPersonalData(text)).toBe(expected);
});

test.each([
  'at useWalkingScreenViewModel (bundle:1:4829130)',
  "TypeError: Cannot read property 'name' of undefined",
])('%j is unchanged', (text) => {
  expect(redactPersonalData(text)).toBe(text);
});
