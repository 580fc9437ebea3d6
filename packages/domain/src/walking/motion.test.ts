import {
  buildActiveDog,
  buildMovingDog,
  buildPoint,
  ORIGIN,
} from '../../../../tests/support/walking/builders';
import { getDistanceM } from '../geo/point';
import { estimateMotion, STATIONARY, toMovingPoint } from './motion';

/** `line` is "east,north …" in metres, at 20 s intervals that end at time 0. */
function buildTrail(line: string) {
  return line.split(' ').map((position, index, positions) => {
    const [eastM, northM] = position.split(',').map(Number);
    return { ...buildPoint(eastM, northM), recordedAt: 20_000 * (index + 1 - positions.length) };
  });
}

test('estimates the speed of a steady walk', () => {
  expect(estimateMotion(buildTrail('0,0 21,0 42,0 63,0'), 0)?.speedMPerS).toBeCloseTo(1.05);
});

test('takes the course from after the latest corner', () => {
  expect(estimateMotion(buildTrail('0,0 0,25 0,50 25,50 50,50'), 0)?.courseDeg).toBeCloseTo(90, 0);
});

test('keeps the course through a pause', () => {
  expect(estimateMotion(buildTrail('0,0 25,0 50,0 52,3 49,0'), 0)?.courseDeg).toBeCloseTo(90, 0);
});

test('treats GPS noise as staying put', () => {
  expect(estimateMotion(buildTrail('0,0 8,-5 -6,7 5,5 -7,-8'), 0)).toEqual(STATIONARY);
});

test.each([
  ['one point', '0,0', 0],
  ['two close points', '0,0 8,0', 0],
  ['a ride', '0,0 200,0 400,0', 0],
  ['a trail that stopped updating', '0,0 25,0 50,0', 61_000],
])('makes no estimate from %s', (_description, line, now) => {
  expect(estimateMotion(buildTrail(line), now)).toBeNull();
});

test('advances a shared point by its age', () => {
  const dog = buildMovingDog(buildActiveDog('Rex', ORIGIN), 90);

  const { point } = toMovingPoint(dog, dog.updatedAt + 20_000);

  expect(getDistanceM(point, buildPoint(21, 0))).toBeCloseTo(0);
});
