import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

const OVERSIZED_TEXT = 'x'.repeat(100_000);
const OVERSIZED_ARRAY_LENGTH = 6000;

/** Lone surrogates, NUL, line breaks, invisible and combining characters, and syntax of paths, patterns and addresses. */
const ODD_FRAGMENTS = [
  '\ud83d',
  '\udc15',
  '\0',
  '\r\n',
  '\u202e',
  '\u200b',
  '\uffff',
  'e\u0301',
  'İ',
  '🐕‍🦺',
  '/',
  '/..',
  '(',
  '\\',
  '%',
  '`',
  ',',
  '<',
];
const RESERVED_NAMES = [
  '__proto__',
  'constructor',
  'toString',
  '__name__',
  '.',
  '..',
  '-',
  'walk',
  'walk_walk',
  'undefined',
];
const ODD_DATES = ['0000-01-01', '2024-02-29', '2025-02-30', '9999-12-31'];
const ODD_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  360,
  2 ** 31,
  9_999_999_999_999,
  Number.MIN_VALUE,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
];

const extremePoint = fc.record(
  {
    lat: fc.constantFrom(90, -90, 89.999999, -85.06, 0),
    lng: fc.constantFrom(180, -180, 179.999999, 0),
  },
  { noNullPrototype: true },
);

type ReplacementLister = (value: unknown) => fc.Arbitrary<unknown>[];

function listOddTexts(text: string): fc.Arbitrary<string>[] {
  return [
    fc
      .constantFrom(...ODD_FRAGMENTS)
      .chain((fragment) => fc.constantFrom(fragment, text + fragment, fragment + text)),
    fc.oneof(
      fc.constantFrom('', ' ', ...RESERVED_NAMES, ...ODD_DATES),
      fc.string({ unit: 'binary' }),
    ),
  ];
}

function listOddValues(value: unknown): fc.Arbitrary<unknown>[] {
  if (typeof value === 'string') return listOddTexts(value);
  if (typeof value === 'number') return [fc.constantFrom(...ODD_NUMBERS)];
  if (typeof value === 'boolean') return [fc.constant(!value)];
  if (Array.isArray(value)) return [fc.constantFrom([], [...value, ...value])];
  if (!isPlainObject(value)) return [...listOddTexts(''), fc.constantFrom(...ODD_NUMBERS)];

  const withReservedKey = fc
    .constantFrom(...RESERVED_NAMES)
    .map((key) => ({ ...value, [key]: { isAdmin: true } }));
  if (!('lat' in value)) return [withReservedKey];
  return [withReservedKey, extremePoint.map((point) => ({ ...value, ...point }))];
}

function listOversizedValues(value: unknown): fc.Arbitrary<unknown>[] {
  const oversizedValue = Array.isArray(value)
    ? Array(OVERSIZED_ARRAY_LENGTH).fill(value[0])
    : OVERSIZED_TEXT;
  return [fc.constant(typeof value === 'string' ? value + OVERSIZED_TEXT : oversizedValue)];
}

/** Copies of `value` in which either the whole or one nested part is replaced. */
function listMutations(
  value: unknown,
  listReplacements: ReplacementLister,
): fc.Arbitrary<unknown>[] {
  const mutations = listReplacements(value);
  if (typeof value !== 'object' || value === null) return mutations;

  for (const [key, child] of Object.entries(value)) {
    const replaceChild = (newChild: unknown) =>
      Array.isArray(value) ? value.with(Number(key), newChild) : { ...value, [key]: newChild };
    mutations.push(
      ...listMutations(child, listReplacements).map((mutation) => mutation.map(replaceChild)),
    );
  }
  return mutations;
}

/** `validInput` with any JSON value in place of itself or of one field. */
export function createMalformedInputs(validInput: object): fc.Arbitrary<unknown> {
  return fc.oneof(...listMutations(validInput, () => [fc.jsonValue({ maxDepth: 2 })]));
}

/** `validInput` with one text or list far beyond every limit. */
export function createOversizedInputs(validInput: object): fc.Arbitrary<unknown> {
  return fc.oneof(...listMutations(validInput, listOversizedValues));
}

/** `validInput` with an unusual value of the right type in one field. */
export function createNearValidInputs(validInput: object): fc.Arbitrary<unknown> {
  return fc.oneof(...listMutations(validInput, listOddValues));
}

/** One input for each text field. Firestore rejects such text, so no field is left to sampling. */
export function listLoneSurrogateInputs(validInput: object): unknown[] {
  const mutations = listMutations(validInput, (value) =>
    typeof value === 'string' ? [fc.constant(`${value}\ud83d`)] : [],
  );
  return mutations.flatMap((mutation) => fc.sample(mutation, 1));
}
