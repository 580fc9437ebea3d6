import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import type { Sighting } from '@crosspaws/domain/lost-dogs/sighting';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sizes } from '../../theme/tokens';
import { createMarkerSpace, type MarkerSpaceOptions } from '../map/marker-space';

export const LOST_PIN_SIZE = { width: sizes.avatarLarge, height: sizes.avatarLarge };
const SIGHTING_PIN_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

/** The last-seen point and the sightings, earliest first. The last is the dog's latest known point. */
export function listTrailPoints(
  report: Point & Pick<LostReport, 'lastSeenAt'>,
  sightings: (Point & Pick<Sighting, 'seenAt'>)[],
): Point[] {
  const lastSeen = { ...toPoint(report), seenAt: report.lastSeenAt };
  return sortBy([lastSeen, ...sightings], ['seenAt']).map(toPoint);
}

/** Moves a sighting's pin aside where the last-seen pin or an earlier item of `pins` covers it. */
export function placeTrailPins(
  lastSeenPin: { point: Point; caption: string },
  pins: { point: Point; caption?: string }[],
  view: Omit<MarkerSpaceOptions, 'route'>,
) {
  const space = createMarkerSpace({ ...view, route: null });
  const { point, box } = space.placeMarker(lastSeenPin.point, LOST_PIN_SIZE);
  const markers = pins.map((pin) => ({
    ...pin,
    ...space.placeMarker(pin.point, SIGHTING_PIN_SIZE),
  }));
  return {
    lastSeen: { point, captionSide: space.placeCaption(box, [lastSeenPin.caption]) },
    sightings: markers.map((marker) => ({
      point: marker.point,
      captionSide: marker.caption ? space.placeCaption(marker.box, [marker.caption]) : null,
    })),
  };
}
