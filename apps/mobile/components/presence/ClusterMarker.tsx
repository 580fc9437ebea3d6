import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { DogMarker } from '../../lib/map/marker-layout';
import type { MapViewport } from '../../services/map/map-service';
import { radii, shadows, sizes } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { MarkerButton } from '../map/MarkerButton';
import { MarkerBadge } from './MarkerBadge';

const ZOOM_STEP = 1.5;

interface ClusterMarkerProps {
  marker: DogMarker;
  zoom: number;
  onExpand: (viewport: MapViewport) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  marker,
  zoom,
  onExpand,
}: ClusterMarkerProps) {
  const { t } = useTranslation('presence');
  const { map } = useServices();
  const { colors } = useTheme();
  const { point, dogs, portraitSize } = marker;
  const hasWarning = dogs.some(hasWarningTemperament);
  const dogCount = dogs.length;

  return (
    <map.Marker point={point}>
      <MarkerButton
        aria-label={t(hasWarning ? 'map.clusterWithWarning' : 'map.cluster', { dogCount })}
        onPress={() => onExpand({ center: point, zoom: zoom + ZOOM_STEP })}
        style={styles.target}
      >
        <View style={styles.portrait}>
          <DogPortrait dog={dogs[0]} size={portraitSize} ringColor={colors.card} />
          <MarkerBadge hasWarning={hasWarning} dogCount={dogCount} />
        </View>
      </MarkerButton>
    </map.Marker>
  );
}, isEqual);

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  portrait: { ...shadows.floating, borderRadius: radii.pill },
});
