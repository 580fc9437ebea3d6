import type { Listing } from '@crosspaws/domain/adoption/listing';
import type { Point } from '@crosspaws/domain/geo/point';
import { StyleSheet, View } from 'react-native';
import { formatListingAge, formatListingArea } from '../../lib/adoption/listing-text';
import { formatDogSize } from '../../lib/dogs/dog-text';
import type { Synced } from '../../lib/offline/pending-changes';
import { radii, spacing } from '../../theme/tokens';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StoredImage } from '../ui/StoredImage';
import { ListingStatusTag } from './ListingStatusTag';

interface ListingCardProps {
  listing: Synced<Listing>;
  origin: Point;
  onPress: () => void;
}

export function ListingCard({ listing, origin, onPress }: ListingCardProps) {
  const traits = [formatListingAge(listing), formatDogSize(listing.size, listing.sex)];

  return (
    <Card onPress={onPress} style={styles.card}>
      <StoredImage url={listing.photoUrls[0]} size="medium" style={styles.photo} />
      <View style={styles.text}>
        <AppText variant="headline">{listing.name}</AppText>
        <AppText variant="caption" color="text">
          {traits.join(' · ')}
        </AppText>
        <AppText variant="caption">{formatListingArea(listing, origin)}</AppText>
        <WriteStatusLabel status={listing.writeStatus} />
      </View>
      {listing.status !== 'available' && (
        <View style={styles.status}>
          <ListingStatusTag status={listing.status} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  photo: { aspectRatio: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  text: { alignItems: 'flex-start', gap: spacing.xxs, padding: spacing.md },
  status: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
