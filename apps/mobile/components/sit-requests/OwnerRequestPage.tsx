import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { useSitActions } from '../../hooks/sit-requests/use-sit-actions';
import { useReceivedSitOffers } from '../../hooks/sit-requests/use-sit-requests';
import type { Synced } from '../../lib/offline/pending-changes';
import { LiveFlatList } from '../offline/LiveFlatList';
import { Button } from '../ui/Button';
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
  const { t } = useTranslation('sit-requests');
  const offers = useReceivedSitOffers(request);
  const { confirmClosure } = useSitActions(request);
  const isClosed = request.status === 'closed';

  return (
    <Screen
      title={t('request.title')}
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
            {offers.items.length > 0 && (
              <SectionLabel title={t('offers.count', { count: offers.items.length })} />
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
