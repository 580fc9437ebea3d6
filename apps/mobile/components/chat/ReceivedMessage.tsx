import { StyleSheet, View } from 'react-native';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import type { ThreadRow } from '../../lib/chat/thread';
import { sizes, spacing } from '../../theme/tokens';
import { OwnerAvatar } from '../friends/OwnerAvatar';
import { AppText } from '../ui/AppText';
import { MessageBubble } from './MessageBubble';

interface ReceivedMessageProps {
  row: ThreadRow;
  isGroupChat: boolean;
  onOpenPhoto: () => void;
  onOpenMenu: () => void;
}

export function ReceivedMessage({
  row: { message, isGroupStart },
  isGroupChat,
  ...bubbleProps
}: ReceivedMessageProps) {
  const { name } = useOwnerIdentity(message.senderId);
  const isSenderShown = isGroupChat && isGroupStart;

  return (
    <View style={styles.message}>
      {isGroupChat && (
        <View style={styles.avatar}>
          {isSenderShown && <OwnerAvatar ownerId={message.senderId} size={sizes.tile} />}
        </View>
      )}
      <View style={styles.content}>
        {isSenderShown && (
          <AppText variant="caption" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        )}
        <MessageBubble {...bubbleProps} message={message} senderName={name} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.sm, maxWidth: '86%' },
  avatar: { width: sizes.tile },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  name: { paddingHorizontal: spacing.xs },
});
