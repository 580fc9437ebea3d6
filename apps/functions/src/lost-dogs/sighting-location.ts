import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { Sighting } from '@crosspaws/domain/lost-dogs/sighting';
import { homeCollection, isNearHome } from '../account/privacy-zone';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';

/** Exact only when `point` is known to be away from the home of `reporterId`. */
export async function fetchSightingLocation(
  { db, regions }: ServerContext,
  reporterId: string,
  point: Point,
): Promise<Pick<Sighting, 'lat' | 'lng' | 'placeName' | 'isArea'>> {
  const home = (await getDocumentRef(db, homeCollection, reporterId).get()).data();
  if (home && !isNearHome(point, home)) {
    return { ...toPoint(point), placeName: regions.getPlaceName(point), isArea: false };
  }
  const center = snapLastSeenPoint(point);
  return { ...center, placeName: regions.getDistrict(center).name, isArea: true };
}
