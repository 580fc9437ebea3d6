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

/** Holds only once the server has it, which an absent `writeStatus` shows. */
export function useOwnBlock(ownerId: string | null) {
  return useOwnBlocks().items.find((block) => block.blockedId === ownerId);
}
