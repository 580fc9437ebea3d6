import type { Dog } from '@crosspaws/domain/dogs/dog';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { formatDogTraits } from '../../lib/dogs/dog-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { LinkedText } from '../ui/LinkedText';
import { TemperamentTags } from './TemperamentTags';

interface DogIntroductionProps {
  dog: Synced<Dog>;
}

export function DogIntroduction({ dog }: DogIntroductionProps) {
  const now = useNow();

  return (
    <View style={styles.container}>
      <View>
        <AppText role="heading" variant="largeTitle">
          {dog.name}
        </AppText>
        <AppText variant="secondary">{formatDogTraits(dog, now)}</AppText>
      </View>
      <TemperamentTags temperaments={dog.temperament} />
      {dog.bio !== '' && <LinkedText text={dog.bio} />}
      <WriteStatusLabel status={dog.writeStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
