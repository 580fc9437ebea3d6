import { getBlocksQuery } from '../../lib/moderation/block-queries';
import { useLiveList } from '../core/use-live-list';
import { useSession } from '../core/use-session';

/** The blocks that the user made, newest first. */
export function useOwnBlocks() {
  const { uid } = useSession();
  const blocks = useLiveList(getBlocksQuery(uid));
  const items = blocks.items
    .filter((block) => block.blockerId === uid)
    .sort((first, second) => second.createdAt - first.createdAt);
  return { ...blocks, items };
}

export function useHasBlocked(ownerId: string | null): boolean {
  return useOwnBlocks().items.some((block) => block.blockedId === ownerId);
}
