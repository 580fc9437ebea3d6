import type { OsmTags } from './read-extract';

const DENIED_ACCESS_VALUES = [
  'no',
  'private',
  'military',
  'permit',
  'agricultural',
  'forestry',
  'delivery',
  'emergency',
  'bus',
  'psv',
];

export type TagFilter = (tags: OsmTags) => boolean;

export function isOneOf(value: string | undefined, values: string[]): boolean {
  return value !== undefined && values.includes(value);
}

/** True for any value but `no`, as in `tunnel=building_passage`. */
export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function getFeatureName({ name }: OsmTags): string | null {
  return name?.trim() || null;
}

/** Whether the access tags exclude a pedestrian with a dog. `foot` overrides `access`. */
export function isAccessDenied({ dog, foot, access }: OsmTags): boolean {
  if (dog === 'no') return true;
  const values = (foot ?? access ?? 'yes').split(';');
  return values.every((value) => DENIED_ACCESS_VALUES.includes(value.trim()));
}
