import { buildActiveDog, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { MINUTE_MS } from '../core/time';
import { findProximityAlert, recordEncounters } from './proximity';

const WALKER = { ...ORIGIN, headingDeg: 0, upcomingDogIds: [] };
const REX = buildActiveDog('Rex', buildPoint(0, 149), ['reactive']);
const LUNA = buildActiveDog('Luna', buildPoint(0, 40));

test('raises no alert beyond 150 m', () => {
  expect(findProximityAlert([buildActiveDog('Far', buildPoint(0, 151))], WALKER, [], 0)).toBeNull();
});

test('puts a dog with a warning before a nearer one', () => {
  expect(findProximityAlert([LUNA, REX], WALKER, [], 0)?.dogs).toMatchObject([REX, LUNA]);
});

test.each([
  [350, 'ahead'],
  [120, 'behind'],
  [95, 'unknown'],
  [null, 'unknown'],
])('with heading %p, calls a dog to the north %s', (headingDeg, direction) => {
  expect(findProximityAlert([REX], { ...WALKER, headingDeg }, [], 0)?.dogs).toMatchObject([
    { direction },
  ]);
});

test('calls a dog on the remaining route ahead, whatever the heading', () => {
  const walker = { ...WALKER, headingDeg: 180, upcomingDogIds: [REX.id] };

  expect(findProximityAlert([REX], walker, [], 0)?.dogs).toMatchObject([{ direction: 'ahead' }]);
});

test('gives no direction for a dog that is nearer than its offset', () => {
  const dog = buildActiveDog('Miso', buildPoint(0, 20));
  const walker = { ...WALKER, upcomingDogIds: [dog.id] };

  expect(findProximityAlert([dog], walker, [], 0)?.dogs).toMatchObject([{ direction: 'unknown' }]);
});

test('keeps a separate cooldown for each dog', () => {
  const alert = findProximityAlert(
    [REX, LUNA],
    WALKER,
    [{ dog: REX, alertedAt: 0 }],
    15 * MINUTE_MS - 1,
  );

  expect(alert?.dogs).toMatchObject([LUNA]);
});

test('keeps one encounter for a dog that alerts twice', () => {
  const encounters = recordEncounters([{ dog: REX, alertedAt: 0 }], {
    dogs: [{ ...REX, direction: 'ahead' }],
    raisedAt: 1,
  });

  expect(encounters).toMatchObject([{ dog: { id: REX.id }, alertedAt: 1 }]);
});
