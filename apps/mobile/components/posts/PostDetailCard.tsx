import type { Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Synced } from '../../lib/offline/pending-changes';
import { radii, spacing } from '../../theme/tokens';
import { CircleTag } from '../circles/CircleTag';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { PhotoButton } from '../ui/PhotoButton';
import { StoredImage } from '../ui/StoredImage';
import { TagRow } from '../ui/TagRow';
import { PostByline } from './PostByline';

interface PostDetailCardProps {
  post: Synced<Post>;
}

export function PostDetailCard({ post }: PostDetailCardProps) {
  const { t } = useTranslation('posts');
  const { text, photoUrl, circleId, writeStatus } = post;

  return (
    <Card style={styles.card}>
      <PostByline post={post} />
      <LinkedText text={text} selectable />
      {photoUrl !== null && (
        <PhotoButton url={photoUrl} label={t('post.openPhoto')}>
          <StoredImage url={photoUrl} size="full" style={styles.photo} />
        </PhotoButton>
      )}
      {(circleId !== null || writeStatus) && (
        <TagRow>
          {circleId !== null && <CircleTag circleId={circleId} />}
          <WriteStatusLabel status={writeStatus} />
        </TagRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.md },
});
