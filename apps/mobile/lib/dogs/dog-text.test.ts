import { buildDog } from '../../../../tests/support/documents';
import { i18n } from '../i18n/i18n';
import { spanishResources } from '../i18n/spanish-resources';
import { formatDogTraits } from './dog-text';

describe('in Spanish', () => {
  beforeEach(() => i18n.changeLanguage('es'));

  test.each([
    ['small', 'm', 'Pequeño · Macho'],
    ['small', 'f', 'Pequeña · Hembra'],
    ['medium', 'f', 'Mediana · Hembra'],
    ['large', 'f', 'Grande · Hembra'],
  ] as const)('the size %s agrees with the sex %s', (size, sex, expectedText) => {
    const dog = buildDog('owner', { breed: '', birthDate: null, size, sex });

    expect(formatDogTraits(dog, Date.now())).toBe(expectedText);
  });

  // Presence does not carry a dog's sex.
  test.each(Object.entries(spanishResources.dogs.temperament))(
    'the temperament %s has no gendered ending',
    (_temperament, label) => {
      expect(label).not.toMatch(/(o|a|ón)$/);
    },
  );
});
