import type { Message } from '@crosspaws/domain/chat/message';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Thread } from '../../hooks/chat/use-thread';
import { useSession } from '../../hooks/core/use-session';
import { buildThreadRows, type ThreadRow } from '../../lib/chat/thread';
import { spacing } from '../../theme/tokens';
import { EarlierMessages } from './EarlierMessages';
import { MessageMenu } from './MessageMenu';
import { MessagePhotoViewer } from './MessagePhotoViewer';
import { OwnMessage } from './OwnMessage';
import { ReceivedMessage } from './ReceivedMessage';
import { TimeSeparator } from './TimeSeparator';

/** A new message scrolls into view only when the user is within 80 points of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  thread: Thread;
  isGroupChat: boolean;
}

/** Inverted, so that it opens at the newest message and stays there when the keyboard resizes it. */
export function MessageList({ thread, isGroupChat }: MessageListProps) {
  const { t } = useTranslation('chat');
  const { uid } = useSession();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [photoMessage, setPhotoMessage] = useState<Message | null>(null);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);

  const lastMessage = thread.messages.at(-1);
  const pendingMessageId = lastMessage?.writeStatus === 'pending' ? lastMessage.id : null;
  useEffect(() => {
    if (pendingMessageId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingMessageId]);

  function renderRow({ item: row, index }: ListRenderItemInfo<ThreadRow>) {
    const sharedProps = { isGroupChat, onOpenPhoto: () => setPhotoMessage(row.message) };
    return (
      <View style={row.isGroupStart ? styles.groupStart : styles.groupContinuation}>
        {row.separator && <TimeSeparator row={row} />}
        {row.message.senderId === uid ? (
          <OwnMessage {...sharedProps} message={row.message} isLast={index === 0} />
        ) : (
          <ReceivedMessage
            {...sharedProps}
            row={row}
            onOpenMenu={() => setMenuMessage(row.message)}
          />
        )}
      </View>
    );
  }

  return (
    <>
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
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {photoMessage && (
        <MessagePhotoViewer message={photoMessage} onClose={() => setPhotoMessage(null)} />
      )}
      {menuMessage && <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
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
