import type { Point } from '@crosspaws/domain/geo/point';
import { createParkMatcher, getParkRank, rankParks } from '@crosspaws/domain/walking/park-list';
import type { Park } from '@crosspaws/domain/walking/route';
import { memoize, minBy, omit, sortBy } from 'es-toolkit';
import { getBoundingBox, getBoxDistanceM } from '../geometry/box';
import { simplifyOutline } from '../geometry/outline';
import { getPolygonAreaM2, isInPolygon } from '../geometry/polygon';
import { projectPoint, unprojectPosition } from '../geometry/projection';
import { getStreetName } from './graph';
import type { Region, RegionPark } from './region';
import { snapToGraph } from './snap';

const MAX_LISTED_PARK_COUNT = 30;

export function toPark({ projection }: Region, park: RegionPark): Park {
  const { center, polygon } = park;
  const outline = simplifyOutline(polygon.outerRings).map((ring) =>
    ring.map((position) => unprojectPosition(projection, position)),
  );
  return {
    ...omit(park, ['center', 'polygon', 'access']),
    outline,
    ...unprojectPosition(projection, center),
  };
}

const getParkExtent = memoize(({ center, polygon }: RegionPark) =>
  getBoundingBox([center, ...polygon.outerRings.flat()]),
);

/** Selects by the distance to a park's extent, which is far cheaper than that to its outline. */
export function listNearestParks(region: Region, center: Point, searchText: string): Park[] {
  const position = projectPoint(region.projection, center);
  const matches = region.parks.filter(createParkMatcher(searchText)).map((park) => ({
    park,
    rank: getParkRank(park, getBoxDistanceM(getParkExtent(park), ...position)),
  }));
  const parks = sortBy(matches, ['rank'])
    .slice(0, MAX_LISTED_PARK_COUNT)
    .map(({ park }) => toPark(region, park));
  return rankParks(parks, center);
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
