import { buildFix, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { HOUR_MS, SECOND_MS } from '../core/time';
import { getDistanceM } from '../geo/point';
import { EMPTY_FIX_FILTER, filterFix, type Fix } from './fix-filter';

const NOW = Date.UTC(2027, 0, 1);
const FIRST_FIX = buildFix(ORIGIN, { timestamp: NOW - SECOND_MS });
const DISTANT_FIX = buildFix(buildPoint(0, 200), { timestamp: NOW });

function filterFixes(...fixes: Fix[]): Fix | null {
  return fixes.reduce((filter, fix) => filterFix(filter, fix, NOW), EMPTY_FIX_FILTER).fix;
}

test('rejects a fix older than 30 s', () => {
  expect(filterFixes({ ...FIRST_FIX, timestamp: NOW - 31 * SECOND_MS })).toBeNull();
});

test('rejects a fix less accurate than 50 m', () => {
  expect(filterFixes({ ...FIRST_FIX, accuracyM: 51 })).toBeNull();
});

test('rejects a fix older than the previous one', () => {
  expect(filterFixes(FIRST_FIX, buildFix(ORIGIN, { timestamp: NOW - 2 * SECOND_MS }))).toBe(
    FIRST_FIX,
  );
});

test('accepts a jump that three consecutive fixes confirm', () => {
  expect(filterFixes(FIRST_FIX, DISTANT_FIX, DISTANT_FIX, DISTANT_FIX)).toBe(DISTANT_FIX);
});

test('rejects three jumps that disagree', () => {
  const oppositeFix = buildFix(buildPoint(0, -200), { timestamp: NOW });

  expect(filterFixes(FIRST_FIX, DISTANT_FIX, oppositeFix, DISTANT_FIX)).toBe(FIRST_FIX);
});

test('damps a displacement within the noise', () => {
  const fix = filterFixes(
    FIRST_FIX,
    buildFix(buildPoint(0, 20), { timestamp: NOW, accuracyM: 12 }),
  );

  expect(fix && getDistanceM(ORIGIN, fix)).toBeCloseTo(4);
});

test('follows fast movement without lag', () => {
  const fixes = [30, 60].map((northM) => buildFix(buildPoint(0, northM), { timestamp: NOW }));

  expect(filterFixes(FIRST_FIX, ...fixes)).toBe(fixes[1]);
});

test('keeps accepting fixes after the clock is set back', () => {
  const fix = buildFix(ORIGIN, { timestamp: NOW - HOUR_MS });

  expect(filterFix({ ...EMPTY_FIX_FILTER, fix: FIRST_FIX }, fix, NOW - HOUR_MS).fix).toBe(fix);
});
