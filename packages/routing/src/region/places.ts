import { matchesSearchText } from '@crosspaws/domain/core/text-search';
import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import type { Park } from '@crosspaws/domain/walking/route';
import { memoize, minBy, sortBy } from 'es-toolkit';
import { getBoundingBox, getBoxDistanceM } from '../geometry/box';
import { simplifyOutline } from '../geometry/outline';
import { getPolygonAreaM2, isInPolygon } from '../geometry/polygon';
import { projectPoint, unprojectPosition } from '../geometry/projection';
import { getStreetName } from './graph';
import type { Region, RegionDistrict, RegionPark } from './region';
import { snapToGraph } from './snap';

const MAX_LISTED_PARK_COUNT = 30;
/** Posts are located at their district's centre, which must lie well inside a 5 km list. */
const MAX_DISTRICT_DISTANCE_M = 3000;

export function toPark({ projection }: Region, park: RegionPark): Park {
  const { id, name, isDogPark, center, polygon } = park;
  const outline = simplifyOutline(polygon.outerRings).map((ring) =>
    ring.map((position) => unprojectPosition(projection, position)),
  );
  return { id, name, isDogPark, outline, ...unprojectPosition(projection, center) };
}

const getParkExtent = memoize(({ center, polygon }: RegionPark) =>
  getBoundingBox([center, ...polygon.outerRings.flat()]),
);

/** Selects by the distance to a park's extent, so that a large park is listed from its edge. */
export function listNearestParks(region: Region, center: Point, searchText: string): Park[] {
  const position = projectPoint(region.projection, center);
  const matches = region.parks
    .filter(({ name }) => searchText === '' || matchesSearchText(name ?? '', searchText))
    .map((park) => ({ park, distanceM: getBoxDistanceM(getParkExtent(park), ...position) }));
  const nearestParks = sortBy(matches, ['distanceM'])
    .slice(0, MAX_LISTED_PARK_COUNT)
    .map(({ park }) => toPark(region, park));
  return sortBy(nearestParks, [(park) => getDistanceM(center, park)]);
}

export function findNearestDistrict(region: Region, point: Point): RegionDistrict | undefined {
  const getCenterDistanceM = ({ center }: RegionDistrict) => getDistanceM(point, center);
  const nearbyDistricts = region.districts.filter(
    (district) => getCenterDistanceM(district) <= MAX_DISTRICT_DISTANCE_M,
  );
  return sortBy(nearbyDistricts, ['isMunicipality', getCenterDistanceM]).at(0);
}

export function findPlaceName({ projection, graph, parks }: Region, point: Point): string | null {
  const position = projectPoint(projection, point);
  const containingParks = parks.filter(
    ({ name, polygon }) => name !== null && isInPolygon(polygon, position),
  );
  const innermostPark = minBy(containingParks, ({ polygon }) => getPolygonAreaM2(polygon));
  if (innermostPark) return innermostPark.name;

  const snap = snapToGraph(graph, position, (edge) => getStreetName(graph, edge) !== null);
  return snap && getStreetName(graph, snap.edge);
}
