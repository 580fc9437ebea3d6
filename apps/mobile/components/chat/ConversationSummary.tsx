import type { Conversation } from '@crosspaws/domain/chat/conversation';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLastMessageText } from '../../hooks/chat/use-last-message-text';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { getActiveAt } from '../../lib/chat/conversation-time';
import { formatDay, formatTimeOfDay } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Touchable } from '../ui/Touchable';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface ConversationSummaryProps {
  conversation: Synced<Conversation>;
  title: string;
  caption?: string | null;
  avatar: ReactNode;
}

export function ConversationSummary({
  conversation,
  title,
  caption,
  avatar,
}: ConversationSummaryProps) {
  const { t } = useTranslation('chat');
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const lastMessageText = useLastMessageText(conversation);
  const { unreadCount } = conversation.readStates[uid];
  const activeAt = getActiveAt(conversation);

  return (
    <View style={styles.row}>
      {avatar}
      <Touchable
        onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
        style={styles.content}
      >
        <View style={!isTextLarge && styles.line}>
          <AppText variant="headline" numberOfLines={1} style={!isTextLarge && styles.fill}>
            {title}
          </AppText>
          <AppText variant="caption" color={unreadCount > 0 ? 'accent' : 'secondaryText'}>
            {isSameDay(activeAt, now) ? formatTimeOfDay(activeAt) : formatDay(activeAt, now)}
          </AppText>
        </View>
        {caption ? (
          <AppText variant="caption" isStrong>
            {caption}
          </AppText>
        ) : null}
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={unreadCount > 0 ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={styles.fill}
          >
            {lastMessageText}
          </AppText>
          <CountBadge
            count={unreadCount}
            color="accent"
            label={t('list.unreadCount', { count: unreadCount })}
          />
        </View>
        <WriteStatusLabel status={conversation.writeStatus} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg },
  content: { flex: 1, gap: spacing.xxs, padding: spacing.lg, paddingStart: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
