import type { Post } from '@crosspaws/domain/posts/post';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Synced } from '../../lib/offline/pending-changes';
import { radii, spacing } from '../../theme/tokens';
import { CircleTag } from '../circles/CircleTag';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { PhotoViewer } from '../ui/PhotoViewer';
import { StoredImage } from '../ui/StoredImage';
import { TagRow } from '../ui/TagRow';
import { Touchable } from '../ui/Touchable';
import { PostByline } from './PostByline';

interface PostDetailCardProps {
  post: Synced<Post>;
}

export function PostDetailCard({ post }: PostDetailCardProps) {
  const { t } = useTranslation('posts');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { text, photoUrl, circleId, writeStatus } = post;

  return (
    <Card style={styles.card}>
      <PostByline post={post} />
      <AppText selectable>{text}</AppText>
      {photoUrl !== null && (
        <Touchable aria-label={t('post.openPhoto')} onPress={() => setIsViewerOpen(true)}>
          <StoredImage url={photoUrl} style={styles.photo} />
        </Touchable>
      )}
      {(circleId !== null || writeStatus) && (
        <TagRow>
          {circleId !== null && <CircleTag circleId={circleId} />}
          <WriteStatusLabel status={writeStatus} />
        </TagRow>
      )}
      {photoUrl !== null && isViewerOpen && (
        <PhotoViewer urls={[photoUrl]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.md },
});
