import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdoptionToolbar } from '../../components/adoption/AdoptionToolbar';
import { ListingCard } from '../../components/adoption/ListingCard';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useIsTextLarge } from '../../components/ui/use-is-text-large';
import { useAdoptionViewModel } from '../../hooks/adoption/use-adoption-view-model';
import { useNearbyCenter } from '../../hooks/map/use-nearby-center';
import type { ScreenProps } from '../../navigation/route-params';

export function AdoptionScreen({ navigation }: ScreenProps<'Adoption'>) {
  const { t } = useTranslation('adoption');
  const adoption = useAdoptionViewModel();
  const { listings, activeFilterCount, clearFilters } = adoption;
  const origin = useNearbyCenter();
  const isGrid = !useIsTextLarge();
  const listAction = {
    label: t('listDog'),
    onPress: () => navigation.navigate('ListingEditor', {}),
  };

  const emptyState =
    activeFilterCount > 0 ? (
      <StateMessage
        icon="filter-variant"
        title={t('filters.emptyTitle')}
        message={t('filters.emptyMessage')}
        action={{ label: t('filters.clear'), onPress: clearFilters }}
      />
    ) : (
      <StateMessage
        icon="heart"
        tone="green"
        title={t('browse.emptyTitle')}
        message={t('browse.emptyMessage')}
        action={listAction}
      />
    );

  return (
    <Screen title={t('title')} headerAction={<IconButton icon="plus" {...listAction} />}>
      <LiveFlatList
        // A mounted FlatList cannot change `numColumns`.
        key={String(isGrid)}
        list={listings}
        numColumns={isGrid ? 2 : 1}
        columnWrapperStyle={isGrid ? styles.gridRow : undefined}
        renderItem={({ item }) => (
          <View style={isGrid && styles.gridCell}>
            <ListingCard
              listing={item}
              origin={origin}
              onPress={() => navigation.navigate('Listing', { listingId: item.id })}
            />
          </View>
        )}
        ListHeaderComponent={<AdoptionToolbar adoption={adoption} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gridRow: { justifyContent: 'space-between' },
  gridCell: { width: '48.3%' },
});
