import { CATEGORY_BY_TYPE } from '@crosspaws/domain/notifications/content';
import type { NotificationRecord } from '@crosspaws/domain/notifications/notification';
import { formatNotification } from '@crosspaws/domain/notifications/notification-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { useOpenNotification } from '../../hooks/notifications/use-open-notification';
import { formatCalendarDate, formatDayAndTime, formatTimeAgo } from '../../lib/i18n/format';
import { getCurrentLanguage } from '../../lib/i18n/i18n';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { CategoryTile } from './CategoryTile';

const UNREAD_DOT_SIZE = 10;
const MAX_BODY_LINE_COUNT = 3;

interface NotificationRowProps {
  notification: NotificationRecord;
  now: number;
}

export function NotificationRow({ notification, now }: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { colors } = useTheme();
  const openNotification = useOpenNotification();
  const { type, isRead, createdAt } = notification;
  const { title, body } = formatNotification(notification, getCurrentLanguage(), {
    formatDateTime: (instant) => formatDayAndTime(instant, now),
    formatCalendarDate: (calendarDate) => formatCalendarDate(calendarDate, now),
  });
  const timeAgo = formatTimeAgo(createdAt, now);
  const summary = [title, body, timeAgo].join(', ');

  return (
    <Touchable
      aria-label={isRead ? summary : t('inbox.unreadRow', { summary })}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <CategoryTile category={CATEGORY_BY_TYPE[type]} />
      <View style={styles.text}>
        <AppText variant="secondary" color="text" isStrong={!isRead}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isRead ? 'secondaryText' : 'text'}
          numberOfLines={MAX_BODY_LINE_COUNT}
        >
          {body}
        </AppText>
        <AppText variant="caption">{timeAgo}</AppText>
      </View>
      {!isRead && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  dot: { width: UNREAD_DOT_SIZE, height: UNREAD_DOT_SIZE, borderRadius: radii.pill },
});
