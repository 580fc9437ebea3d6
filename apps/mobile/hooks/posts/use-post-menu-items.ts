import { commentCollection, type PostComment } from '@crosspaws/domain/posts/comment';
import { postCollection, type Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { buildCommentDeletion, buildPostDeletion } from '../../lib/posts/post-writes';
import { useIsCircleAdmin } from '../circles/use-circles';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

const CONTENT_KINDS = {
  post: { path: postCollection.path, buildDeletion: buildPostDeletion },
  comment: { path: commentCollection.path, buildDeletion: buildCommentDeletion },
};

export type ContentKind = keyof typeof CONTENT_KINDS;

interface MenuOptions {
  canModerate: boolean;
  onEdit: () => void;
  onDelete?: () => void;
}

export function useDeleteMenuItem(kind: ContentKind, id: string, onDelete?: () => void) {
  const { t } = useTranslation(['posts', 'common']);
  const { outbox } = useSession();
  const { runAction } = useAction();

  function deleteContent() {
    onDelete?.();
    return outbox.submitWrite(CONTENT_KINDS[kind].buildDeletion(id));
  }

  const confirmation = {
    title: t(`${kind}.deleteTitle`),
    message: t(`${kind}.deleteMessage`),
    confirmLabel: t('common:actions.delete'),
  };
  return {
    label: t(`${kind}.delete`),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => runAction(deleteContent, confirmation),
  } as const;
}

/** Edit and Delete for the author. Report and Block for others, with Delete for a moderator. */
function useContentMenuItems(
  kind: ContentKind,
  { id, authorId }: Post | PostComment,
  { canModerate, onEdit, onDelete }: MenuOptions,
) {
  const { t } = useTranslation('posts');
  const { uid } = useSession();
  const deleteItem = useDeleteMenuItem(kind, id, onDelete);
  const safetyItems = useSafetyMenuItems({
    ownerId: authorId,
    collectionPath: CONTENT_KINDS[kind].path,
    documentId: id,
  });
  if (authorId !== uid) return canModerate ? [...safetyItems, deleteItem] : safetyItems;
  return [{ label: t(`${kind}.edit`), icon: 'pencil', onPress: onEdit }, deleteItem] as const;
}

export function usePostMenuItems(post: Post) {
  const navigation = useAppNavigation();
  return useContentMenuItems('post', post, {
    canModerate: useIsCircleAdmin(post.circleId),
    onEdit: () => navigation.navigate('PostEditor', { postId: post.id }),
    onDelete: () => navigation.goBack(),
  });
}

export function useCommentMenuItems(
  comment: PostComment,
  canModerate: boolean,
  onEdit: () => void,
) {
  return useContentMenuItems('comment', comment, { canModerate, onEdit });
}
