import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes, spacing } from '../../theme/tokens';
import { DogPortrait } from '../dogs/DogPortrait';

const MAX_PORTRAIT_COUNT = 2;

interface PortraitStackProps {
  dogs: DogSummary[];
  /** Gives one portrait the width of two, which aligns the text of adjacent rows. */
  isWide?: boolean;
}

/** The first of `dogs`, overlapping the second. */
export function PortraitStack({ dogs, isWide }: PortraitStackProps) {
  const { colors } = useTheme();
  const backToFront = dogs.slice(0, MAX_PORTRAIT_COUNT).reverse();

  return (
    <View style={[styles.stack, isWide && styles.wide]}>
      {backToFront.map((dog, index) => (
        <View key={dog.id} style={index > 0 && styles.overlapping}>
          <DogPortrait
            dog={dog}
            size={dogs.length > 1 ? sizes.tile : sizes.avatar}
            ringColor={dogs.length > 1 ? colors.card : undefined}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row-reverse' },
  wide: { width: sizes.avatarWithRing, justifyContent: 'center' },
  overlapping: { marginRight: -spacing.lg },
});
