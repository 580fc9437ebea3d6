import { buildCloseDog } from '../../../../tests/support/walking/builders';
import { formatProximityAlert } from './alert-text';

test('names the warning temperament of a dog that has several', () => {
  const dog = buildCloseDog('Rex', { direction: 'behind', temperament: ['playful', 'reactive'] });

  expect(formatProximityAlert([dog], 'behind')).toEqual({
    title: 'Rex is close, behind you',
    body: 'Reactive. Keep walking to stay clear.',
  });
});

test('claims nothing that is unknown', () => {
  const dog = buildCloseDog('Rex', { direction: 'unknown', temperament: [] });

  expect(formatProximityAlert([dog], null)).toEqual({
    title: 'Rex is close',
    body: 'Temperament not given.',
  });
});

test('names the first three dogs of a group', () => {
  const dogs = ['Rex', 'Luna', 'Miso', 'Toby'].map((name) =>
    buildCloseDog(name, { temperament: ['calm'] }),
  );

  expect(formatProximityAlert(dogs, null)).toEqual({
    title: '4 dogs are close',
    body: 'Rex (Calm) is ahead. Luna (Calm) is ahead. Miso (Calm) is ahead. And 1 more.',
  });
});
