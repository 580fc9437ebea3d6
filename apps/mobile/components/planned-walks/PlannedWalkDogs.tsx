import type { Guest } from '@crosspaws/domain/gatherings/agenda';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useLiveList } from '../../hooks/core/use-live-list';
import type { PlannedWalkViewModel } from '../../hooks/planned-walks/use-planned-walk-view-model';
import { getOwnerDogsQuery } from '../../lib/dogs/dog-queries';
import { spacing } from '../../theme/tokens';
import { DogChoiceChip } from '../dogs/DogChoiceChip';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTags } from '../dogs/TemperamentTags';
import { ChipGroup } from '../form/ChipGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

/** The dogs that one participant brings, indented under that participant's row. */
export function ParticipantDogs({ ownerId, dogIds }: Guest) {
  const navigation = useAppNavigation();
  const { items } = useLiveList(dogIds?.length === 0 ? null : getOwnerDogsQuery(ownerId));
  const dogs = items.filter(({ id }) => dogIds?.includes(id) ?? true);

  return (
    <View style={styles.dogs}>
      {dogs.map((dog) => (
        <ListRow
          key={dog.id}
          title={dog.name}
          leading={<DogPortrait dog={dog} />}
          onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
        >
          <TemperamentTags temperaments={dog.temperament} />
        </ListRow>
      ))}
    </View>
  );
}

interface GuestDogChoiceProps {
  viewModel: PlannedWalkViewModel;
}

export function GuestDogChoice({ viewModel }: GuestDogChoiceProps) {
  const { t } = useTranslation('planned-walks');
  const { ownDogs, comingDogIds, toggleDog } = viewModel;
  if (ownDogs.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('detail.ownDogs')} />
      <ChipGroup role="group" label={t('detail.ownDogs')}>
        {ownDogs.map((dog) => (
          <DogChoiceChip
            key={dog.id}
            dog={dog}
            role="checkbox"
            isSelected={comingDogIds.includes(dog.id)}
            onPress={() => toggleDog(dog.id)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  dogs: { paddingStart: spacing.xl },
});
