import type { PostComment } from '@crosspaws/domain/posts/comment';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { useCommentMenuItems } from '../../hooks/posts/use-post-menu-items';
import { formatTimeAgo } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { sizes, spacing } from '../../theme/tokens';
import { OwnerAvatar } from '../friends/OwnerAvatar';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { LinkedText } from '../ui/LinkedText';
import { OverflowMenu } from '../ui/OverflowMenu';

interface CommentRowProps {
  comment: Synced<PostComment>;
  canModerate: boolean;
  onEdit: () => void;
}

export function CommentRow({ comment, canModerate, onEdit }: CommentRowProps) {
  const { t } = useTranslation('posts');
  const now = useNow();
  const { name } = useOwnerIdentity(comment.authorId);
  const menuItems = useCommentMenuItems(comment, canModerate, onEdit);
  const facts = compact([formatTimeAgo(comment.createdAt, now), comment.isEdited && t('edited')]);

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <OwnerAvatar ownerId={comment.authorId} size={sizes.tile} />
        <View style={styles.body}>
          <View style={styles.byline}>
            <AppText variant="secondary" color="text" isStrong>
              {name}
            </AppText>
            <AppText variant="caption">{facts.join(' · ')}</AppText>
            <WriteStatusLabel status={comment.writeStatus} />
          </View>
          <LinkedText text={comment.text} selectable />
        </View>
      </View>
      <OverflowMenu variant="plain" label={t('comment.menu', { name })} items={menuItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
