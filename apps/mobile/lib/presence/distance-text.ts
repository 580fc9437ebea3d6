import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import { getCompassDirection } from '@crosspaws/domain/walking/compass';
import { PROXIMITY_RADIUS_M } from '@crosspaws/domain/walking/proximity';
import { formatLength } from '../i18n/format';
import { i18n } from '../i18n/i18n';

/** No finer than the offset of a shared point. */
const DISTANCE_STEP_M = 100;

const t = i18n.getFixedT(null, ['presence', 'walking']);

export function formatDogDistance(position: Point, dog: Point): string {
  const distanceM = getDistanceM(position, dog);
  if (distanceM <= PROXIMITY_RADIUS_M) return t('card.close');
  const roundedM = Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
  return t('card.away', { distance: formatLength(roundedM) });
}

/** Null for a close dog, whose shared point can lie in another direction than the dog. */
export function formatDogDirection(position: Point, dog: Point): string | null {
  if (getDistanceM(position, dog) <= PROXIMITY_RADIUS_M) return null;
  return t(`walking:compass.${getCompassDirection(position, dog)}`);
}
