import type { Point } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import { radii, shadows, sizes } from '../../theme/tokens';

const HALO_OPACITY = 0.2;
const DOT_BORDER_WIDTH = 3;

interface UserMarkerProps {
  point: Point;
}

export function UserMarker({ point }: UserMarkerProps) {
  const { t } = useTranslation('presence');
  const { map } = useServices();
  const { colors } = useTheme();

  return (
    <map.Marker point={point} isOnTop>
      <View accessible role="img" aria-label={t('map.you')} style={styles.marker}>
        <View style={[styles.halo, { backgroundColor: colors.accent }]} />
        <View
          style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.onMedia }]}
        />
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // Outside the marker's bounds, within which Mapbox blocks taps on the dogs underneath.
  halo: {
    position: 'absolute',
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
    opacity: HALO_OPACITY,
  },
  dot: {
    ...shadows.floating,
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    borderWidth: DOT_BORDER_WIDTH,
  },
});
