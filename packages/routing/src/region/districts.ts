import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { sortBy } from 'es-toolkit';
import { getPolygonAreaM2, isInPolygon } from '../geometry/polygon';
import { projectPoint } from '../geometry/projection';
import type { Region, RegionDistrict } from './region';

/**
 * The smallest district whose outline contains `point`, or else the nearest one that has no outline
 * and reaches it. A town or a city, chosen likewise, names only what no district does.
 */
export function findDistrict(
  { projection, districts }: Region,
  point: Point,
): RegionDistrict | undefined {
  const position = projectPoint(projection, point);
  const containingDistricts = districts
    .filter((district) => 'polygon' in district)
    .filter(({ polygon }) => isInPolygon(polygon, position));
  const innermost = sortBy(containingDistricts, [
    'isMunicipality',
    ({ polygon }) => getPolygonAreaM2(polygon),
  ]).at(0);
  if (innermost && !innermost.isMunicipality) return innermost;

  const getCenterDistanceM = ({ center }: RegionDistrict) => getDistanceM(point, center);
  const isInSameMunicipality = ({ center }: RegionDistrict) =>
    !innermost || isInPolygon(innermost.polygon, projectPoint(projection, center));
  const nearbyDistricts = districts
    .filter((district) => 'radiusM' in district && getCenterDistanceM(district) <= district.radiusM)
    .filter(isInSameMunicipality);
  return sortBy(nearbyDistricts, ['isMunicipality', getCenterDistanceM]).at(0) ?? innermost;
}
