import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing, typography } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface MarkerBadgeProps {
  hasWarning: boolean;
  dogCount?: number;
}

/** Overlaps the top right corner of its parent. */
export function MarkerBadge({ hasWarning, dogCount }: MarkerBadgeProps) {
  const { colors, tones } = useTheme();
  const { background, foreground } = hasWarning
    ? tones.amber
    : { background: colors.card, foreground: colors.text };

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: background }]}>
      {hasWarning && <Icon name="alert" size={typography.label.fontSize} color={foreground} />}
      {dogCount !== undefined && (
        <AppText variant="label" allowFontScaling={false} style={{ color: foreground }}>
          {dogCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...shadows.floating,
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: sizes.badge,
    height: sizes.badge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
