import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { getPrimaryTemperament } from '@crosspaws/domain/dogs/temperament';
import { i18n } from '../i18n/i18n';

/** Null when the owner declared none. */
export function formatPrimaryTemperament(dog: DogSummary): string | null {
  const temperament = getPrimaryTemperament(dog.temperament);
  return temperament ? i18n.t(`temperament.${temperament}`, { ns: 'dogs' }) : null;
}
