import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { ApplicationCard } from '../../components/adoption/ApplicationCard';
import { ListingSummary } from '../../components/adoption/ListingSummary';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useApplicationsViewModel } from '../../hooks/adoption/use-applications-view-model';
import { useListing } from '../../hooks/adoption/use-listing';
import type { ScreenProps } from '../../navigation/route-params';

interface ApplicationListProps {
  listing: Listing;
}

function ApplicationList({ listing }: ApplicationListProps) {
  const { t } = useTranslation('adoption');
  const { applications, confirmAnswer, openChat } = useApplicationsViewModel(listing);

  return (
    <LiveFlatList
      list={applications}
      renderItem={({ item }) => (
        <ApplicationCard
          application={item}
          canAccept={listing.status === 'available'}
          onAnswer={(status) => confirmAnswer(item, status)}
          onMessage={() => openChat(item)}
        />
      )}
      ListHeaderComponent={<ListingSummary listing={listing} />}
      emptyState={
        <StateMessage
          icon="email-open-heart-outline"
          tone="green"
          title={t('applications.emptyTitle')}
          message={t('applications.emptyMessage', { name: listing.name })}
        />
      }
    />
  );
}

export function ListingApplicationsScreen({ route }: ScreenProps<'ListingApplications'>) {
  const { t } = useTranslation('adoption');
  const liveListing = useListing(route.params.listingId);

  if (!liveListing.document) {
    return <LoadStateScreen title={t('applications.title')} state={liveListing} />;
  }
  return (
    <Screen title={t('applications.title')}>
      <ApplicationList listing={liveListing.document} />
    </Screen>
  );
}
