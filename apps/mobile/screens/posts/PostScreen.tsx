import { MAX_COMMENT_LENGTH } from '@crosspaws/domain/posts/comment';
import type { Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { CommentRow } from '../../components/posts/CommentRow';
import { PostDetailCard } from '../../components/posts/PostDetailCard';
import { Composer } from '../../components/ui/Composer';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListHeader } from '../../components/ui/ListHeader';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StateMessage } from '../../components/ui/StateMessage';
import { useCommentComposer } from '../../hooks/posts/use-comment-composer';
import { usePostMenuItems } from '../../hooks/posts/use-post-menu-items';
import { useComments, usePost } from '../../hooks/posts/use-posts';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

interface PostViewProps {
  post: Synced<Post>;
}

function PostView({ post }: PostViewProps) {
  const { t } = useTranslation(['posts', 'common']);
  const comments = useComments(post);
  const menuItems = usePostMenuItems(post);
  const composer = useCommentComposer(post);

  const footer = (
    <>
      {composer.isEditing && (
        <SectionLabel
          title={t('comment.edit')}
          action={{ label: t('common:actions.cancel'), onPress: composer.stopEditing }}
        />
      )}
      <Composer
        value={composer.draft}
        onChangeText={composer.setDraft}
        onSend={composer.sendDraft}
        placeholder={t('comment.placeholder')}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </>
  );

  return (
    <Screen
      title={t('post.title')}
      headerAction={<OverflowMenu items={menuItems} />}
      footer={footer}
    >
      <LiveFlatList
        isGrouped
        list={comments}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={comments.items.length}>
            <CommentRow
              comment={item}
              canModerate={comments.canModerate}
              onEdit={() => composer.startEditing(item)}
            />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <ListHeader isGrouped>
            <PostDetailCard post={post} />
            {comments.items.length > 0 && <SectionLabel title={t('comment.latest')} />}
          </ListHeader>
        }
        emptyState={
          <StateMessage
            icon="comment-outline"
            title={t('comment.emptyTitle')}
            message={t('comment.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { t } = useTranslation('posts');
  const livePost = usePost(route.params.postId);
  const post = livePost.document;

  if (!post) return <LoadStateScreen title={t('post.title')} state={livePost} />;
  return <PostView key={post.id} post={post} />;
}
