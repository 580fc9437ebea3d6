import { range } from 'es-toolkit/math/range';
import { buildCloseDog } from '../../../../tests/support/walking/builders';
import { SECOND_MS } from '../core/time';
import { decideAlert, type AlertLevel, type AlertRecord } from './alert-policy';
import type { CloseDog } from './proximity';

const MISO = buildCloseDog('Miso');
const LUNA = buildCloseDog('Luna', { isFriend: true });
const REX = buildCloseDog('Rex', { isWarning: true });

/** What happens at each `[seconds, close dogs]`. */
function listOutcomes(
  steps: [number, CloseDog[]][],
  level: AlertLevel = 'all',
  isAvoidingAllDogs = false,
) {
  let history: AlertRecord[] = [];
  return steps.map(([timeS, dogs]) => {
    const decision = decideAlert(dogs, { level, history, isAvoidingAllDogs }, timeS * SECOND_MS);
    if (!decision) return 'nothing';
    history = decision.history;
    return decision.shouldVibrate ? 'vibration' : 'banner';
  });
}

test('alerts for a dog once in 15 minutes', () => {
  expect(listOutcomes([0, 899, 900].map((timeS) => [timeS, [REX]]))).toEqual([
    'vibration',
    'nothing',
    'vibration',
  ]);
});

test.each([
  [59, 'banner'],
  [60, 'vibration'],
])('a second dog after %d s causes a %s', (timeS, outcome) => {
  expect(
    listOutcomes([
      [0, [MISO]],
      [timeS, [LUNA]],
    ]),
  ).toEqual(['vibration', outcome]);
});

test('a warning vibrates at once in a crowd', () => {
  const crowd = range(20).map((index) => buildCloseDog(`Dog-${index}`));

  expect(
    listOutcomes([
      [0, crowd],
      [1, [...crowd, REX]],
    ]),
  ).toEqual(['vibration', 'vibration']);
});

describe.each([40, 177])('%d dogs in half an hour', (dogCount) => {
  const outcomes = listOutcomes(
    range(dogCount).map((index) => [(1800 * index) / dogCount, [buildCloseDog(`Dog-${index}`)]]),
  );

  test('all reach the banner', () => {
    expect(outcomes).not.toContain('nothing');
  });

  test('vibrate at most four times', () => {
    expect(outcomes.filter((outcome) => outcome === 'vibration').length).toBeLessThanOrEqual(4);
  });
});

test.each<[AlertLevel, string[]]>([
  ['all', ['vibration', 'vibration', 'vibration']],
  ['friends', ['banner', 'vibration', 'vibration']],
  ['warnings', ['banner', 'banner', 'vibration']],
])("at level %s, a dog, a friend's dog and a warning cause %j", (level, outcomes) => {
  expect(
    listOutcomes(
      [MISO, LUNA, REX].map((dog, index) => [100 * index, [dog]]),
      level,
    ),
  ).toEqual(outcomes);
});

test('a dog that turns towards a reactive one vibrates then', () => {
  const steps: [number, CloseDog[]][] = [
    [0, [MISO]],
    [20, [{ ...MISO, isWarning: true }]],
  ];

  expect(listOutcomes(steps, 'all', true)).toEqual(['banner', 'vibration']);
});
