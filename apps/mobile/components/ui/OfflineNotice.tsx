import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { useSessionStore } from '../../stores/session-store';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineNotice() {
  const { t } = useTranslation();
  const { background, foreground } = useTheme().tones.amber;
  const isOnline = useSessionStore((state) => state.isOnline);
  if (isOnline) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.pill, { backgroundColor: background }]}
    >
      <Icon name="cloud-off-outline" size={sizes.iconSmall} color={foreground} />
      <AppText variant="caption" tone="amber">
        {t('status.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
