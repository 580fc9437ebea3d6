import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { retraceTrack } from './retrace';

const CORNER = buildPoint(0, 200);
const END = buildPoint(300, 200);

test('reverses the track', () => {
  expect(retraceTrack([ORIGIN, CORNER, END])?.polyline).toEqual([END, CORNER, ORIGIN]);
});

test('omits a spur that returned to the track', () => {
  const track = [ORIGIN, CORNER, buildPoint(0, 600), buildPoint(5, 200), END];

  expect(retraceTrack(track)?.distanceM).toBeCloseTo(500, 0);
});

test('returns null for a single point', () => {
  expect(retraceTrack([ORIGIN])).toBeNull();
});
