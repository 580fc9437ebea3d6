import type { Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useTheme } from '../../hooks/core/use-theme';
import type { Synced } from '../../lib/offline/pending-changes';
import { radii, sizes, spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';
import { PostByline } from './PostByline';

const MAX_LINE_COUNT = 6;

interface PostCardProps {
  post: Synced<Post>;
}

export function PostCard({ post }: PostCardProps) {
  const { t } = useTranslation('posts');
  const { colors } = useTheme();
  const navigation = useAppNavigation();

  return (
    <Card style={styles.card}>
      <PostByline post={post} />
      <Touchable
        onPress={() => navigation.navigate('Post', { postId: post.id })}
        style={styles.content}
      >
        <LinkedText text={post.text} numberOfLines={MAX_LINE_COUNT} />
        {post.photoUrl ? (
          <StoredImage url={post.photoUrl} size="medium" style={styles.photo} />
        ) : null}
        <View style={styles.footer}>
          <Icon name="comment-outline" size={sizes.iconSmall} color={colors.secondaryText} />
          <AppText variant="secondary" style={styles.commentCount}>
            {t('comment.count', { count: post.commentCount })}
          </AppText>
          <WriteStatusLabel status={post.writeStatus} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  content: { gap: spacing.sm },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  commentCount: { flexGrow: 1 },
});
