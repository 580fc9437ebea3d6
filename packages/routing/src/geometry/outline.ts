import simplify from 'simplify-js';
import type { Position } from './projection';

const MAX_OUTLINE_POSITION_COUNT = 120;
const INITIAL_TOLERANCE_M = 1;
/** A triangle, with its first position repeated. */
const MIN_RING_POSITION_COUNT = 4;

function simplifyRing(ring: Position[], toleranceM: number): Position[] {
  const vertices = ring.map(([x, y]) => ({ x, y }));
  return simplify(vertices, toleranceM, true).map(({ x, y }) => [x, y]);
}

/** Doubles `toleranceM` until the rings have at most `MAX_OUTLINE_POSITION_COUNT` positions. */
export function simplifyOutline(
  rings: Position[][],
  toleranceM = INITIAL_TOLERANCE_M,
): Position[][] {
  const outline = rings
    .map((ring) => simplifyRing(ring, toleranceM))
    .filter((ring) => ring.length >= MIN_RING_POSITION_COUNT);
  if (outline.flat().length <= MAX_OUTLINE_POSITION_COUNT) return outline;
  return simplifyOutline(rings, toleranceM * 2);
}
