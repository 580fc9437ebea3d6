import { useTranslation } from 'react-i18next';
import { OwnListingRow } from '../../components/adoption/OwnListingRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOwnListings } from '../../hooks/adoption/use-listing';
import { useUnansweredApplications } from '../../hooks/adoption/use-unanswered-applications';
import type { ScreenProps } from '../../navigation/route-params';

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>) {
  const { t } = useTranslation('adoption');
  const listings = useOwnListings();
  const selectUnanswered = useUnansweredApplications();
  const listAction = {
    label: t('listDog'),
    onPress: () => navigation.navigate('ListingEditor', {}),
  };

  return (
    <Screen title={t('myListings.title')} headerAction={<IconButton icon="plus" {...listAction} />}>
      <LiveFlatList
        isGrouped
        list={listings}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={listings.items.length}>
            <OwnListingRow
              listing={item}
              unanswered={selectUnanswered(item.id)}
              onPress={() => navigation.navigate('Listing', { listingId: item.id })}
            />
          </ListGroupItem>
        )}
        emptyState={
          <StateMessage
            icon="home-heart"
            tone="green"
            title={t('myListings.emptyTitle')}
            message={t('myListings.emptyMessage')}
            action={listAction}
          />
        }
      />
    </Screen>
  );
}
