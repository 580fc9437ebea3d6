import type { SitOffer } from '@crosspaws/domain/sit-requests/sit-offer';
import { useTranslation } from 'react-i18next';
import { useOwnSitOffers, useSitRequest } from '../../hooks/sit-requests/use-sit-requests';
import type { Synced } from '../../lib/offline/pending-changes';
import { getHelperState } from '../../lib/sit-requests/sit-state';
import { LiveFlatList } from '../offline/LiveFlatList';
import { LoadStateRow } from '../offline/LoadStateRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { ListGroup } from '../ui/ListGroup';
import { StateMessage } from '../ui/StateMessage';
import type { LabeledAction } from '../ui/types';
import { SitRequestCard } from './SitRequestCard';
import { SitStateTag } from './SitStateTag';

interface OwnOfferCardProps {
  offer: Synced<SitOffer>;
}

interface OwnOfferListProps {
  emptyAction: LabeledAction;
}

function OwnOfferCard({ offer }: OwnOfferCardProps) {
  const { document: request, status } = useSitRequest(offer.requestId);
  if (!request) {
    return (
      <ListGroup>
        <LoadStateRow status={status} />
      </ListGroup>
    );
  }

  return (
    <SitRequestCard request={request}>
      <SitStateTag state={getHelperState(request.status, offer.status)} />
      <WriteStatusLabel status={offer.writeStatus} />
    </SitRequestCard>
  );
}

export function OwnOfferList({ emptyAction }: OwnOfferListProps) {
  const { t } = useTranslation('sit-requests');
  const offers = useOwnSitOffers();

  return (
    <LiveFlatList
      list={offers}
      renderItem={({ item }) => <OwnOfferCard offer={item} />}
      emptyState={
        <StateMessage
          icon="hand-heart"
          tone="purple"
          title={t('ownOffers.emptyTitle')}
          message={t('ownOffers.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}
