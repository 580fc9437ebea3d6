import { codeSchema } from './sign-in-code';

test.each([' 012 345 ', '012-345', 'Code: 012345', '０１２３４５'])(
  '"%s" reads as its digits',
  (text) => {
    expect(codeSchema.parse(text)).toBe('012345');
  },
);

test('five digits are rejected', () => {
  expect(codeSchema.safeParse('12345').success).toBe(false);
});
