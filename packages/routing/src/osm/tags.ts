import { uniq } from 'es-toolkit';

const DENIED_ACCESS_VALUES = [
  'no',
  'private',
  'restricted',
  'military',
  'permit',
  'customers',
  'members',
  'residents',
  'agricultural',
  'forestry',
  'delivery',
  'emergency',
  'bus',
  'psv',
  'discouraged',
  'use_sidepath',
];
const GRANTED_ACCESS_VALUES = ['yes', 'designated', 'official', 'permissive', 'destination'];
/** Such as `name`, `alt_name`, `name_1` and `old_name:pt-BR`. */
const NAME_KEY_PATTERN =
  /^((alt|int|loc|nat|official|old|reg|short)_)?name(_\d+)?(:[a-z]{2,3}(-\w+)?)?$/;

export type OsmTags = Partial<Record<string, string>>;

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

/** Every name that a feature is known by, `name` first. */
export function listFeatureNames(tags: OsmTags): string[] {
  const otherNames = Object.entries(tags)
    .filter(([key]) => key !== 'name' && NAME_KEY_PATTERN.test(key))
    .flatMap(([, value = '']) => value.split(';'));
  return uniq([tags.name ?? '', ...otherNames].map((name) => name.trim())).filter(Boolean);
}

export function isGranted(accessValue: string | undefined): boolean {
  return isOneOf(accessValue, GRANTED_ACCESS_VALUES);
}

export function hasDogPermission({ dog }: OsmTags): boolean {
  return isGranted(dog) || isOneOf(dog, ['leashed', 'unleashed']);
}

/** Whether the access tags exclude a pedestrian with a dog. `foot` overrides `access`. */
export function isAccessDenied({ dog, foot, access, opening_hours: hours }: OsmTags): boolean {
  if (isOneOf(dog, DENIED_ACCESS_VALUES) || isOneOf(hours, ['closed', 'off'])) return true;
  const values = (foot ?? access)?.split(';');
  return values?.every((value) => DENIED_ACCESS_VALUES.includes(value.trim())) ?? false;
}

export function hasEntryFee(tags: OsmTags): boolean {
  const fee = tags['fee:foot'] ?? tags['toll:foot'] ?? tags.fee;
  return isTagSet(fee) && fee !== 'donation';
}
