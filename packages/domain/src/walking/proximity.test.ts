import { buildActiveDog, buildPoint, ORIGIN } from '../../../../tests/support/walking/builders';
import { MINUTE_MS } from '../core/time';
import { findProximityAlert, recordEncounters } from './proximity';

const WALKER = { ...ORIGIN, headingDeg: 0 };
const REX = buildActiveDog('Rex', buildPoint(0, 149), ['reactive']);
const LUNA = buildActiveDog('Luna', buildPoint(0, 40));

it('raises no alert beyond 150 m', () => {
  expect(findProximityAlert([buildActiveDog('Far', buildPoint(0, 151))], WALKER, [], 0)).toBeNull();
});

it('puts a dog with a warning before a nearer one', () => {
  expect(findProximityAlert([LUNA, REX], WALKER, [], 0)?.dogs).toMatchObject([REX, LUNA]);
});

it.each([
  [350, 'ahead'],
  [100, 'behind'],
  [null, 'unknown'],
])('with heading %p, calls a dog to the north %s', (headingDeg, direction) => {
  expect(findProximityAlert([REX], { ...ORIGIN, headingDeg }, [], 0)?.dogs).toMatchObject([
    { direction },
  ]);
});

it('keeps a separate cooldown for each dog', () => {
  const alert = findProximityAlert(
    [REX, LUNA],
    WALKER,
    [{ dog: REX, alertedAt: 0 }],
    15 * MINUTE_MS - 1,
  );

  expect(alert?.dogs).toMatchObject([LUNA]);
});

it('keeps one encounter for a dog that alerts twice', () => {
  const encounters = recordEncounters([{ dog: REX, alertedAt: 0 }], {
    dogs: [{ ...REX, direction: 'ahead' }],
    raisedAt: 1,
  });

  expect(encounters).toMatchObject([{ dog: { id: REX.id }, alertedAt: 1 }]);
});
