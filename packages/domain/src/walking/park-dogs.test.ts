import { buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { countDogsInPark } from './park-dogs';
import type { Park } from './route';

const PARK: Park = {
  ...ORIGIN,
  id: 'way-1',
  name: 'Western Park',
  otherNames: [],
  isDogPark: false,
  isFenced: false,
  leadRule: null,
  areaM2: 0,
  outline: [
    [buildPoint(-500, -200), buildPoint(500, -200), buildPoint(500, 200), buildPoint(-500, 200)],
  ],
};

test.each([
  ['in the middle', ORIGIN, 1],
  ['offset just outside the closing edge', buildPoint(-575, 0), 1],
  ['further outside than any offset', buildPoint(0, 290), 0],
])('counts a dog %s', (_location, point, expectedCount) => {
  expect(countDogsInPark(PARK, [point])).toBe(expectedCount);
});

test('counts the dogs around a park that has no outline', () => {
  expect(countDogsInPark({ ...PARK, outline: [] }, [buildPoint(70, 0), buildPoint(90, 0)])).toBe(1);
});
