import { getBearingDeg, getDistanceM, movePoint, type Point } from '@crosspaws/domain/geo/point';

/** A stroll is a circle about 720 m long. */
const STROLL_TURN_DEG_PER_M = 0.5;
const ROUTE_START_RADIUS_M = 80;

export interface Walker {
  position: Point;
  headingDeg: number | null;
  /** The vertices of the route that are still ahead; null without a route. */
  waypoints: Point[] | null;
}

/** The part of `polyline` from its vertex nearest to `position`; all of it for a walker at its start. */
export function getWaypoints(position: Point, polyline: Point[]): Point[] {
  const distancesM = polyline.map((vertex) => getDistanceM(position, vertex));
  // A loop's last vertices can be nearer than its first.
  if (distancesM[0] <= ROUTE_START_RADIUS_M) return polyline;
  return polyline.slice(distancesM.indexOf(Math.min(...distancesM)));
}

function advanceStroll(walker: Walker, distanceM: number): Walker {
  const headingDeg = ((walker.headingDeg ?? 0) + distanceM * STROLL_TURN_DEG_PER_M) % 360;
  return {
    position: movePoint(walker.position, distanceM, headingDeg),
    headingDeg,
    waypoints: null,
  };
}

/** Moves `walker` by `distanceM` and stops at its last waypoint. Without a route it strolls. */
export function advanceWalker(walker: Walker, distanceM: number): Walker {
  const { position, waypoints } = walker;
  if (waypoints === null) return advanceStroll(walker, distanceM);
  if (waypoints.length === 0) return walker;

  const [nextWaypoint, ...laterWaypoints] = waypoints;
  const segmentLengthM = getDistanceM(position, nextWaypoint);
  const headingDeg = getBearingDeg(position, nextWaypoint);
  if (distanceM < segmentLengthM) {
    return { position: movePoint(position, distanceM, headingDeg), headingDeg, waypoints };
  }
  return advanceWalker(
    { position: nextWaypoint, headingDeg, waypoints: laterWaypoints },
    distanceM - segmentLengthM,
  );
}
