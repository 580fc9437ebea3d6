import type { Dog } from '@crosspaws/domain/dogs/dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { getBearingAtOffset, getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import {
  getNearbyParksContract,
  getRouteContract,
  type Route,
} from '@crosspaws/domain/walking/route';
import { DEMO_POSITION } from '../../../dev/seed/logins';
import { createOwner, type TestOwner } from '../owners';
import { writeDogPresence } from '../presence';

export const PARK_NAME = 'Parque José Enrique Rodo';
export const MID_ROUTE = { offsetM: 400, distanceM: 10 };

/** A new owner in Montevideo, with the route that the app will get to `PARK_NAME`. */
export async function createParkWalker() {
  const owner = await createOwner();
  const position = DEMO_POSITION;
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

/** The dog is visible only to `owner`, because concurrent tests walk the same streets. */
export function writeDogPresenceBesideRoute(
  { owner, route }: { owner: TestOwner; route: Route },
  { offsetM, distanceM }: { offsetM: number; distanceM: number },
  dog: Partial<Dog>,
) {
  const bearingDeg = getBearingAtOffset(route.polyline, offsetM) + 90;
  const point = movePoint(getPointAtOffset(route.polyline, offsetM), distanceM, bearingDeg);
  return writeDogPresence(point, dog, { visibility: 'friends', viewerIds: [owner.uid] });
}
