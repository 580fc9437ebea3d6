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
    <map.Marker point={point} isSelected>
      <View accessible role="img" aria-label={t('map.you')} style={styles.marker}>
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.accent }]} />
        <View
          style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.onMedia }]}
        />
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: { borderRadius: radii.pill, opacity: HALO_OPACITY },
  dot: {
    ...shadows.floating,
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    borderWidth: DOT_BORDER_WIDTH,
  },
});
