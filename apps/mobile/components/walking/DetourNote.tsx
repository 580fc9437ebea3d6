import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { formatDogNames } from '../../lib/walking/detour-text';
import { AppText } from '../ui/AppText';

interface DetourNoteProps {
  unavoidedDogs: DogSummary[];
  hasFailed: boolean;
}

/** Says why a dog in the way has no detour. */
export function DetourNote({ unavoidedDogs, hasFailed }: DetourNoteProps) {
  const { t } = useTranslation('walking');
  if (hasFailed) return <AppText variant="caption">{t('detour.error')}</AppText>;
  if (unavoidedDogs.length === 0) return null;

  return (
    <AppText variant="caption" tone="amber" isStrong>
      {t('detour.unavoided', { names: formatDogNames(unavoidedDogs) })}
    </AppText>
  );
}
