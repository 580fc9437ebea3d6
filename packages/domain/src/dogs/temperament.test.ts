import { getPrimaryTemperament } from './temperament';

test('a warning tag takes precedence over earlier tags', () => {
  expect(getPrimaryTemperament(['playful', 'reactive'])).toBe('reactive');
});

test('the first tag is primary when none is a warning', () => {
  expect(getPrimaryTemperament(['shy', 'calm'])).toBe('shy');
});
