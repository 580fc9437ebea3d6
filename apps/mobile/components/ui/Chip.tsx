import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
  color?: ColorName;
}

export function Chip({ label, icon, onPress, color = 'accent' }: ChipProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.card }]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={colors[color]} />}
      <AppText variant="secondary" color={color} isStrong style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...shadows.floating,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
