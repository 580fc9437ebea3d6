import type { Gathering } from '@crosspaws/domain/gatherings/gathering';
import { toPoint } from '@crosspaws/domain/geo/point';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/core/use-theme';
import { formatPlaceName } from '../../lib/gatherings/gathering-place';
import { MapPin } from '../map/MapPin';
import { STREET_ZOOM, ThemedMap } from '../map/ThemedMap';
import type { IconName } from '../ui/Icon';

interface GatheringMapProps {
  gathering: Gathering;
  icon: IconName;
}

export function GatheringMap({ gathering, icon }: GatheringMapProps) {
  const { t } = useTranslation('events');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const point = toPoint(gathering);
  const placeName = formatPlaceName(gathering);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ThemedMap
        accessibilityLabel={t('place.mapLabel', { place: placeName })}
        camera={{ type: 'center', center: point, zoom: STREET_ZOOM }}
        padding={{ top: insets.top, right: 0, bottom: 0, left: 0 }}
        isInteractive={false}
      >
        <MapPin point={point} symbol={icon} color={colors.accent} label={placeName} />
      </ThemedMap>
    </View>
  );
}
