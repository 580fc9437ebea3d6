import { getIssueErrorCode } from '../core/errors';
import { createWeightTextSchema } from './weight';

const weightTextSchema = createWeightTextSchema('kg');

test.each([
  '12.5',
  '12,5',
  ' 12,5 ',
  '12 , 5',
  '12,50',
  "12'5",
  '12.5kg',
  '12,5\u00A0KG.',
  '12,5 kilos',
  '１２．５㎏',
  '\u200F١٢٫٥',
  '۱۲.۵',
  '१२.५',
  '๑๒.๕',
])('parses %j as 12.5', (text) => {
  expect(weightTextSchema.parse(text)).toBe(12.5);
});

test.each([
  [',5', 0.5],
  ['12.', 12],
  ['0.1', 0.1],
  ['150', 150],
])('parses %j as %d', (text, expected) => {
  expect(weightTextSchema.parse(text)).toBe(expected);
});

test.each(['kg', ',', 'heavy', '12 5', '1.2.5', '1,200.5', '500 g', '1e1', '0x10', '12½'])(
  'rejects %j as not a number',
  (text) => {
    const { error } = weightTextSchema.safeParse(text);

    expect(error?.issues.map(getIssueErrorCode)).toEqual(['invalid-number']);
  },
);

test.each([
  ['0', 'too_small'],
  ['-3', 'too_small'],
  ['150,1', 'too_big'],
])('rejects %j as %s', (text, code) => {
  expect(weightTextSchema.safeParse(text).error?.issues).toMatchObject([{ code }]);
});

test.each(['27 lb', '27LBS.', '27 pounds', '27 libras'])(
  'converts %j in a kilogram field',
  (text) => {
    expect(weightTextSchema.parse(text)).toBe(12.247);
  },
);

test.each([
  ['27', 12.247],
  ['27,5', 12.474],
  ['12.5 kg', 12.5],
  ['330.69', 149.998],
  ['0.22', 0.1],
])('parses %j in a pound field as %d kg', (text, expected) => {
  expect(createWeightTextSchema('lb').parse(text)).toBe(expected);
});
