import { CallableError } from '@crosspaws/domain/core/errors';
import type { Point } from '@crosspaws/domain/geo/point';
import { createExposureField } from '@crosspaws/domain/walking/exposure';
import {
  MAX_ROUTE_DISTANCE_M,
  WALKING_SPEED_M_PER_S,
  type AvoidedPoint,
  type CurrentRoute,
  type LoopRequest,
  type Route,
} from '@crosspaws/domain/walking/route';
import { compareRoutes } from '@crosspaws/domain/walking/route-comparison';
import { projectPoint, unprojectPosition } from '../geometry/projection';
import { findLoop } from '../loops/find-loop';
import { addLocalDetours } from '../loops/local-detours';
import { getLoopGraph } from '../loops/loop-graph';
import { findViaPath } from '../loops/via-path';
import { toPark } from '../region/places';
import type { Region, RegionPark } from '../region/region';
import { createDogPenalty, createStreetExposureField, findDetour } from './detour';
import { findEnclosingPark, snapEndpoints, type Endpoints } from './endpoints';
import { listLegs } from './legs';
import { getPathLengthM, getStepSegment, type Path } from './path';
import { findPath } from './path-search';
import { listTurns } from './turns';

export interface RouteRequest {
  origin: Point;
  /** Defaults to `origin`, where a loop ends. */
  destination?: Point | null;
  loop?: LoopRequest | null;
  viaPoints?: Point[] | null;
  /** An id that the region lacks is ignored: a newer extract may have dropped a stored park. */
  parkId: string | null;
  avoidedPoints: AvoidedPoint[];
  paceMPerS?: number;
  currentRoute?: CurrentRoute | null;
}

function avoidDogs(
  region: Region,
  request: RouteRequest,
  endpoints: Endpoints,
  directPath: Path,
): Route {
  const { projection, graph } = region;
  const { origin, avoidedPoints, currentRoute, paceMPerS = WALKING_SPEED_M_PER_S } = request;
  if (avoidedPoints.length === 0 && !currentRoute) return toRoute(region, directPath);

  const { end } = getStepSegment(graph, directPath[directPath.length - 1]);
  const routeEnd = currentRoute?.polyline.at(-1) ?? unprojectPosition(projection, end);
  const field = createStreetExposureField(region, origin, { avoidedPoints, paceMPerS, routeEnd });
  const path = findDetour(graph, endpoints, directPath, createDogPenalty(graph, field));
  const route = toRoute(region, path);
  if (!currentRoute) return route;
  return { ...route, comparison: compareRoutes(field, currentRoute, route.polyline) };
}

function avoidDogsOnLoop(region: Region, request: RouteRequest, path: Path): Path {
  const { avoidedPoints, paceMPerS = WALKING_SPEED_M_PER_S } = request;
  if (avoidedPoints.length === 0) return path;
  const field = createExposureField({ avoidedPoints, paceMPerS, routeEnd: null }, (point) =>
    projectPoint(region.projection, point),
  );
  return addLocalDetours(getLoopGraph(region.graph), path, createDogPenalty(region.graph, field));
}

function findRequestedPark({ parks }: Region, { parkId }: RouteRequest): RegionPark | undefined {
  return parkId === null ? undefined : parks.find(({ id }) => id === parkId);
}

function snapRequest(region: Region, request: RouteRequest): Endpoints {
  const { projection, graph } = region;
  const origin = projectPoint(projection, request.origin);
  const destination = projectPoint(projection, request.destination ?? request.origin);
  const park =
    request.parkId === null
      ? findEnclosingPark(region, destination)
      : findRequestedPark(region, request);
  return snapEndpoints(graph, origin, destination, park);
}

function toRoute({ projection, graph }: Region, path: Path): Route {
  const legs = listLegs(graph, path);
  const positions = [legs[0].start, ...legs.map(({ end }) => end)];
  const distanceM = legs[legs.length - 1].endOffsetM;
  return {
    polyline: positions.map((position) => unprojectPosition(projection, position)),
    distanceM,
    durationS: distanceM / WALKING_SPEED_M_PER_S,
    turns: listTurns(graph, legs),
  };
}

/** Throws `no-nearby-street`, `no-route` or `route-too-long`. */
export function planRoute(region: Region, request: RouteRequest): Route {
  const { projection, graph } = region;
  const { loop, viaPoints } = request;
  const endpoints = snapRequest(region, request);

  if (loop) {
    const problem = { graph: getLoopGraph(graph), source: endpoints.source, lengthM: loop.lengthM };
    const { path, isOutAndBack } = findLoop(problem, loop.variant);
    return { ...toRoute(region, avoidDogsOnLoop(region, request, path)), isOutAndBack };
  }

  if (viaPoints) {
    const viaPositions = viaPoints.map((point) => projectPoint(projection, point));
    const path = findViaPath(getLoopGraph(graph), endpoints, viaPositions);
    return toRoute(region, avoidDogsOnLoop(region, request, path));
  }

  const directPath = findPath(graph, endpoints);
  if (getPathLengthM(graph, directPath) > MAX_ROUTE_DISTANCE_M) {
    throw new CallableError('route-too-long');
  }
  const route = avoidDogs(region, request, endpoints, directPath);
  const park = findRequestedPark(region, request);
  return park ? { ...route, parkOutline: toPark(region, park).outline } : route;
}
