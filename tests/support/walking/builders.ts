import type { Temperament } from '@crosspaws/domain/dogs/temperament';
import { movePoint, toPoint, type Point } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { toDogSummary } from '@crosspaws/domain/dogs/dog';
import {
  FINEST_PRESENCE_ZOOM,
  type ActiveDog,
  type Presence,
} from '@crosspaws/domain/presence/presence';
import { PRESENCE_LIFETIME_MS } from '@crosspaws/domain/presence/sharing';
import type { Destination, LegDestination } from '@crosspaws/domain/walking/destination';
import type { DetourRequest } from '@crosspaws/domain/walking/detour';
import type { Fix } from '@crosspaws/domain/walking/fix-filter';
import { STATIONARY } from '@crosspaws/domain/walking/motion';
import { getPolylineLengthM } from '@crosspaws/domain/walking/polyline';
import type { CloseDog } from '@crosspaws/domain/walking/proximity';
import {
  WALKING_SPEED_M_PER_S,
  type AvoidedPoint,
  type Route,
} from '@crosspaws/domain/walking/route';

export const ORIGIN: Point = { lat: -34.9, lng: -56.16 };

/** The point `eastM` east and `northM` north of `ORIGIN`. */
export function buildPoint(eastM: number, northM: number): Point {
  return movePoint(movePoint(ORIGIN, northM, 0), eastM, 90);
}

export function buildRoute(polyline: Point[], overrides?: Partial<Route>): Route {
  const distanceM = getPolylineLengthM(polyline);
  const durationS = distanceM / WALKING_SPEED_M_PER_S;
  return { polyline, distanceM, durationS, turns: [], ...overrides };
}

/** 1 km north from `ORIGIN`. */
export const STRAIGHT_ROUTE = buildRoute([ORIGIN, buildPoint(0, 400), buildPoint(0, 1000)]);

/** 400 m north from `ORIGIN`, then back along the same street. */
export const OUT_AND_BACK_ROUTE = buildRoute([ORIGIN, buildPoint(0, 400), ORIGIN]);

/** A square of 1.6 km: north, east, south and west. */
export const LOOP_ROUTE = buildRoute([
  ORIGIN,
  buildPoint(0, 400),
  buildPoint(400, 400),
  buildPoint(400, 0),
  ORIGIN,
]);

export const LOOP_DESTINATION: LegDestination = {
  ...ORIGIN,
  name: '20 min loop',
  parkId: null,
  loop: { lengthM: 1600, variant: 0 },
};

/** `STRAIGHT_ROUTE`, ending at the south side of a park that is 600 m square. */
export const PARK_ROUTE = buildRoute(STRAIGHT_ROUTE.polyline, {
  parkOutline: [
    [buildPoint(-300, 1000), buildPoint(300, 1000), buildPoint(300, 1600), buildPoint(-300, 1600)],
  ],
});

export const PARK_DESTINATION: Destination = {
  ...buildPoint(0, 1300),
  name: 'Western Park',
  parkId: 'western-park',
};

export function buildDestination({ polyline }: Route): Destination {
  return { ...polyline[polyline.length - 1], name: 'Western Park', parkId: null };
}

/** A user at the start of `route`, whose own dog has no warning. */
export function buildDetourRequest(
  route: Route,
  overrides?: Partial<DetourRequest>,
): DetourRequest {
  return {
    route,
    position: route.polyline[0],
    progressM: 0,
    paceMPerS: 1.2,
    now: Date.now(),
    avoidance: { isAvoidingAllDogs: false, markedDogIds: [] },
    changeTimes: [],
    ...overrides,
  };
}

export function buildFix(point: Point, overrides?: Partial<Fix>): Fix {
  return { ...toPoint(point), accuracyM: 5, headingDeg: null, timestamp: Date.now(), ...overrides };
}

/** `name` is also the dog's id. */
export function buildActiveDog(
  name: string,
  point: Point,
  temperament: Temperament[] = ['friendly'],
): ActiveDog {
  return {
    ...toPoint(point),
    id: name,
    ownerId: `owner-${name}`,
    isFriend: false,
    motion: null,
    name,
    photoUrl: null,
    temperament,
    updatedAt: Date.now(),
  };
}

/** A copy of `dog` that walks along `courseDeg`. */
export function buildMovingDog(dog: ActiveDog, courseDeg: number): ActiveDog {
  return { ...dog, motion: { courseDeg, speedMPerS: 1.05 } };
}

export function buildCloseDog(name: string, overrides?: Partial<CloseDog>): CloseDog {
  return { ...buildActiveDog(name, ORIGIN), direction: 'ahead', isWarning: false, ...overrides };
}

export function buildAvoidedPoint(point: Point, overrides?: Partial<AvoidedPoint>): AvoidedPoint {
  return { ...STATIONARY, point, hasWarning: true, ...overrides };
}

/** The shared points from which the dog's motion would be estimated. */
function buildTrail({ motion, updatedAt, ...dog }: ActiveDog): Presence['trail'] {
  const currentPoint = { ...toPoint(dog), recordedAt: updatedAt };
  if (!motion) return [currentPoint];
  const startPoint = movePoint(dog, -60 * motion.speedMPerS, motion.courseDeg);
  return [{ ...startPoint, recordedAt: updatedAt - 60_000 }, currentPoint];
}

export function buildPresence(dog: ActiveDog, overrides?: Partial<Presence>): Presence {
  return {
    id: `presence-${dog.id}`,
    ownerId: dog.ownerId,
    ...toLocated(dog, FINEST_PRESENCE_ZOOM),
    dogs: [toDogSummary(dog)],
    heading: null,
    trail: buildTrail(dog),
    isPublic: true,
    fixAt: dog.updatedAt,
    updatedAt: dog.updatedAt,
    expiresAt: dog.updatedAt + PRESENCE_LIFETIME_MS,
    ...overrides,
  };
}
