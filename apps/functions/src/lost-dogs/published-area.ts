import type { Point } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import type { ServerContext } from '../core/context';

/** The only reader of `exactPoint`: everything else derives from the snapped one. */
export function getPublishedArea({ regions }: ServerContext, exactPoint: Point) {
  const point = snapLastSeenPoint(exactPoint);
  return { ...toLocated(point), districtName: regions.getDistrict(point).name };
}
