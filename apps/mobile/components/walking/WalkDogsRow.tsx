import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/core/use-session';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { chooseDogs } from '../../lib/presence/sharing-storage';
import { formatDogNames } from '../../lib/walking/detour-text';
import { useSharingStore } from '../../stores/sharing-store';
import { DogChoiceChip } from '../dogs/DogChoiceChip';
import { ChipGroup } from '../form/ChipGroup';
import { PortraitStack } from '../presence/PortraitStack';
import { SharingSheet } from '../presence/SharingSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';

interface WalkDogsRowProps {
  /** Not empty. */
  dogs: DogSummary[];
}

function WalkDogsSheet({ dogs, onClose }: WalkDogsRowProps & { onClose: () => void }) {
  const { t } = useTranslation(['walking', 'common']);
  const session = useSession();
  const myDogs = useMyDogs();
  const chosenIds = dogs.map(({ id }) => id);

  function toggleDog(dogId: string) {
    const dogIds = xor(chosenIds, [dogId]);
    if (dogIds.length > 0) void chooseDogs(session, dogIds);
  }

  return (
    <ModalSheet onClose={onClose}>
      <AppText variant="title" role="heading">
        {t('ownDogs.title')}
      </AppText>
      <AppText variant="secondary">{t('ownDogs.hint')}</AppText>
      <ChipGroup role="group" label={t('ownDogs.title')}>
        {myDogs.items.map((dog) => (
          <DogChoiceChip
            key={dog.id}
            dog={dog}
            role="checkbox"
            isSelected={chosenIds.includes(dog.id)}
            onPress={() => toggleDog(dog.id)}
          />
        ))}
      </ChipGroup>
      <Button label={t('common:actions.done')} onPress={onClose} />
    </ModalSheet>
  );
}

/** Which of the user's dogs come on the walk. While sharing, they are the shared dogs. */
export function WalkDogsRow({ dogs }: WalkDogsRowProps) {
  const { t } = useTranslation('walking');
  const isSharing = useSharingStore((state) => state.period !== null);
  const { isSheetOpen, openSheet, closeSheet } = useSharingControl();

  return (
    <>
      <ListRow
        isFlush
        title={t('ownDogs.with', { names: formatDogNames(dogs) })}
        leading={<PortraitStack dogs={dogs} />}
        trailing={
          <AppText variant="secondary" color="accent" isStrong>
            {t('ownDogs.change')}
          </AppText>
        }
        onPress={openSheet}
      />
      {isSheetOpen &&
        (isSharing ? (
          <SharingSheet onClose={closeSheet} />
        ) : (
          <WalkDogsSheet dogs={dogs} onClose={closeSheet} />
        ))}
    </>
  );
}
