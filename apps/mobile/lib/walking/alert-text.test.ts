import type { Temperament } from '@crosspaws/domain/dogs/temperament';
import type { ProximityAlert } from '@crosspaws/domain/walking/proximity';
import { buildActiveDog, ORIGIN } from '../../../../tests/support/walking/builders';
import { formatProximityAlert } from './alert-text';

type AlertDog = ProximityAlert['dogs'][number];

function buildAlertDog(
  name: string,
  direction: AlertDog['direction'],
  temperament: Temperament[],
): AlertDog {
  return { ...buildActiveDog(name, ORIGIN, temperament), direction };
}

test('names the warning temperament of a dog that has several', () => {
  const dogs = [buildAlertDog('Rex', 'behind', ['playful', 'reactive'])];

  expect(formatProximityAlert({ dogs, raisedAt: 0 })).toEqual({
    title: 'Rex is close, behind you',
    body: 'Reactive. Give them some space.',
  });
});

test('claims nothing that is unknown', () => {
  const dogs = [buildAlertDog('Rex', 'unknown', [])];

  expect(formatProximityAlert({ dogs, raisedAt: 0 })).toEqual({
    title: 'Rex is close',
    body: 'Temperament not given.',
  });
});

test('names the first three dogs of a group', () => {
  const dogs = ['Rex', 'Luna', 'Miso', 'Toby'].map((name) =>
    buildAlertDog(name, 'ahead', ['calm']),
  );

  expect(formatProximityAlert({ dogs, raisedAt: 0 })).toEqual({
    title: '4 dogs are close',
    body: 'Rex (Calm) is ahead. Luna (Calm) is ahead. Miso (Calm) is ahead. And 1 more.',
  });
});
