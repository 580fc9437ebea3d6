import { blockCollection, type Block } from '@crosspaws/domain/moderation/block';
import type { ListQuery } from '../firebase/live-query';

export function getBlocksQuery(uid: string): ListQuery<Block> {
  return {
    collection: blockCollection,
    filters: [['memberIds', 'array-contains', uid]],
    limit: 1000,
    cacheKey: 'blocks',
  };
}
