import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import type { ThreadRow } from '../../lib/chat/thread';
import { formatDayAndTime, formatTimeOfDay } from '../../lib/i18n/format';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface TimeSeparatorProps {
  row: ThreadRow;
}

export function TimeSeparator({ row: { separator, shownAt } }: TimeSeparatorProps) {
  const now = useNow();

  return (
    <AppText variant="caption" isCentered style={styles.label}>
      {separator === 'day' ? formatDayAndTime(shownAt, now) : formatTimeOfDay(shownAt)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
