import type { Message } from '@crosspaws/domain/chat/message';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Thread } from '../../hooks/chat/use-thread';
import { useSession } from '../../hooks/core/use-session';
import { buildThreadRows, type ThreadRow } from '../../lib/chat/thread';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EarlierMessages } from './EarlierMessages';
import { MessageMenu } from './MessageMenu';
import { MessagePhotoViewer } from './MessagePhotoViewer';
import { OwnMessage } from './OwnMessage';
import { ReceivedMessage } from './ReceivedMessage';
import { TimeSeparator } from './TimeSeparator';

/** In points. A new message scrolls into view only when the user is this close to the newest. */
const AUTOSCROLL_THRESHOLD = 80;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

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
});
