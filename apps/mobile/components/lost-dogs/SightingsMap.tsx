import { getDistanceM, movePoint, toPoint, type Point } from '@crosspaws/domain/geo/point';
import { LAST_SEEN_RADIUS_M } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { NumberedSighting } from '../../hooks/lost-dogs/use-sightings';
import { formatTimeAgo } from '../../lib/i18n/format';
import { listTrailPoints, placeTrailPins } from '../../lib/lost-dogs/search-trail';
import type { MapViewport } from '../../services/map/map-service';
import { radii, spacing } from '../../theme/tokens';
import { MapPin } from '../map/MapPin';
import { STREET_ZOOM, ThemedMap } from '../map/ThemedMap';
import { LastSeenArea } from './LastSeenArea';
import { PublishedArea } from './PublishedArea';

const ASPECT_RATIO = 3 / 2;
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
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const now = useNow();
  const [viewport, setViewport] = useState<MapViewport>({
    center: toPoint(report),
    zoom: STREET_ZOOM,
  });
  const trail = listTrailPoints(report, sightings);
  const pins = sightings.map((sighting, index) => ({
    sighting,
    point: toPoint(sighting),
    caption: index === 0 ? formatTimeAgo(sighting.seenAt, now) : undefined,
  }));
  const lastSeenPin = { point: toPoint(report), caption: t('map.lastSeen') };
  const width = windowWidth - 2 * spacing.lg;
  const viewportSize = { width, height: width / ASPECT_RATIO };
  const placements = placeTrailPins(lastSeenPin, pins, { viewport, viewportSize, fontScale });

  return (
    <View style={styles.frame}>
      <ThemedMap
        accessibilityLabel={t('map.label', { name: report.dog.name })}
        camera={{ type: 'fit', points: getFramePoints(trail) }}
        onViewportChange={setViewport}
      >
        <map.Line
          id="sighting-trail"
          points={sightings.length > 0 ? trail : []}
          color={report.status === 'missing' ? colors.danger : colors.secondaryText}
          width={TRAIL_WIDTH}
          isDashed
        />
        {sightings
          .filter(({ isArea }) => isArea)
          .map((sighting) => (
            <PublishedArea key={sighting.id} center={sighting} color={tones.amber.foreground} />
          ))}
        <LastSeenArea
          report={report}
          caption={lastSeenPin.caption}
          placement={placements.lastSeen}
        />
        {pins
          .map(({ sighting, ...pin }, index) => (
            <MapPin
              key={sighting.id}
              {...pin}
              placement={placements.sightings[index]}
              symbol={sighting.number}
              color={tones.amber.foreground}
              label={t('sightings.numbered', { number: sighting.number })}
              onPress={() => onSelect(sighting.id)}
            />
          ))
          .reverse()}
      </ThemedMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: radii.card, overflow: 'hidden' },
});
