import { commentCollection, type PostComment } from '@crosspaws/domain/posts/comment';
import { postCollection, type Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { buildCommentDeletion, buildPostDeletion } from '../../lib/posts/post-writes';
import { useAction } from '../core/use-action';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useSafetyMenuItems } from '../moderation/use-safety-menu-items';

const PATH_BY_KIND = { post: postCollection.path, comment: commentCollection.path };

interface AuthorActions {
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
}

/** Edit and Delete for the author; Report and Block for everyone else. */
function useContentMenuItems(
  kind: keyof typeof PATH_BY_KIND,
  { id, authorId }: Post | PostComment,
  { onEdit, onDelete }: AuthorActions,
) {
  const { t } = useTranslation(['posts', 'common']);
  const { uid } = useSession();
  const { runAction } = useAction();
  const safetyItems = useSafetyMenuItems({
    ownerId: authorId,
    collectionPath: PATH_BY_KIND[kind],
    documentId: id,
  });
  if (authorId !== uid) return safetyItems;

  const confirmation = {
    title: t(`${kind}.deleteTitle`),
    message: t(`${kind}.deleteMessage`),
    confirmLabel: t('common:actions.delete'),
  };
  return [
    { label: t(`${kind}.edit`), icon: 'pencil', onPress: onEdit },
    {
      label: t(`${kind}.delete`),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => runAction(onDelete, confirmation),
    },
  ] as const;
}

export function usePostMenuItems(post: Post) {
  const { outbox } = useSession();
  const navigation = useAppNavigation();

  function deletePost() {
    navigation.goBack();
    return outbox.submitWrite(buildPostDeletion(post.id));
  }

  return useContentMenuItems('post', post, {
    onEdit: () => navigation.navigate('PostEditor', { postId: post.id }),
    onDelete: deletePost,
  });
}

export function useCommentMenuItems(comment: PostComment, onEdit: () => void) {
  const { outbox } = useSession();
  return useContentMenuItems('comment', comment, {
    onEdit,
    onDelete: () => outbox.submitWrite(buildCommentDeletion(comment.id)),
  });
}
