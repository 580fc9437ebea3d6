import { movePoint } from '@crosspaws/domain/geo/point';
import { MAX_PLACE_COUNT, selectWalkPlaces } from './walk-places';

const CENTER = { lat: -34.9, lng: -56.16 };

function buildWalk(distanceM: number, startAt: number, participantId = 'other') {
  return { ...movePoint(CENTER, distanceM, 0), startAt, participantIds: [participantId] };
}

const EARLY_WALKS = Array.from({ length: MAX_PLACE_COUNT }, (_, index) =>
  buildWalk(500 + index * 10, index),
);

test('pins a close walk that starts after all the others', () => {
  const closeWalk = buildWalk(50, 100);

  const { places } = selectWalkPlaces([...EARLY_WALKS, closeWalk], CENTER, 'ana');

  expect(places).toContainEqual([closeWalk]);
});

test("pins the user's own walk at any distance", () => {
  const ownWalk = buildWalk(4000, 100, 'ana');

  const { places } = selectWalkPlaces([...EARLY_WALKS, ownWalk], CENTER, 'ana');

  expect(places).toContainEqual([ownWalk]);
});

test('returns the walks that get no pin', () => {
  const distantWalk = buildWalk(4000, 0);

  const { remainingWalks } = selectWalkPlaces([distantWalk, ...EARLY_WALKS], CENTER, 'ana');

  expect(remainingWalks).toEqual([distantWalk]);
});

test('orders the walks of one place by start', () => {
  const [later, earlier] = [buildWalk(50, 2), buildWalk(50, 1)];

  expect(selectWalkPlaces([later, earlier], CENTER, 'ana').places).toEqual([[earlier, later]]);
});
