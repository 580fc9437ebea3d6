import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNearbyCenter } from '../../hooks/map/use-nearby-center';
import { formatListingArea, formatListingTraits } from '../../lib/adoption/listing-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { radii, sizes, spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import type { MenuItem } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { HeroScreen } from '../ui/HeroScreen';
import { LinkedText } from '../ui/LinkedText';
import { OverflowMenu } from '../ui/OverflowMenu';
import { PhotoViewer } from '../ui/PhotoViewer';
import { StoredImage } from '../ui/StoredImage';
import { Touchable } from '../ui/Touchable';
import { ListingAttributes } from './ListingAttributes';
import { ListingStatusTag } from './ListingStatusTag';

interface ListingPhotosProps {
  listing: Listing;
  onSelect: (index: number) => void;
}

function ListingPhotos({ listing: { name, photoUrls }, onSelect }: ListingPhotosProps) {
  const { t } = useTranslation('adoption');

  return (
    <View style={styles.photos}>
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

interface ListingPageProps {
  listing: Synced<Listing>;
  menuItems: readonly MenuItem[];
  /** Rendered between the heading and the description. */
  summary: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** The part of a listing's screen that the lister and visitors share. */
export function ListingPage({ listing, menuItems, summary, footer, children }: ListingPageProps) {
  const { t } = useTranslation('adoption');
  const origin = useNearbyCenter();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { name, photoUrls } = listing;

  const hero = (
    <Touchable
      aria-label={t('listing.viewPhotos', { name })}
      onPress={() => setViewedIndex(0)}
      style={styles.fill}
    >
      <StoredImage url={photoUrls[0]} size="full" style={styles.fill} />
    </Touchable>
  );

  return (
    <HeroScreen
      title={name}
      isHeroFaded
      hero={hero}
      headerAction={<OverflowMenu items={menuItems} />}
      footer={footer}
    >
      <View>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="largeTitle" style={styles.fill}>
            {name}
          </AppText>
          <ListingStatusTag status={listing.status} />
        </View>
        <AppText variant="secondary">{formatListingTraits(listing)}</AppText>
        <AppText variant="secondary">{formatListingArea(listing, origin)}</AppText>
        <WriteStatusLabel status={listing.writeStatus} />
      </View>
      {summary}
      <LinkedText text={listing.description} selectable />
      {photoUrls.length > 1 && <ListingPhotos listing={listing} onSelect={setViewedIndex} />}
      <ListingAttributes listing={listing} />
      {children}
      {viewedIndex !== null && (
        <PhotoViewer
          urls={photoUrls}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: sizes.avatarLarge, height: sizes.avatarLarge, borderRadius: radii.md },
});
