import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { DogGroup } from '../../lib/map/marker-layout';
import type { MapViewport } from '../../services/map/map-service';
import { spacing, typography } from '../../theme/tokens';
import { MarkerCaption } from '../map/MarkerCaption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PortraitStack } from './PortraitStack';

const ZOOM_STEP = 1.5;

interface ClusterMarkerProps {
  group: DogGroup;
  zoom: number;
  onExpand: (viewport: MapViewport) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  group,
  zoom,
  onExpand,
}: ClusterMarkerProps) {
  const { t } = useTranslation('presence');
  const { map } = useServices();
  const { tones } = useTheme();
  const hasWarning = group.dogs.some(hasWarningTemperament);
  const dogs = t('map.cluster', { count: group.dogs.length });

  return (
    <map.Marker point={group.point}>
      <Touchable
        aria-label={t(hasWarning ? 'map.zoomInWithWarning' : 'map.zoomIn', { dogs })}
        onPress={() => onExpand({ center: group.point, zoom: zoom + ZOOM_STEP })}
        style={styles.marker}
      >
        <PortraitStack dogs={group.dogs} />
        <View style={styles.caption}>
          <MarkerCaption>
            {hasWarning && (
              <Icon
                name="alert"
                size={typography.caption.fontSize}
                color={tones.amber.foreground}
              />
            )}
            {hasWarning ? ` ${dogs}` : dogs}
          </MarkerCaption>
        </View>
      </Touchable>
    </map.Marker>
  );
}, isEqual);

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  caption: { marginTop: -spacing.xs },
});
