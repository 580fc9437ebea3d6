import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { xor } from 'es-toolkit/array/xor';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/core/use-session';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { useSharingControl } from '../../hooks/presence/use-sharing-control';
import { chooseDogs } from '../../lib/presence/sharing-storage';
import { formatDogNames } from '../../lib/walking/detour-text';
import { useSharingStore, type WalkAudience } from '../../stores/sharing-store';
import { DogChoiceChip } from '../dogs/DogChoiceChip';
import { ChipGroup } from '../form/ChipGroup';
import { PortraitStack } from '../presence/PortraitStack';
import { SharingSheet } from '../presence/SharingSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChoiceChip } from '../ui/ChoiceChip';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Separator } from '../ui/Separator';

const AUDIENCES: WalkAudience[] = ['public', 'friends', 'nobody'];

interface WalkDogsRowProps {
  dogs: DogSummary[];
  /** Null while the first walk's question is open. */
  audience: WalkAudience | null;
  onAudienceChange: (audience: WalkAudience) => void;
}

function WalkDogsSheet({
  dogs,
  audience,
  onAudienceChange,
  onClose,
}: WalkDogsRowProps & { onClose: () => void }) {
  const { t } = useTranslation(['walking', 'presence', 'common']);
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
      <AppText variant="label" role="heading">
        {t('presence:sheet.audience')}
      </AppText>
      <ChipGroup role="radiogroup" label={t('presence:sheet.audience')}>
        {AUDIENCES.map((value) => (
          <ChoiceChip
            key={value}
            label={t(`presence:sheet.${value}`)}
            isSelected={value === audience}
            onPress={() => onAudienceChange(value)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption">
        {audience ? t(`presence:sheet.${audience}Hint`) : t('presence:sheet.privacyMessage')}
      </AppText>
      <Button label={t('common:actions.done')} onPress={onClose} />
    </ModalSheet>
  );
}

/** Which of the user's dogs come on the walk, and who sees it. While sharing, it edits that period. */
export function WalkDogsRow(props: WalkDogsRowProps) {
  const { dogs, audience } = props;
  const { t } = useTranslation('walking');
  const isSharing = useSharingStore((state) => state.period !== null);
  const { isSheetOpen, openSheet, closeSheet } = useSharingControl();
  const visibility = useSharingStore((state) => state.choice.visibility);
  const myDogs = useMyDogs();
  const hasDogs = dogs.length > 0;
  if (myDogs.items.length === 0) return null;

  return (
    <>
      <Separator />
      <ListRow
        isFlush
        title={hasDogs ? t('ownDogs.with', { names: formatDogNames(dogs) }) : t('ownDogs.none')}
        subtitle={audience ? t(`audience.${audience}`) : t(`audience.question.${visibility}`)}
        leading={hasDogs ? <PortraitStack dogs={dogs} /> : <IconTile icon="walk" tone="teal" />}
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
          <WalkDogsSheet {...props} onClose={closeSheet} />
        ))}
    </>
  );
}
