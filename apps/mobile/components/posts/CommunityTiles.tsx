import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNearbyListingCount } from '../../hooks/adoption/use-listing-count';
import { useJoinedCircleIds } from '../../hooks/circles/use-circles';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useNearbyLostReports } from '../../hooks/lost-dogs/use-nearby-lost-reports';
import { spacing } from '../../theme/tokens';
import { SitRequestCount } from '../sit-requests/SitRequestCount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface CommunityTileProps extends ComponentProps<typeof IconTile> {
  routeName: 'LostDogs' | 'Circles' | 'SitRequests' | 'Adoption';
  /** 0 shows a description, because a list that is loading or offline also counts 0. */
  count: number;
  /** True when `count` is a minimum. Its text then has the context `minimum`. */
  hasMore?: boolean;
}

function CommunityTile({ routeName, count, hasMore, ...iconProps }: CommunityTileProps) {
  const { t } = useTranslation('posts');
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const title = t(`tiles.${routeName}.title`);
  const context = hasMore && count > 0 ? 'minimum' : undefined;
  const subtitle = t(`tiles.${routeName}.count`, { count, context });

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
  const lostReports = useNearbyLostReports();
  const circleCount = useJoinedCircleIds().length;
  const listingCount = useNearbyListingCount();

  return (
    <View style={styles.grid}>
      <CommunityTile
        routeName="LostDogs"
        icon="map-marker-alert"
        tone="red"
        count={lostReports.items.length}
        hasMore={lostReports.hasMore}
      />
      <CommunityTile routeName="Circles" icon="account-group" tone="blue" count={circleCount} />
      <SitRequestCount>
        {(result) => (
          <CommunityTile routeName="SitRequests" icon="home-heart" tone="purple" {...result} />
        )}
      </SitRequestCount>
      <CommunityTile routeName="Adoption" icon="heart" tone="green" count={listingCount} />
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
