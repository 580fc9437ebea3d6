import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Tints the selected chip in place of the accent colour. */
  tone?: Tone;
  role?: 'radio' | 'checkbox';
}

function useChipColors(isSelected: boolean, tone: Tone | undefined) {
  const { colors, tones } = useTheme();
  if (!isSelected) {
    return { background: colors.card, foreground: colors.text, border: colors.separator };
  }
  if (tone) return { ...tones[tone], border: tones[tone].foreground };
  return { background: colors.accent, foreground: colors.onAccent, border: colors.accent };
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  icon,
  tone,
  role = 'radio',
}: ChoiceChipProps) {
  const { background, foreground, border } = useChipColors(isSelected, tone);
  const shownIcon = role === 'checkbox' && isSelected ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: background, borderColor: border }]}>
        {shownIcon && <Icon name={shownIcon} size={sizes.iconSmall} color={foreground} />}
        <AppText variant="secondary" isStrong style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.buttonSmall,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
