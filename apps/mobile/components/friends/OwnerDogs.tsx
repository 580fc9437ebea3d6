import type { Dog } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useLiveList } from '../../hooks/core/use-live-list';
import { getOwnerDogsQuery } from '../../lib/dogs/dog-queries';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';
import { TemperamentTags } from '../dogs/TemperamentTags';
import { LoadStateView } from '../offline/LoadStateView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface OwnerDogCardProps {
  dog: Dog;
}

interface OwnerDogsProps {
  ownerId: string;
}

function OwnerDogCard({ dog }: OwnerDogCardProps) {
  const navigation = useAppNavigation();

  return (
    <Card onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}>
      <View style={styles.summary}>
        <DogPortrait dog={dog} size={sizes.avatarHuge} />
        <View style={styles.details}>
          <View>
            <AppText variant="title">{dog.name}</AppText>
            {dog.breed !== '' && <AppText variant="secondary">{dog.breed}</AppText>}
          </View>
          <TemperamentTags temperaments={dog.temperament} />
        </View>
      </View>
      {dog.bio !== '' && <AppText variant="secondary">{dog.bio}</AppText>}
    </Card>
  );
}

export function OwnerDogs({ ownerId }: OwnerDogsProps) {
  const { t } = useTranslation('friends');
  const dogs = useLiveList(getOwnerDogsQuery(ownerId));

  if (dogs.status !== 'ready') return <LoadStateView state={dogs} />;
  if (dogs.items.length === 0) {
    return (
      <ListGroup>
        <ListRow title={t('profile.noDogs')} leading={<IconTile icon="paw" tone="neutral" />} />
      </ListGroup>
    );
  }
  return dogs.items.map((dog) => <OwnerDogCard key={dog.id} dog={dog} />);
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: spacing.sm },
});
