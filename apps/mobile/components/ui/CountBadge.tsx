import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { formatBadgeCount } from '../../lib/i18n/list-count';
import { radii, sizes, spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';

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
        {formatBadgeCount(count)}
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
