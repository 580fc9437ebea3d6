import { uniq } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { listData } from '../core/firestore';
import { queryBlocks } from '../moderation/block-queries';

export interface BlockedGuestWarning {
  /** The guest who joined or was blocked. A blocker is warned once per such guest and gathering. */
  guestId: string;
  blockerIds: string[];
}

/** Who must be warned when the caller joins: the blocker of each of their blocks within `memberIds`. */
export async function fetchBlockerIds(
  { db, uid }: CallerContext,
  memberIds: string[],
): Promise<string[]> {
  const blocks = listData(await queryBlocks(db, uid).get());
  const memberBlocks = blocks.filter((block) =>
    block.memberIds.every((id) => memberIds.includes(id)),
  );
  return uniq(memberBlocks.map(({ blockerId }) => blockerId));
}
