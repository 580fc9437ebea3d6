import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useIsWaitingForConnection } from '../../hooks/core/use-outbox-status';
import { useSession } from '../../hooks/core/use-session';
import { useTheme } from '../../hooks/core/use-theme';
import { isFailed, listUserEntries } from '../../lib/offline/outbox-entry';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Counts failed writes, or else waiting ones, including those that no row can mark. */
export function UnsentWritesNotice() {
  const { t } = useTranslation('offline');
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const state = useStore(useSession().outbox.store);
  const isWaiting = useIsWaitingForConnection();
  const entries = listUserEntries(state.entries);
  const failedCount = entries.filter(isFailed).length + state.unreadableCount;
  const hasFailures = failedCount > 0;
  if (!hasFailures && (!isWaiting || entries.length === 0)) return null;

  const tone = hasFailures ? 'red' : 'amber';
  const { background, foreground } = tones[tone];
  const title = hasFailures
    ? t('outbox.failedCount', { count: failedCount })
    : t('outbox.waitingCount', { count: entries.length });
  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.row, { backgroundColor: background }]}
    >
      <Icon
        name={hasFailures ? 'alert-circle' : 'clock-outline'}
        size={sizes.iconSmall}
        color={foreground}
      />
      <AppText role="alert" variant="secondary" tone={tone} isStrong style={styles.title}>
        {title}
      </AppText>
      <Icon name="chevron-right" size={sizes.iconSmall} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  title: { flex: 1 },
});
