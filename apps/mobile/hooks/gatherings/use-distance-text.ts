import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { formatLength } from '../../lib/i18n/format';
import { useUserPosition } from '../map/use-user-position';

export function useDistanceText(point: Point): string {
  return formatLength(getDistanceM(useUserPosition(), point));
}
