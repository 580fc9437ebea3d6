import { ERROR_MESSAGES } from '@crosspaws/domain/core/errors';
import { createRequiredTextSchema, withErrorCode } from '@crosspaws/domain/core/fields';
import { z } from 'zod';
import { i18n } from './i18n';
import { getValidationMessage } from './validation-message';

function getFirstMessage(schema: z.ZodType, input: unknown): string | undefined {
  return schema.safeParse(input, { error: getValidationMessage }).error?.issues[0].message;
}

beforeEach(() => i18n.changeLanguage('en'));

test.each<[string, z.ZodType, unknown, string]>([
  ['blank text', createRequiredTextSchema(3), '  ', 'This is required.'],
  ['a missing value', z.object({}), null, 'This is required.'],
  ['long text', createRequiredTextSchema(3), 'Luna', 'Use 3 characters or fewer.'],
  ['short text', z.string().min(8), 'abc', 'Use at least 8 characters.'],
  ['a number below the minimum', z.number().min(10), 9, 'Enter 10 or more.'],
  ['a number above the maximum', z.number().max(240), 241, 'Enter 240 or less.'],
  ['an exclusive minimum', z.number().positive(), 0, 'Enter more than 0.'],
  ['NaN', z.number(), NaN, 'Enter a number.'],
  ['a fraction', z.number().int(), 1.5, 'Enter a whole number.'],
  ['a missing choice', z.enum(['m', 'f']), undefined, 'Choose one.'],
  ['an empty selection', z.array(z.string()).min(1), [], 'Choose at least one.'],
  ['an invalid email address', z.email(), 'ana@', ERROR_MESSAGES['invalid-email']],
  [
    'a refinement with an error code',
    z.string().refine(() => false, withErrorCode('weak-password')),
    '',
    ERROR_MESSAGES['weak-password'],
  ],
])('describes %s', (_caseName, schema, input, expected) => {
  expect(getFirstMessage(schema, input)).toBe(expected);
});

test('uses the current language', async () => {
  await i18n.changeLanguage('es');
  expect(getFirstMessage(z.string().max(3), 'Luna')).toBe('Usa 3 caracteres como máximo.');
});
