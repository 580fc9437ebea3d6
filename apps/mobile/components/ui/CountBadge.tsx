import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, sizes, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;
/** A larger badge would cover the icon that it marks. */
const MAX_FONT_SCALE = 1.3;

interface CountBadgeProps {
  count: number;
  /** Replaces the bare number for screen readers, as in "2 unread". */
  label?: string;
  color?: ColorName;
}

export function CountBadge({ count, label, color = 'danger' }: CountBadgeProps) {
  const { colors } = useTheme();
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }]}>
      <AppText
        aria-label={label}
        variant="caption"
        color="onAccent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isStrong
        isCentered
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
