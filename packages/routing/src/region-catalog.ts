import { CallableError } from '@crosspaws/domain/core/errors';
import { getDistanceM, roundPoint, type Point } from '@crosspaws/domain/geo/point';
import { MAX_ROUTE_DISTANCE_M, type Park, type Route } from '@crosspaws/domain/walking/route';
import { memoize, sortBy, sumBy } from 'es-toolkit';
import { getBoxDistanceM } from './geometry/box';
import { projectPoint } from './geometry/projection';
import { findDistrict } from './region/districts';
import { findPlaceName, listNearestParks, toPark } from './region/places';
import type { Region } from './region/region';
import { readManifest, readRegion, type RegionSummary } from './region/region-files';
import { snapToGraph } from './region/snap';
import { planRoute, type RouteRequest } from './router/plan-route';

const DISTRICT_GRID_STEP_DEG = 0.05;
/** Posts are located at their district's centre, which must lie well inside a 5 km list. */
const MAX_DISTRICT_CENTER_DISTANCE_M = 3000;

export interface RegionCatalog {
  /** Throws a `CallableError`: `outside-regions`, `no-nearby-street`, `no-route` or `route-too-long`. */
  findRoute(request: RouteRequest): Route;
  isInRegion(point: Point): boolean;
  /** The parks around `center` that match `searchText`, ranked by size and distance. */
  listNearbyParks(center: Point, searchText: string): Park[];
  findPark(parkId: string): Park | null;
  /** The district of `point`. When it has none, or a distant centre, `center` is on a 0.05° grid. */
  getDistrict(point: Point): { name: string | null; center: Point };
  /** The name of the park that contains `point`, or else of the nearest named street. */
  getPlaceName(point: Point): string | null;
}

function isInBounds({ projection, bounds }: RegionSummary, point: Point): boolean {
  return getBoxDistanceM(bounds, ...projectPoint(projection, point)) === 0;
}

/** Whole metres, so that two extracts of the same street tie. */
function getSnapDistanceM({ projection, graph }: Region, point: Point): number {
  return Math.round(snapToGraph(graph, projectPoint(projection, point))?.distanceM ?? Infinity);
}

/** Of overlapping regions, the one whose streets are nearest to `points`, and then the largest. */
function selectRegion(regions: Region[], points: Point[]): Region | undefined {
  return sortBy(regions, [
    (region) => sumBy(points, (point) => getSnapDistanceM(region, point)),
    (region) => -region.graph.edgeLengthsM.length,
  ]).at(0);
}

/** Serves the regions that `compileRegions` wrote to `directory`, loading each on first use. */
export function createRegionCatalog(directory: string): RegionCatalog {
  const summaries = readManifest(directory);
  const loadRegion = memoize(({ id }: RegionSummary) => readRegion(directory, id));

  function isInRegion(point: Point): boolean {
    return summaries.some((summary) => isInBounds(summary, point));
  }

  function findRegion(...points: Point[]): Region | undefined {
    const regions = summaries
      .filter((summary) => points.every((point) => isInBounds(summary, point)))
      .map(loadRegion);
    return selectRegion(regions, points);
  }

  return {
    isInRegion,

    findRoute(request) {
      const { origin } = request;
      const destination = request.destination ?? origin;
      if (!isInRegion(origin)) throw new CallableError('outside-regions');
      if (getDistanceM(origin, destination) > MAX_ROUTE_DISTANCE_M) {
        throw new CallableError('route-too-long');
      }
      const region = findRegion(origin, destination);
      if (!region) throw new CallableError('outside-regions');
      return planRoute(region, request);
    },

    listNearbyParks(center, searchText) {
      const region = findRegion(center);
      return region ? listNearestParks(region, center, searchText) : [];
    },

    findPark(parkId) {
      const summary = summaries.find(({ parkIds }) => parkIds.includes(parkId));
      if (!summary) return null;
      const region = loadRegion(summary);
      return toPark(region, region.parks[summary.parkIds.indexOf(parkId)]);
    },

    getDistrict(point) {
      const region = findRegion(point);
      const district = region && findDistrict(region, point);
      if (district && getDistanceM(point, district.center) <= MAX_DISTRICT_CENTER_DISTANCE_M) {
        return { name: district.name, center: district.center };
      }
      return { name: district?.name ?? null, center: roundPoint(point, DISTRICT_GRID_STEP_DEG) };
    },

    getPlaceName(point) {
      const region = findRegion(point);
      return region ? findPlaceName(region, point) : null;
    },
  };
}
