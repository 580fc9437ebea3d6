import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing, type ColorName, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
  color?: ColorName;
  /** Replaces `color`. */
  tone?: Tone;
}

export function Chip({ label, icon, onPress, color = 'accent', tone }: ChipProps) {
  const { colors, tones } = useTheme();
  const foreground = tone ? tones[tone].foreground : colors[color];

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.card }]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={foreground} />}
      <AppText variant="secondary" isStrong style={[styles.label, { color: foreground }]}>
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
