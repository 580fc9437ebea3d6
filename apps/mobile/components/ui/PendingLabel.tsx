import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { useSessionStore } from '../../stores/session-store';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PendingLabelProps {
  allowFontScaling?: boolean;
}

export function PendingLabel({ allowFontScaling }: PendingLabelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useSessionStore((state) => state.isOnline);

  return (
    <View style={styles.row}>
      <Icon name="clock-outline" size={typography.caption.fontSize} color={colors.secondaryText} />
      <AppText variant="caption" allowFontScaling={allowFontScaling} style={styles.label}>
        {isOnline ? t('status.sending') : t('status.waitingForConnection')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
