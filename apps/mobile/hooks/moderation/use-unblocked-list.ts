import type { LiveList } from '../core/use-live-list';
import { useBlockedUids } from './use-blocked-uids';

/** `list` without the items whose `uidField` names a blocked owner. */
export function useUnblockedList<Field extends string, Item extends Record<Field, string | null>>(
  list: LiveList<Item>,
  uidField: Field,
): LiveList<Item> {
  const blockedUids: ReadonlySet<string | null> = useBlockedUids();
  return { ...list, items: list.items.filter((item) => !blockedUids.has(item[uidField])) };
}
