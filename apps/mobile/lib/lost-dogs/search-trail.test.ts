import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import { getMetresPerPt } from '../map/cameras';
import { listTrailPoints, LOST_PIN_SIZE, placeTrailPins } from './search-trail';

const LAST_SEEN_POINT = { lat: -34.91, lng: -56.16 };
const SIGHTING_POINT = movePoint(LAST_SEEN_POINT, 600, 90);
const VIEWPORT = { center: LAST_SEEN_POINT, zoom: 15 };

function placeSighting(point: typeof LAST_SEEN_POINT) {
  const lastSeenPin = { point: LAST_SEEN_POINT, caption: 'Last seen' };
  return placeTrailPins(lastSeenPin, [{ point }], {
    viewport: VIEWPORT,
    viewportSize: { width: 360, height: 240 },
    fontScale: 1,
  }).sightings[0].point;
}

test.each([
  ['a later sighting', 1000, SIGHTING_POINT],
  ['a last-seen point that was updated after a sighting', 3000, LAST_SEEN_POINT],
])('the trail ends at %s', (_title, lastSeenAt, expectedPoint) => {
  const trail = listTrailPoints({ ...LAST_SEEN_POINT, lastSeenAt }, [
    { ...SIGHTING_POINT, seenAt: 2000 },
  ]);

  expect(trail.at(-1)).toEqual(expectedPoint);
});

test('a sighting at the last-seen point is drawn beside its pin', () => {
  const offsetM = getDistanceM(LAST_SEEN_POINT, placeSighting(LAST_SEEN_POINT));

  expect(offsetM / getMetresPerPt(VIEWPORT)).toBeGreaterThan(LOST_PIN_SIZE.width / 2);
});

test('a sighting elsewhere is drawn at its point', () => {
  expect(placeSighting(SIGHTING_POINT)).toEqual(SIGHTING_POINT);
});
