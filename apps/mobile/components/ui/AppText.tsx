import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { typography, type ColorName, type Tone } from '../../theme/tokens';

type TextVariant = keyof typeof typography;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];

/** Display sizes scale less than body text, as the system's own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  metric: 1.3,
  title: 1.7,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isStrong?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  tone,
  isStrong,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, tones } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'secondaryText' : 'text';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color ?? defaultColor] },
        isStrong && styles.strong,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
