import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

describe.each([
  ['required', createRequiredTextSchema],
  ['optional', createOptionalTextSchema],
])('%s text', (_description, createSchema) => {
  test('loses only the incomplete emoji', () => {
    expect(createSchema(20).parse('Good dog 🐕 \ud83d')).toBe('Good dog 🐕');
  });
});
