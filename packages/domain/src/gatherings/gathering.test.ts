import { DAY_MS } from '../core/time';
import { getStartErrorCode } from './gathering';

const NOW = Date.UTC(2027, 0, 8);

describe('getStartErrorCode', () => {
  test.each([
    [0, 'start-in-past'],
    [1, null],
    [60 * DAY_MS, null],
    [60 * DAY_MS + 1, 'start-too-late'],
  ])('maps a start %i ms from now to %s', (offsetMs, expectedCode) => {
    expect(getStartErrorCode(NOW + offsetMs, NOW)).toBe(expectedCode);
  });

  test('accepts a past start that is already saved', () => {
    expect(getStartErrorCode(NOW - 1, NOW, NOW - 1)).toBeNull();
  });
});
