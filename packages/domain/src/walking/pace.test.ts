import { range } from 'es-toolkit/math/range';
import { buildPoint } from '../../../../tests/support/walking/builders';
import { INITIAL_PACE, MIN_PACE_M_PER_S, trackPace } from './pace';

function measurePace(speedMPerS: number, intervalS: number): number {
  return range(0, 1200, intervalS)
    .map((timeS) => ({ ...buildPoint(0, speedMPerS * timeS), timestamp: 1000 * timeS }))
    .reduce(trackPace, INITIAL_PACE).speedMPerS;
}

test("converges on the user's speed", () => {
  expect(measurePace(1.6, 5)).toBeCloseTo(1.6, 1);
});

test('expects a standing user to walk on', () => {
  expect(measurePace(0, 5)).toBe(MIN_PACE_M_PER_S);
});

test('learns nothing across signal gaps', () => {
  expect(measurePace(1.6, 120)).toBe(INITIAL_PACE.speedMPerS);
});
