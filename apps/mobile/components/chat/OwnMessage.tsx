import type { Message } from '@crosspaws/domain/chat/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { PendingLabel } from '../offline/PendingLabel';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

interface OwnMessageProps {
  message: Synced<Message>;
  isGroupChat: boolean;
  /** Only the thread's last message shows its read state. */
  isLast: boolean;
  onOpenPhoto: () => void;
  onOpenMenu: () => void;
}

export function OwnMessage({ message, isGroupChat, isLast, ...bubbleProps }: OwnMessageProps) {
  const { t } = useTranslation('chat');

  function formatReadState(): string {
    const readerCount = message.readBy.length;
    if (readerCount === 0) return t('message.sent');
    return isGroupChat ? t('message.readBy', { readerCount }) : t('message.read');
  }

  return (
    <View style={styles.message}>
      <MessageBubble {...bubbleProps} message={message} />
      {message.writeStatus === 'pending' && <PendingLabel />}
      {message.writeStatus === 'failed' && <FailedMessageActions messageId={message.id} />}
      {!message.writeStatus && isLast && <AppText variant="caption">{formatReadState()}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'flex-end', alignItems: 'flex-end', gap: spacing.xs, maxWidth: '82%' },
});
