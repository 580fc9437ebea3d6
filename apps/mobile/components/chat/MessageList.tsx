import type { Message } from '@crosspaws/domain/chat/message';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Thread } from '../../hooks/chat/use-thread';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { buildThreadRows, type ThreadRow } from '../../lib/chat/thread';
import { formatDayAndTime, formatTimeOfDay } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { LoadStateView } from '../offline/LoadStateView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { MessageMenu } from './MessageMenu';
import { MessagePhotoViewer } from './MessagePhotoViewer';
import { OwnMessage } from './OwnMessage';
import { ReceivedMessage } from './ReceivedMessage';

/** In points. A new message scrolls into view only when the user is this close to the newest. */
const AUTOSCROLL_THRESHOLD = 80;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

interface EarlierMessagesProps {
  thread: Thread;
}

/** The state of the messages that precede the first one shown. */
function EarlierMessages({ thread }: EarlierMessagesProps) {
  const { t } = useTranslation('chat');

  if (thread.loadState.status === 'error') return <LoadStateView state={thread.loadState} />;
  if (thread.loadState.status === 'offline') {
    return (
      <AppText variant="caption" isCentered>
        {t('thread.earlierOffline')}
      </AppText>
    );
  }
  if (!thread.hasEarlier && !thread.isLoadingEarlier) return null;
  return (
    <Button
      variant="plain"
      size="small"
      label={t('thread.earlier')}
      isLoading={thread.isLoadingEarlier}
      onPress={thread.loadEarlier}
    />
  );
}

interface TimeSeparatorProps {
  row: ThreadRow;
}

function TimeSeparator({ row: { separator, shownAt } }: TimeSeparatorProps) {
  const now = useNow();

  return (
    <AppText variant="caption" isCentered style={styles.timeSeparator}>
      {separator === 'day' ? formatDayAndTime(shownAt, now) : formatTimeOfDay(shownAt)}
    </AppText>
  );
}

interface MessageListProps {
  thread: Thread;
  isGroupChat: boolean;
  isScrolledUp: boolean;
  onScrolledUpChange: (isScrolledUp: boolean) => void;
}

/** Inverted, so that it opens at the newest message and stays there when the keyboard resizes it. */
export function MessageList({
  thread,
  isGroupChat,
  isScrolledUp,
  onScrolledUpChange,
}: MessageListProps) {
  const { t } = useTranslation('chat');
  const { uid } = useSession();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [photoMessage, setPhotoMessage] = useState<Message | null>(null);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);

  const unreadCount = thread.conversation?.readStates[uid].unreadCount ?? 0;
  const lastMessage = thread.messages.at(-1);
  const pendingMessageId = lastMessage?.writeStatus === 'pending' ? lastMessage.id : null;
  useEffect(() => {
    if (pendingMessageId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingMessageId]);

  function renderRow({ item: row, index }: ListRenderItemInfo<ThreadRow>) {
    const sharedProps = {
      isGroupChat,
      onOpenPhoto: () => setPhotoMessage(row.message),
      onOpenMenu: () => setMenuMessage(row.message),
    };
    return (
      <View style={row.isGroupStart ? styles.groupStart : styles.groupContinuation}>
        {row.separator && <TimeSeparator row={row} />}
        {row.message.senderId === uid ? (
          <OwnMessage {...sharedProps} message={row.message} isLast={index === 0} />
        ) : (
          <ReceivedMessage {...sharedProps} row={row} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        aria-label={t('thread.history')}
        inverted
        data={buildThreadRows(thread.messages).reverse()}
        keyExtractor={(row) => row.message.id}
        renderItem={renderRow}
        ListFooterComponent={<EarlierMessages thread={thread} />}
        onEndReached={thread.loadEarlier}
        onEndReachedThreshold={0.2}
        onScroll={({ nativeEvent }) =>
          onScrolledUpChange(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && unreadCount > 0 && (
        <View style={styles.unreadButton}>
          <Button
            size="small"
            icon="arrow-down"
            label={t('thread.newMessages', { count: unreadCount })}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
      {photoMessage && (
        <MessagePhotoViewer message={photoMessage} onClose={() => setPhotoMessage(null)} />
      )}
      {menuMessage && <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  unreadButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  // The list is inverted, so `flex-end` puts a short thread at the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  groupStart: { paddingTop: spacing.sm },
  groupContinuation: { paddingTop: spacing.xs },
  timeSeparator: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
