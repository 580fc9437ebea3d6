import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { getDistanceM, type Point } from '../geo/point';
import { getPointAtOffset, getPolylineLengthM, listPolylineMatches } from './polyline';
import { MAX_VIA_POINT_COUNT, type Route } from './route';

/** About a block, so that the way between two via points is the one that the route took. */
const MIN_VIA_SPACING_M = 75;
/** The most of the route that is skipped per metre that the walker is from where they left it. */
const MAX_SKIP_RATIO = 2;

/** The nearest offset a little way on. It is never past the middle of what remains. */
export function findRejoinOffsetM({ polyline }: Route, progressM: number, position: Point): number {
  const radiusM = getDistanceM(getPointAtOffset(polyline, progressM), position);
  const remainingM = getPolylineLengthM(polyline) - progressM;
  const toM = progressM + Math.min(MAX_SKIP_RATIO * radiusM, remainingM / 2);
  const matches = listPolylineMatches(polyline, position, { radiusM, fromM: progressM, toM });
  return minBy(matches, ({ distanceM }) => distanceM)?.offsetM ?? progressM;
}

/**
 * The `viaPoints` with which `getRoute` leads from `position` back onto `route` and along the rest
 * of it. `progressM` is the last offset at which the walker was on the route.
 */
export function listViaPoints(route: Route, progressM: number, position: Point): Point[] {
  const rejoinM = findRejoinOffsetM(route, progressM, position);
  const turnaroundOffsetsM = route.turns
    .filter(({ direction, offsetM }) => direction === 'u-turn' && offsetM > rejoinM)
    .map(({ offsetM }) => offsetM);
  const lengthM = getPolylineLengthM(route.polyline);
  const sectionStartsM = [rejoinM, ...turnaroundOffsetsM];
  const spareCount = MAX_VIA_POINT_COUNT - sectionStartsM.length;
  const spacingM = Math.max(MIN_VIA_SPACING_M, (lengthM - rejoinM) / spareCount);

  return sectionStartsM.flatMap((startM, sectionIndex) => {
    const sectionLengthM = (sectionStartsM.at(sectionIndex + 1) ?? lengthM) - startM;
    const pointCount = Math.ceil(sectionLengthM / spacingM);
    return range(pointCount).map((index) =>
      getPointAtOffset(route.polyline, startM + (sectionLengthM * index) / pointCount),
    );
  });
}
