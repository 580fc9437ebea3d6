import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { DogCoverPhoto } from '../dogs/DogCoverPhoto';
import { PhotoButton } from '../ui/PhotoButton';

interface PhotoHeroProps {
  dog: Pick<DogSummary, 'name' | 'photoUrl'>;
  label: string;
}

/** Opens the uncropped photo, since a marking outside the crop can identify the dog. */
export function PhotoHero({ dog, label }: PhotoHeroProps) {
  if (dog.photoUrl === null) return <DogCoverPhoto dog={dog} />;
  return (
    <PhotoButton url={dog.photoUrl} label={label}>
      <View style={styles.frame}>
        <DogCoverPhoto dog={dog} />
      </View>
    </PhotoButton>
  );
}

const styles = StyleSheet.create({
  frame: { height: sizes.hero },
});
