import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export interface PinBadgeProps {
  /** An icon, or a number for pins in a sequence. */
  symbol: IconName | number;
  color: string;
}

export function PinBadge({ symbol, color }: PinBadgeProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: color, borderColor: colors.card }]}>
      {typeof symbol === 'number' ? (
        <AppText variant="headline" color="onAccent" allowFontScaling={false}>
          {symbol}
        </AppText>
      ) : (
        <Icon name={symbol} color={colors.onAccent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    ...shadows.floating,
  },
});
