const MAX_BADGE_COUNT = 99;

export interface CountedList {
  items: readonly unknown[];
  /** True when a limit cut the list, which makes its length a minimum. */
  hasMore: boolean;
}

/** For example "12", or "40+" for a list that is cut. */
export function formatListCount({ items, hasMore }: CountedList): string {
  return hasMore ? `${items.length}+` : String(items.length);
}

/** The translation options that make any `{{count}}` show `formatListCount(list)`. */
export function getCountOptions(list: CountedList) {
  const { length } = list.items;
  // `count` selects the plural form, and "1+" takes the plural.
  return {
    count: list.hasMore && length === 1 ? 2 : length,
    replace: { count: formatListCount(list) },
  };
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
