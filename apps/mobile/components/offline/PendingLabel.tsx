import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWaitingForConnection } from '../../hooks/core/use-outbox-status';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing, typography } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface PendingLabelProps {
  allowFontScaling?: boolean;
}

export function PendingLabel({ allowFontScaling }: PendingLabelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWaiting = useIsWaitingForConnection();

  return (
    <View style={styles.row}>
      <Icon name="clock-outline" size={typography.caption.fontSize} color={colors.secondaryText} />
      <AppText variant="caption" allowFontScaling={allowFontScaling} style={styles.label}>
        {isWaiting ? t('status.waitingForConnection') : t('status.sending')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
