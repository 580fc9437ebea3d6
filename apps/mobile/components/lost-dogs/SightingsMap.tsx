import { movePoint, toPoint } from '@crosspaws/domain/geo/point';
import { LAST_SEEN_RADIUS_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../hooks/core/use-now';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { NumberedSighting } from '../../hooks/lost-dogs/use-sightings';
import { formatTimeAgo } from '../../lib/i18n/format';
import { sizes } from '../../theme/tokens';
import { MapPin } from '../map/MapPin';
import { ThemedMap } from '../map/ThemedMap';
import { LastSeenArea } from './LastSeenArea';

const TRAIL_WIDTH = 3;
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

interface SightingsMapProps {
  report: LostReport;
  /** Latest first. */
  sightings: NumberedSighting[];
  onSelect: (sightingId: string) => void;
}

export function SightingsMap({ report, sightings, onSelect }: SightingsMapProps) {
  const { t } = useTranslation('lost-dogs');
  const { map } = useServices();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const earliestFirst = [...sightings].reverse();
  const trail = [report, ...earliestFirst].map(toPoint);
  const areaExtremes = CARDINAL_BEARINGS_DEG.map((bearingDeg) =>
    movePoint(report, LAST_SEEN_RADIUS_M, bearingDeg),
  );

  return (
    <ThemedMap
      accessibilityLabel={t('map.label', { name: report.dog.name })}
      camera={{ type: 'fit', points: [...trail, ...areaExtremes] }}
      padding={{ top: insets.top + sizes.touchTarget, right: 0, bottom: 0, left: 0 }}
    >
      <map.Line
        id="sighting-trail"
        points={sightings.length > 0 ? trail : []}
        color={colors.danger}
        width={TRAIL_WIDTH}
        isDashed
      />
      <LastSeenArea report={report} caption={t('map.lastSeen')} />
      {earliestFirst.map((sighting) => (
        <MapPin
          key={sighting.id}
          point={sighting}
          symbol={sighting.number}
          color={tones.amber.foreground}
          label={t('sightings.numbered', { number: sighting.number })}
          caption={sighting === sightings[0] ? formatTimeAgo(sighting.seenAt, now) : undefined}
          onPress={() => onSelect(sighting.id)}
        />
      ))}
    </ThemedMap>
  );
}
