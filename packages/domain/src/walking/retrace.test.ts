import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { retraceTrack } from './retrace';

const CORNER = buildPoint(0, 200);
const END = buildPoint(300, 200);

test('reverses the track', () => {
  expect(retraceTrack([ORIGIN, CORNER, END], 1).polyline).toEqual([END, CORNER, ORIGIN]);
});

test('turns the opposite way at a corner', () => {
  expect(retraceTrack([ORIGIN, CORNER, END], 1).turns).toMatchObject([
    { direction: 'left', offsetM: expect.closeTo(300) },
  ]);
});

test('omits a spur that returned to the track', () => {
  const track = [ORIGIN, buildPoint(0, 600), buildPoint(5, 200), END];

  expect(retraceTrack(track, 1).distanceM).toBeCloseTo(500, 0);
});

test('has no length at the end of a closed track', () => {
  expect(retraceTrack([ORIGIN, CORNER, END, ORIGIN], 1).distanceM).toBeCloseTo(0);
});
