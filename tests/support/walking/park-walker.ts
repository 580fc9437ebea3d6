import type { Dog } from '@crosspaws/domain/dogs/dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { getBearingAtOffset, getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import {
  getNearbyParksContract,
  getRouteContract,
  type Route,
} from '@crosspaws/domain/walking/route';
import { syncPresenceRelation } from '@crosspaws/functions/presence/relations';
import { DEMO_POSITION } from '../../../dev/seed/logins';
import { createFriendship, createOwner, type TestOwner } from '../owners';
import { writeDogPresence } from '../presence';
import { createTestContext } from '../server-context';
import { buildActiveDog, buildMovingDog, buildPresence } from './builders';

export const PARK_NAME = 'Parque José Enrique Rodo';
export const MID_ROUTE = { offsetM: 400, distanceM: 10 };

/** A new owner in Montevideo, with the route that the app will get to `PARK_NAME`. */
export async function createParkWalker(position = DEMO_POSITION) {
  const owner = await createOwner();
  const { parks } = await owner.call(getNearbyParksContract, {
    center: position,
    searchText: PARK_NAME,
  });
  const [{ id: parkId, lat, lng }] = parks;
  const route = await owner.call(getRouteContract, {
    origin: position,
    destination: { lat, lng },
    parkId,
  });
  return { owner, position, route };
}

export function getPointBesideRoute({ polyline }: Route, { offsetM, distanceM }: typeof MID_ROUTE) {
  const bearingDeg = getBearingAtOffset(polyline, offsetM) + 90;
  return movePoint(getPointAtOffset(polyline, offsetM), distanceM, bearingDeg);
}

/**
 * The dog is visible only to `owner`, because concurrent tests walk the same streets. With
 * `turnDeg`, it moves at that angle to the route.
 */
export async function writeDogPresenceBesideRoute(
  { owner, route }: { owner: TestOwner; route: Route },
  routePosition: typeof MID_ROUTE & { turnDeg?: number },
  dog: Partial<Dog>,
) {
  const point = getPointBesideRoute(route, routePosition);
  const { offsetM, turnDeg } = routePosition;
  const standingDog = buildActiveDog('Dog', point);
  const { trail } = buildPresence(
    turnDeg === undefined
      ? standingDog
      : buildMovingDog(standingDog, getBearingAtOffset(route.polyline, offsetM) + turnDeg),
  );
  const presence = await writeDogPresence(point, dog, { isPublic: false, trail });
  await createFriendship(owner, { uid: presence.ownerId });
  await syncPresenceRelation(createTestContext(), owner.uid, presence.ownerId);
  return presence;
}
