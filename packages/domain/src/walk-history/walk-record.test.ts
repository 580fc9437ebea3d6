import { buildWalkRecord } from '../../../../tests/support/walking/walk-records';
import { estimateOwnPaceMPerS } from './walk-record';

test.each([
  ['is unknown after two walks', [1, 1], null],
  ['skips walks that were too short to measure', [1, null, 1], null],
  ['is the median of three walks', [1, 3, 1.1], 1.1],
  ['has a lower bound', [0.3, 0.3, 0.3], 0.7],
  ['has an upper bound', [4, 4, 4], 2],
  ['follows the latest ten walks', [...Array(10).fill(1), ...Array(10).fill(1.6)], 1],
])('the own pace %s', (_description, paces: (number | null)[], expectedMPerS) => {
  const records = paces.map((paceMPerS) => buildWalkRecord({ paceMPerS }));

  expect(estimateOwnPaceMPerS(records)).toBe(expectedMPerS);
});
