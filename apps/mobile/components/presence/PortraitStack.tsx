import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';

const MAX_PORTRAIT_COUNT = 2;

interface PortraitStackProps {
  dogs: DogSummary[];
}

/** The first of `dogs`, overlapping the second. */
export function PortraitStack({ dogs }: PortraitStackProps) {
  const { colors } = useTheme();
  const backToFront = dogs.slice(0, MAX_PORTRAIT_COUNT).reverse();

  return (
    <View style={styles.stack}>
      {backToFront.map((dog, index) => (
        <View key={dog.id} style={index > 0 && styles.overlapping}>
          <DogPortrait dog={dog} ringColor={dogs.length > 1 ? colors.card : undefined} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row-reverse' },
  overlapping: { marginRight: -spacing.lg },
});
