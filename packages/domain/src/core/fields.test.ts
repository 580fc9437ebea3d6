import { dogSummarySchema } from '../dogs/dog';
import { createNameSchema, createOptionalTextSchema, createRequiredTextSchema } from './fields';

describe.each([
  ['required', createRequiredTextSchema],
  ['optional', createOptionalTextSchema],
])('%s text', (_description, createSchema) => {
  test('loses only the incomplete emoji', () => {
    expect(createSchema(20).parse('Good dog 🐕 \ud83d')).toBe('Good dog 🐕');
  });
});

describe.each(['🐕', '❤️', '👍🏽', '🇺🇾', '🐕‍🦺', '1️⃣'])('the emoji %s', (emoji) => {
  test('is accepted up to the limit', () => {
    expect(createOptionalTextSchema(2000).safeParse(emoji.repeat(2000)).success).toBe(true);
  });

  test('is refused past the limit', () => {
    expect(createOptionalTextSchema(2000).safeParse(emoji.repeat(2001)).success).toBe(false);
  });
});

test('uncounted code points cannot make a text arbitrarily large', () => {
  expect(createOptionalTextSchema(10).safeParse(`a${'\uFE0F'.repeat(80)}`).success).toBe(false);
});

describe('a name', () => {
  test.each(['\u200B', '\u3164', '\u2800 \u2060', '\uFE0F'])('is refused when it is %j', (name) => {
    expect(createNameSchema(30).safeParse(name).success).toBe(false);
  });

  test.each(['Ñandú', '犬', '🐕‍🦺', 'می\u200Cنا'])('is kept when it is %s', (name) => {
    expect(createNameSchema(30).parse(name)).toBe(name);
  });

  test('of a stored dog parses even when it is invisible', () => {
    expect(dogSummarySchema.shape.name.parse('\u200B')).toBe('\u200B');
  });
});
