import type { SitRequest } from '@crosspaws/domain/sit-requests/sit-request';
import { useTranslation } from 'react-i18next';
import { useOwnSitRequests, useReceivedSitOffers } from '../../hooks/sit-requests/use-sit-requests';
import type { Synced } from '../../lib/offline/pending-changes';
import { getCountOptions } from '../../lib/i18n/list-count';
import { LiveFlatList } from '../offline/LiveFlatList';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { StateMessage } from '../ui/StateMessage';
import { Tag } from '../ui/Tag';
import type { LabeledAction } from '../ui/types';
import { SitRequestCard } from './SitRequestCard';
import { SitStateTag } from './SitStateTag';

interface OfferCountTagProps {
  request: Synced<SitRequest>;
}

interface OwnRequestListProps {
  emptyAction: LabeledAction;
}

function OfferCountTag({ request }: OfferCountTagProps) {
  const { t } = useTranslation('sit-requests');
  const offers = useReceivedSitOffers(request);
  const label = t('offers.count', getCountOptions(offers));
  return offers.items.length > 0 && <Tag tone="amber" label={label} />;
}

export function OwnRequestList({ emptyAction }: OwnRequestListProps) {
  const { t } = useTranslation('sit-requests');
  const requests = useOwnSitRequests();

  return (
    <LiveFlatList
      list={requests}
      renderItem={({ item }) => (
        <SitRequestCard request={item}>
          <SitStateTag state={item.status} />
          {item.status === 'open' && <OfferCountTag request={item} />}
          <WriteStatusLabel status={item.writeStatus} />
        </SitRequestCard>
      )}
      emptyState={
        <StateMessage
          icon="bag-suitcase"
          tone="purple"
          title={t('ownRequests.emptyTitle')}
          message={t('ownRequests.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}
