import type { DogSummary } from '@crosspaws/domain/dogs/dog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/core/use-theme';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { getPlaceholderTone } from '../ui/placeholder-tone';
import { StoredImage } from '../ui/StoredImage';

interface DogCoverPhotoProps {
  dog: Pick<DogSummary, 'name' | 'photoUrl'>;
}

export function DogCoverPhoto({ dog }: DogCoverPhotoProps) {
  const { t } = useTranslation('dogs');
  const { background, foreground } = useTheme().tones[getPlaceholderTone(dog.name)];

  return (
    <StoredImage
      url={dog.photoUrl}
      size="full"
      label={t('profile.photo', { name: dog.name })}
      style={styles.photo}
      fallback={
        <View style={[styles.placeholder, { backgroundColor: background }]}>
          <Icon name="dog" size={sizes.avatarHuge} color={foreground} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
