import { parsePhoneNumber } from './care-card';

test.each([
  ['+598 99 123 456', '+59899123456'],
  ['(02) 2712–3456', '0227123456'],
  ['\u202A099.123.456\u202C', '099123456'],
  ['０９９１２３', '099123'],
  ['099 123 456 or 2712 3456', null],
  ['*21*099123456#', null],
])('parses the phone number %j as %j', (text, expected) => {
  expect(parsePhoneNumber(text)).toBe(expected);
});
