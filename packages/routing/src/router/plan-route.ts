import { CallableError } from '@crosspaws/domain/core/errors';
import type { Point } from '@crosspaws/domain/geo/point';
import {
  MAX_ROUTE_DISTANCE_M,
  WALKING_SPEED_M_PER_S,
  type AvoidedPoint,
  type Route,
} from '@crosspaws/domain/walking/route';
import { projectPoint, unprojectPosition } from '../geometry/projection';
import type { Region } from '../region/region';
import { createDogPenalty, findDetour } from './detour';
import { snapEndpoints, type Endpoints } from './endpoints';
import { listLegs } from './legs';
import { getPathLengthM, getStepSegment, type Path } from './path';
import { findPath } from './path-search';
import { listTurns } from './turns';

export interface RouteRequest {
  origin: Point;
  destination: Point;
  /** An id that the region lacks is ignored: a newer extract may have dropped a stored park. */
  parkId: string | null;
  avoidedPoints: AvoidedPoint[];
  paceMPerS?: number;
}

function avoidDogs(
  region: Region,
  request: RouteRequest,
  endpoints: Endpoints,
  directPath: Path,
): Path {
  const { projection, graph } = region;
  const { avoidedPoints, paceMPerS = WALKING_SPEED_M_PER_S } = request;
  if (avoidedPoints.length === 0) return directPath;
  const { end } = getStepSegment(graph, directPath[directPath.length - 1]);
  const routeEnd = unprojectPosition(projection, end);
  const getPenalty = createDogPenalty(region, { avoidedPoints, paceMPerS, routeEnd });
  return findDetour(graph, endpoints, directPath, getPenalty);
}

/** Throws `no-nearby-street`, `no-route` or `route-too-long`. */
export function planRoute(region: Region, request: RouteRequest): Route {
  const { projection, graph, parks } = region;
  const origin = projectPoint(projection, request.origin);
  const destination = projectPoint(projection, request.destination);
  const park = request.parkId === null ? undefined : parks.find(({ id }) => id === request.parkId);

  const endpoints = snapEndpoints(graph, origin, destination, park);
  const directPath = findPath(graph, endpoints);
  if (getPathLengthM(graph, directPath) > MAX_ROUTE_DISTANCE_M) {
    throw new CallableError('route-too-long');
  }

  const legs = listLegs(graph, avoidDogs(region, request, endpoints, directPath));
  const positions = [legs[0].start, ...legs.map(({ end }) => end)];
  const distanceM = legs[legs.length - 1].endOffsetM;
  return {
    polyline: positions.map((position) => unprojectPosition(projection, position)),
    distanceM,
    durationS: distanceM / WALKING_SPEED_M_PER_S,
    turns: listTurns(graph, legs),
  };
}
