import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingCard } from '../../components/adoption/ListingCard';
import { ListingFilterBar } from '../../components/adoption/ListingFilterBar';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useIsTextLarge } from '../../components/ui/use-is-text-large';
import { useAdoptionViewModel } from '../../hooks/adoption/use-adoption-view-model';
import { useNearbyCenter } from '../../hooks/map/use-nearby-center';
import type { ScreenProps } from '../../navigation/route-params';

export function AdoptionScreen({ navigation }: ScreenProps<'Adoption'>) {
  const { t } = useTranslation('adoption');
  const { listings, filters, setFilters, isFiltered, clearFilters } = useAdoptionViewModel();
  const origin = useNearbyCenter();
  const isGrid = !useIsTextLarge();
  const listAction = {
    label: t('listDog'),
    onPress: () => navigation.navigate('ListingEditor', {}),
  };

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('myApplications.title')}
        onPress={() => navigation.navigate('MyApplications')}
      />
      <Button
        variant="secondary"
        label={t('myListings.title')}
        onPress={() => navigation.navigate('MyListings')}
      />
    </ButtonRow>
  );
  const emptyState = isFiltered ? (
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
    <Screen
      title={t('title')}
      headerAction={<IconButton icon="plus" {...listAction} />}
      footer={footer}
    >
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
        ListHeaderComponent={<ListingFilterBar filters={filters} onChange={setFilters} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gridRow: { justifyContent: 'space-between' },
  gridCell: { width: '48.3%' },
});
