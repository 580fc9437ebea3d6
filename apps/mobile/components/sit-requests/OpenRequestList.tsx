import { useTranslation } from 'react-i18next';
import { useJoinedCircleIds } from '../../hooks/circles/use-circles';
import { useNearbySitRequests } from '../../hooks/sit-requests/use-sit-requests';
import { LiveFlatList } from '../offline/LiveFlatList';
import { ListHeader } from '../ui/ListHeader';
import { SectionLabel } from '../ui/SectionLabel';
import { StateMessage } from '../ui/StateMessage';
import type { LabeledAction } from '../ui/types';
import { CircleSitRequests } from './CircleSitRequests';
import { SitRequestCard } from './SitRequestCard';

interface OpenRequestListProps {
  emptyAction: LabeledAction;
}

export function OpenRequestList({ emptyAction }: OpenRequestListProps) {
  const { t } = useTranslation('sit-requests');
  const requests = useNearbySitRequests();
  const circleIds = useJoinedCircleIds();

  return (
    <LiveFlatList
      list={requests}
      renderItem={({ item }) => <SitRequestCard request={item} />}
      ListHeaderComponent={
        <ListHeader>
          {circleIds.map((circleId) => (
            <CircleSitRequests key={circleId} circleId={circleId} />
          ))}
          <SectionLabel title={t('browse.nearby')} />
        </ListHeader>
      }
      emptyState={
        <StateMessage
          icon="home-heart"
          tone="purple"
          title={t('browse.emptyTitle')}
          message={t('browse.emptyMessage')}
          action={emptyAction}
        />
      }
    />
  );
}
