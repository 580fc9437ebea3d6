import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { StoredImage } from '../ui/StoredImage';

export interface PinBadgeProps {
  /** An icon, or a number for pins in a sequence. */
  symbol: IconName | number;
  color: string;
  /** Replaces `symbol` on a larger badge, whose ring has `color`. */
  photoUrl?: string | null;
}

export function PinBadge({ symbol, color, photoUrl }: PinBadgeProps) {
  const { colors } = useTheme();
  const symbolContent =
    typeof symbol === 'number' ? (
      <AppText variant="headline" color="onAccent" allowFontScaling={false}>
        {symbol}
      </AppText>
    ) : (
      <Icon name={symbol} color={colors.onAccent} />
    );
  const photoFallback = (
    <View style={[styles.photoFallback, { backgroundColor: color }]}>{symbolContent}</View>
  );

  return (
    <View
      style={[
        styles.badge,
        photoUrl ? styles.photoBadge : null,
        { backgroundColor: color, borderColor: colors.card },
      ]}
    >
      {photoUrl ? (
        <StoredImage url={photoUrl} size="small" style={styles.photo} fallback={photoFallback} />
      ) : (
        symbolContent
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
  photoBadge: {
    width: sizes.avatarLarge,
    height: sizes.avatarLarge,
    padding: spacing.xs,
    borderWidth: sizes.ring,
  },
  photo: { flex: 1, alignSelf: 'stretch', borderRadius: radii.pill },
  photoFallback: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
