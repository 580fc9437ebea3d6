import { MAX_OFFSET_M, MIN_OFFSET_M } from '@crosspaws/domain/presence/sharing';

const MAX_BEARING_SPREAD_DEG = 60;

/**
 * The offset of one sharing period. Every offset of a user lies on the side of their secret
 * bearing, so that averaging many shared points does not converge on the true one.
 */
export function sampleOffset(secretBearingDeg: number, random: () => number) {
  return {
    distanceM: MIN_OFFSET_M + (MAX_OFFSET_M - MIN_OFFSET_M) * random(),
    bearingDeg: secretBearingDeg + MAX_BEARING_SPREAD_DEG * (2 * random() - 1),
  };
}
