import type { PostComment } from '@crosspaws/domain/posts/comment';
import type { Post } from '@crosspaws/domain/posts/post';
import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { AppText } from '../../components/ui/AppText';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListHeader } from '../../components/ui/ListHeader';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { SegmentedPicker } from '../../components/ui/SegmentedPicker';
import { StateMessage } from '../../components/ui/StateMessage';
import { Touchable } from '../../components/ui/Touchable';
import { useCircle, useIsInAudience } from '../../hooks/circles/use-circles';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useLiveList } from '../../hooks/core/use-live-list';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { useDeleteMenuItem, type ContentKind } from '../../hooks/posts/use-post-menu-items';
import { formatTimeAgo } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { getOwnContentQuery } from '../../lib/posts/post-queries';
import { spacing } from '../../theme/tokens';

const KINDS: ContentKind[] = ['post', 'comment'];
const MAX_LINE_COUNT = 3;

interface OwnContentRowProps {
  kind: ContentKind;
  item: Synced<Post | PostComment>;
}

function OwnContentRow({ kind, item }: OwnContentRowProps) {
  const { t } = useTranslation('posts');
  const navigation = useAppNavigation();
  const now = useNow();
  const circle = useCircle(item.circleId).document;
  const canOpen = useIsInAudience(item.circleId);
  const deleteItem = useDeleteMenuItem(kind, item.id);
  const postId = 'postId' in item ? item.postId : item.id;
  const facts = compact([circle?.name, formatTimeAgo(item.createdAt, now)]);

  return (
    <View style={styles.row}>
      <Touchable
        disabled={!canOpen}
        onPress={() => navigation.navigate('Post', { postId })}
        style={styles.content}
      >
        <AppText numberOfLines={canOpen ? MAX_LINE_COUNT : undefined}>{item.text}</AppText>
        <AppText variant="caption">{facts.join(' · ')}</AppText>
        {circle && !canOpen && <AppText variant="caption">{t('own.formerMember')}</AppText>}
        <WriteStatusLabel status={item.writeStatus} />
      </Touchable>
      <OverflowMenu variant="plain" label={t(`own.${kind}.menu`)} items={[deleteItem]} />
    </View>
  );
}

export function OwnPostsScreen() {
  const { t } = useTranslation(['posts', 'account']);
  const [kind, setKind] = useState<ContentKind>('post');
  const list = useLiveList(getOwnContentQuery(kind, useSession().uid));

  return (
    <Screen title={t('account:screens.OwnPosts')}>
      <LiveFlatList
        isGrouped
        list={list}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={list.items.length}>
            <OwnContentRow kind={kind} item={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <ListHeader isGrouped>
            <SegmentedPicker
              label={t('editor.kind')}
              options={KINDS.map((value) => ({ value, label: t(`own.${value}.label`) }))}
              value={kind}
              onChange={setKind}
            />
          </ListHeader>
        }
        emptyState={
          <StateMessage
            icon="comment-text-outline"
            title={t(`own.${kind}.emptyTitle`)}
            message={t('own.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingStart: spacing.lg },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
});
