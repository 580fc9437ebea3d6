import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';

interface ListingPhotosProps {
  listing: Listing;
  onSelect: (index: number) => void;
}

export function ListingPhotos({ listing: { name, photoUrls }, onSelect }: ListingPhotosProps) {
  const { t } = useTranslation('adoption');

  return (
    <View style={styles.row}>
      {photoUrls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('listing.photo', { name, position: index + 1, total: photoUrls.length })}
          onPress={() => onSelect(index)}
        >
          <StoredImage url={url} size="small" style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: sizes.avatarLarge, height: sizes.avatarLarge, borderRadius: radii.md },
});
