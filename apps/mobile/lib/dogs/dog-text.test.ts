import { buildDog } from '../../../../tests/support/documents';
import { i18n } from '../i18n/i18n';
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
});
