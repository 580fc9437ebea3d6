import {
  buildActiveDog,
  buildMovingDog,
  buildPoint,
  ORIGIN,
} from '../../../../tests/support/walking/builders';
import { getAvoidance } from './avoidance';
import { STATIONARY } from './motion';
import { listCloseDogs, recordEncounters } from './proximity';

const WALKER = { ...ORIGIN, headingDeg: 0, upcomingDogIds: [], avoidance: getAvoidance([], []) };
const REX = buildActiveDog('Rex', buildPoint(0, 149), ['reactive']);
const LUNA = buildActiveDog('Luna', buildPoint(0, 40));

test('lists no dog beyond 150 m', () => {
  expect(listCloseDogs([buildActiveDog('Far', buildPoint(0, 151))], WALKER)).toEqual([]);
});

test('puts a dog with a warning before a nearer one', () => {
  expect(listCloseDogs([LUNA, REX], WALKER)).toMatchObject([REX, LUNA]);
});

test.each([
  [350, 'ahead'],
  [120, 'behind'],
  [95, 'unknown'],
  [null, 'unknown'],
])('with heading %p, calls a dog to the north %s', (headingDeg, direction) => {
  expect(listCloseDogs([REX], { ...WALKER, headingDeg })).toMatchObject([{ direction }]);
});

test('calls a dog on the remaining route ahead, whatever the heading', () => {
  const walker = { ...WALKER, headingDeg: 180, upcomingDogIds: [REX.id] };

  expect(listCloseDogs([REX], walker)).toMatchObject([{ direction: 'ahead' }]);
});

test('gives no direction for a dog that is nearer than its offset', () => {
  const dog = buildActiveDog('Miso', buildPoint(0, 20));
  const walker = { ...WALKER, upcomingDogIds: [dog.id] };

  expect(listCloseDogs([dog], walker)).toMatchObject([{ direction: 'unknown' }]);
});

test('a marked dog is a warning', () => {
  const walker = { ...WALKER, avoidance: getAvoidance([], [LUNA.id]) };

  expect(listCloseDogs([LUNA], walker)).toMatchObject([{ isWarning: true }]);
});

describe('for the owner of a reactive dog', () => {
  const walker = { ...WALKER, avoidance: getAvoidance([REX], []) };
  const dogAhead = buildActiveDog('Miso', buildPoint(0, 120));
  const dogBehind = buildActiveDog('Miso', buildPoint(0, -120));

  test.each([
    ['is oncoming', buildMovingDog(dogAhead, 180)],
    ['follows', buildMovingDog(dogBehind, 0)],
    ['stands ahead', { ...dogAhead, motion: STATIONARY }],
    ['has an unknown motion', dogBehind],
    ['is too near to tell', buildMovingDog(LUNA, 0)],
  ])('a friendly dog that %s is a warning', (_description, dog) => {
    expect(listCloseDogs([dog], walker)).toMatchObject([{ isWarning: true }]);
  });

  test.each([
    ['walks away', buildMovingDog(dogBehind, 180)],
    ['stands behind', { ...dogBehind, motion: STATIONARY }],
  ])('a friendly dog that %s is no warning', (_description, dog) => {
    expect(listCloseDogs([dog], walker)).toMatchObject([{ isWarning: false }]);
  });
});

test('keeps one encounter for a dog that alerts twice', () => {
  expect(recordEncounters([{ dog: REX, alertedAt: 0 }], [REX], 1)).toMatchObject([
    { dog: { id: REX.id }, alertedAt: 1 },
  ]);
});
