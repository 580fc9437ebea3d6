import { CallableError } from '@crosspaws/domain/core/errors';
import type { Point } from '@crosspaws/domain/geo/point';
import {
  AVOIDANCE_RADIUS_M,
  MAX_ROUTE_DISTANCE_M,
  WALKING_SPEED_M_PER_S,
  type Route,
} from '@crosspaws/domain/walking/route';
import { projectPoint, unprojectPosition, type Position } from '../geometry/projection';
import { locateOnSegment } from '../geometry/segment';
import type { Region } from '../region/region';
import { findDetour } from './detour';
import { snapEndpoints } from './endpoints';
import { listLegs, type Leg } from './legs';
import { getPathLengthM } from './path';
import { findPath } from './path-search';
import { listTurns } from './turns';

export interface RouteRequest {
  origin: Point;
  destination: Point;
  /** An id that the region lacks is ignored: a newer extract may have dropped a stored park. */
  parkId: string | null;
  avoidedPoints: Point[];
}

function listUnavoidedIndexes(legs: Leg[], avoidedPositions: Position[]): number[] {
  return avoidedPositions.flatMap((position, index) => {
    const isPassed = legs.some(
      (leg) => locateOnSegment(leg, position).distanceM < AVOIDANCE_RADIUS_M,
    );
    return isPassed ? [index] : [];
  });
}

/** Throws `no-nearby-street`, `no-route` or `route-too-long`. */
export function planRoute({ projection, graph, parks }: Region, request: RouteRequest): Route {
  const origin = projectPoint(projection, request.origin);
  const destination = projectPoint(projection, request.destination);
  const avoidedPositions = request.avoidedPoints.map((point) => projectPoint(projection, point));
  const park = request.parkId === null ? undefined : parks.find(({ id }) => id === request.parkId);

  const endpoints = snapEndpoints(graph, origin, destination, park);
  const shortestPath = findPath(graph, endpoints);
  if (getPathLengthM(graph, shortestPath) > MAX_ROUTE_DISTANCE_M) {
    throw new CallableError('route-too-long');
  }

  const legs = listLegs(graph, findDetour(graph, endpoints, shortestPath, avoidedPositions));
  const positions = [legs[0].start, ...legs.map(({ end }) => end)];
  const distanceM = legs[legs.length - 1].endOffsetM;
  return {
    polyline: positions.map((position) => unprojectPosition(projection, position)),
    distanceM,
    durationS: distanceM / WALKING_SPEED_M_PER_S,
    turns: listTurns(graph, legs),
    unavoidedIndexes: listUnavoidedIndexes(legs, avoidedPositions),
  };
}
