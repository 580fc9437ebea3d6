import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import type { Detour } from '../../lib/walking/route-requests';
import { unionBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import type { DetourOffer } from '../../hooks/walking/use-detour-offer';
import { formatNameList } from '../../lib/i18n/format';
import { AppText } from '../ui/AppText';

function formatDogNames(dogs: DogSummary[]): string {
  return formatNameList(dogs.map(({ name }) => name));
}

interface DetourNoteProps {
  offer: DetourOffer;
  acceptedDetour?: Detour | null;
}

/** Names the dogs that a detour avoids, and those that it cannot. */
export function DetourNote({ offer, acceptedDetour }: DetourNoteProps) {
  const { t } = useTranslation('walking');
  const unavoidedDogs = unionBy(
    offer.unavoidedDogs,
    acceptedDetour?.unavoidedDogs ?? [],
    ({ id }) => id,
  );

  return (
    <>
      {acceptedDetour && (
        <AppText variant="caption" tone="green" isStrong>
          {t('detour.avoiding', { names: formatDogNames(acceptedDetour.avoidedDogs) })}
        </AppText>
      )}
      {unavoidedDogs.length > 0 && (
        <AppText variant="caption" tone="amber" isStrong>
          {t('detour.unavoided', { names: formatDogNames(unavoidedDogs) })}
        </AppText>
      )}
      {offer.hasFailed && <AppText variant="caption">{t('detour.error')}</AppText>}
    </>
  );
}
