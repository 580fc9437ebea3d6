import type { Point } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { MarkerButton } from '../map/MarkerButton';
import { Icon } from '../ui/Icon';

interface SavedPlacePinProps {
  point: Point;
  name: string;
  onPress: () => void;
}

export function SavedPlacePin({ point, name, onPress }: SavedPlacePinProps) {
  const { t } = useTranslation('saved-places');
  const { map } = useServices();
  const { colors, tones } = useTheme();
  const badgeColors = { backgroundColor: tones.amber.background, borderColor: colors.card };

  return (
    <map.Marker point={point}>
      <MarkerButton aria-label={t('walkTo', { name })} onPress={onPress} style={styles.target}>
        <View style={[styles.badge, badgeColors]}>
          <Icon name="star" size={sizes.iconSmall} color={tones.amber.foreground} />
        </View>
      </MarkerButton>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  target: { padding: spacing.sm },
  badge: {
    ...shadows.floating,
    padding: spacing.xs,
    borderWidth: sizes.ring,
    borderRadius: radii.pill,
  },
});
