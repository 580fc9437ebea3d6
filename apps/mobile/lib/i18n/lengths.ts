import { usesMiles } from './region';

export const NO_BREAK_SPACE = '\u00a0';

const METRIC_UNITS = { short: { unit: 'm', sizeM: 1 }, long: { unit: 'km', sizeM: 1000 } };
const IMPERIAL_UNITS = {
  short: { unit: 'ft', sizeM: 0.3048 },
  long: { unit: 'mi', sizeM: 1609.344 },
};
/** No position in the app is more precise than this many short units. */
const SHORT_UNIT_STEP = 10;
const SHORT_UNIT_LIMIT = 1000;

/** `lengthM` in the user's units, with the number written in `language`. */
export function convertLength(lengthM: number, language?: string): { value: string; unit: string } {
  const { short, long } = usesMiles() ? IMPERIAL_UNITS : METRIC_UNITS;
  const shortValue = Math.round(lengthM / short.sizeM / SHORT_UNIT_STEP) * SHORT_UNIT_STEP;
  if (shortValue < SHORT_UNIT_LIMIT) return { value: String(shortValue), unit: short.unit };
  const value = (lengthM / long.sizeM).toLocaleString(language, { maximumFractionDigits: 1 });
  return { value, unit: long.unit };
}

/** The i18next format `length`, for one length in metres or a range of two. */
export function formatLengthVariable(variable: number | number[], language?: string): string {
  const lengths = [variable].flat().map((lengthM) => convertLength(lengthM, language));
  return `${lengths.map(({ value }) => value).join('–')}${NO_BREAK_SPACE}${lengths[0].unit}`;
}
