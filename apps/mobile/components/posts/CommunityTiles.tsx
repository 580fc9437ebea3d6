import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNearbyListings } from '../../hooks/adoption/use-nearby-listings';
import { useJoinedCircleIds, useOwnMemberships } from '../../hooks/circles/use-circles';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { MAX_LISTING_RADIUS_M } from '../../lib/adoption/adoption-queries';
import { getCountOptions, type CountedList } from '../../lib/i18n/list-count';
import { spacing } from '../../theme/tokens';
import { SitRequestCount } from '../sit-requests/SitRequestCount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface CommunityTileProps extends ComponentProps<typeof IconTile> {
  routeName: 'LostDogs' | 'Circles' | 'SitRequests' | 'Adoption';
  /** An empty list shows a description, because one that is loading or offline is empty too. */
  list: CountedList;
}

function CommunityTile({ routeName, list, ...iconProps }: CommunityTileProps) {
  const { t } = useTranslation('posts');
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const title = t(`tiles.${routeName}.title`);
  const subtitle = t(`tiles.${routeName}.count`, getCountOptions(list));

  return (
    <Card
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate(routeName)}
      style={[styles.tile, isTextLarge && styles.wideTile]}
    >
      <IconTile {...iconProps} />
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
    </Card>
  );
}

export function CommunityTiles() {
  const reports = useNearbyLostReports();
  const circles = { items: useJoinedCircleIds(), hasMore: useOwnMemberships().hasMore };
  const listings = useNearbyListings(MAX_LISTING_RADIUS_M, 'available');

  return (
    <View style={styles.grid}>
      <CommunityTile routeName="LostDogs" icon="map-marker-alert" tone="red" list={reports} />
      <CommunityTile routeName="Circles" icon="account-group" tone="blue" list={circles} />
      <SitRequestCount>
        {(requests) => (
          <CommunityTile routeName="SitRequests" icon="home-heart" tone="purple" list={requests} />
        )}
      </SitRequestCount>
      <CommunityTile routeName="Adoption" icon="heart" tone="green" list={listings} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  wideTile: { flexBasis: '100%' },
  text: { flex: 1 },
});
