import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSitActions } from '../../hooks/sit-requests/use-sit-actions';
import { useReceivedSitOffers } from '../../hooks/sit-requests/use-sit-requests';
import type { Synced } from '../../lib/offline/pending-changes';
import { getCountOptions } from '../../lib/i18n/list-count';
import { DogCareRow } from '../care/DogCareRow';
import { LiveFlatList } from '../offline/LiveFlatList';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListGroup } from '../ui/ListGroup';
import { ListHeader } from '../ui/ListHeader';
import { Screen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { StateMessage } from '../ui/StateMessage';
import { SitDetailCard } from './SitDetailCard';
import { SitOfferCard } from './SitOfferCard';

interface OwnerRequestPageProps {
  request: Synced<SitRequest>;
}

export function OwnerRequestPage({ request }: OwnerRequestPageProps) {
  const { t } = useTranslation(['sit-requests', 'common']);
  const navigation = useAppNavigation();
  const offers = useReceivedSitOffers(request);
  const { confirmClosure } = useSitActions(request);
  const isClosed = request.status === 'closed';

  return (
    <Screen
      title={t('request.title')}
      headerAction={
        !isClosed && (
          <Chip
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('SitRequestEditor', { requestId: request.id })}
          />
        )
      }
      footer={
        !isClosed && (
          <Button variant="secondary" label={t('close.action')} onPress={confirmClosure} />
        )
      }
    >
      <LiveFlatList
        list={offers}
        renderItem={({ item }) => <SitOfferCard request={request} offer={item} />}
        ListHeaderComponent={
          <ListHeader>
            <SitDetailCard request={request} />
            {request.status === 'matched' && (
              <>
                <SectionLabel title={t('request.sharedCare')} />
                <ListGroup>
                  {request.dogs.map((dog) => (
                    <DogCareRow key={dog.id} dog={dog} />
                  ))}
                </ListGroup>
              </>
            )}
            {offers.items.length > 0 && (
              <SectionLabel title={t('offers.count', getCountOptions(offers))} />
            )}
          </ListHeader>
        }
        emptyState={
          <StateMessage
            icon="hand-heart"
            tone="purple"
            title={t('offers.emptyTitle')}
            message={t(isClosed ? 'notice.closed' : 'offers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
