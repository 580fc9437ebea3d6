import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { getNearbyParksContract } from '@crosspaws/domain/walking/route';
import type { Services } from '../../services/services';
import { callFunction } from '../firebase/call-function';

/** Throws `CallableError`. */
export function fetchNearbyParks({ firebase }: Services, center: Point, searchText: string) {
  return callFunction(firebase, getNearbyParksContract, { center: toPoint(center), searchText });
}
