import { getDistanceM, movePoint, toPoint, type Point } from '@crosspaws/domain/geo/point';
import { LAST_SEEN_RADIUS_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../hooks/core/use-now';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { NumberedSighting } from '../../hooks/lost-dogs/use-sightings';
import { formatTimeAgo } from '../../lib/i18n/format';
import { NO_PADDING } from '../../services/map/map-geometry';
import { sizes } from '../../theme/tokens';
import { MapPin } from '../map/MapPin';
import { ThemedMap } from '../map/ThemedMap';
import { LastSeenArea } from './LastSeenArea';

const TRAIL_WIDTH = 3;
/** The camera's margin, as a fraction of the trail's extent. */
const MARGIN_RATIO = 0.3;
const MIN_MARGIN_M = 1.5 * LAST_SEEN_RADIUS_M;
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

interface SightingsMapProps {
  report: LostReport;
  /** Latest first. */
  sightings: NumberedSighting[];
  onSelect: (sightingId: string) => void;
}

/** Adds a margin for pins and captions. Map padding would move the attribution inwards too. */
function getFramePoints(trail: Point[]): Point[] {
  const extentM = Math.max(...trail.map((point) => getDistanceM(trail[0], point)));
  const marginM = Math.max(MIN_MARGIN_M, MARGIN_RATIO * extentM);
  return trail.flatMap((point) =>
    CARDINAL_BEARINGS_DEG.map((bearingDeg) => movePoint(point, marginM, bearingDeg)),
  );
}

export function SightingsMap({ report, sightings, onSelect }: SightingsMapProps) {
  const { t } = useTranslation('lost-dogs');
  const { map } = useServices();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const earliestFirst = [...sightings].reverse();
  const trail = [report, ...earliestFirst].map(toPoint);

  return (
    <ThemedMap
      accessibilityLabel={t('map.label', { name: report.dog.name })}
      camera={{ type: 'fit', points: getFramePoints(trail) }}
      padding={{ ...NO_PADDING, top: insets.top + sizes.touchTarget }}
    >
      <map.Line
        id="sighting-trail"
        points={sightings.length > 0 ? trail : []}
        color={report.status === 'missing' ? colors.danger : colors.secondaryText}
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
