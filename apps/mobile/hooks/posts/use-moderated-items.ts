import type { Collection } from '@crosspaws/domain/core/collection';
import type { PostComment } from '@crosspaws/domain/posts/comment';
import type { Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { findReport, isHidden } from '../../lib/moderation/hidden-content';
import type { Synced } from '../../lib/offline/pending-changes';
import { useHiddenContentStore } from '../../stores/hidden-content-store';
import { useOwnBlocks } from '../moderation/use-own-blocks';

/**
 * Omits the hidden `items`, unless the user `canModerate`: a block must not prevent a removal. A
 * moderator gets a placeholder for what they reported, and for an author whom they blocked.
 */
export function useModeratedItems<T extends Post | PostComment>(
  { path }: Collection<T>,
  items: Synced<T>[],
  canModerate: boolean,
): Synced<T>[] {
  const { t } = useTranslation('posts');
  const hiddenContent = useHiddenContentStore();
  const ownBlocks = useOwnBlocks().items;
  if (!canModerate) return items.filter((item) => !isHidden(hiddenContent, path, item));

  return items.map((item) => {
    const isReplaced =
      findReport(hiddenContent, path, item.id) !== undefined ||
      ownBlocks.some(({ blockedId }) => blockedId === item.authorId);
    return isReplaced ? { ...item, text: t('hiddenText'), photoUrl: null } : item;
  });
}
