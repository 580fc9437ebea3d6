import { SECOND_MS } from '../core/time';
import { getBearingDeg, getDistanceM, movePoint } from '../geo/point';
import type { ReportedFix } from '../presence/sharing';

export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
/** A brisk jog: the fastest that a walker is assumed to move between two fixes. */
export const MAX_WALKER_SPEED_M_PER_S = 3;
export const MAX_ACCURACY_M = 50;
const JUMP_TOLERANCE_M = 75;
/** Consecutive fixes that must agree before a jump counts as movement. */
export const JUMP_CONFIRMATION_COUNT = 3;
/** Noise rarely displaces a fix by more than this many accuracy radii, and almost never twice in a row. */
const MAX_NOISE_FACTOR = 4;

export interface Fix extends ReportedFix {
  accuracyM: number;
}

export interface FixFilter {
  /** The smoothed position. A rejected fix leaves the same object here. */
  fix: Fix | null;
  unconfirmedJump: { fix: Fix; fixCount: number } | null;
  wasBeyondNoise: boolean;
}

export const EMPTY_FIX_FILTER: FixFilter = {
  fix: null,
  unconfirmedJump: null,
  wasBeyondNoise: false,
};

function getWalkableDistanceM(from: Fix, to: Fix): number {
  return (MAX_WALKER_SPEED_M_PER_S * (to.timestamp - from.timestamp)) / SECOND_MS;
}

function isJump(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) > JUMP_TOLERANCE_M + getWalkableDistanceM(from, to);
}

/** Exponential smoothing, weighted by how far the user can have moved against the fix's error. */
function smoothFix(previousFix: Fix, fix: Fix): Fix {
  const distanceM = getDistanceM(previousFix, fix);
  const walkableM = getWalkableDistanceM(previousFix, fix);
  const weight = walkableM / (walkableM + fix.accuracyM);
  return { ...fix, ...movePoint(previousFix, distanceM * weight, getBearingDeg(previousFix, fix)) };
}

/** Skips smoothing during fast movement, which it would lag behind. */
function acceptFix({ wasBeyondNoise }: FixFilter, previousFix: Fix, fix: Fix): FixFilter {
  const isBeyondNoise = getDistanceM(previousFix, fix) >= MAX_NOISE_FACTOR * fix.accuracyM;
  return {
    fix: wasBeyondNoise && isBeyondNoise ? fix : smoothFix(previousFix, fix),
    unconfirmedJump: null,
    wasBeyondNoise: isBeyondNoise,
  };
}

/** Rejects stale, inaccurate, out-of-order and isolated distant fixes, and smooths the rest. */
export function filterFix(filter: FixFilter, fix: Fix, now: number): FixFilter {
  if (now - fix.timestamp > MAX_FIX_AGE_MS || fix.accuracyM > MAX_ACCURACY_M) return filter;

  const { fix: previousFix, unconfirmedJump } = filter;
  // A previous fix in the future means that the clock was set back.
  if (!previousFix || previousFix.timestamp > now + MAX_FIX_AGE_MS) {
    return { ...EMPTY_FIX_FILTER, fix };
  }
  if (fix.timestamp < previousFix.timestamp) return filter;
  if (!isJump(previousFix, fix)) return acceptFix(filter, previousFix, fix);

  const fixCount =
    unconfirmedJump && !isJump(unconfirmedJump.fix, fix) ? unconfirmedJump.fixCount + 1 : 1;
  if (fixCount >= JUMP_CONFIRMATION_COUNT) return { ...EMPTY_FIX_FILTER, fix };
  return { ...filter, unconfirmedJump: { fix, fixCount } };
}
