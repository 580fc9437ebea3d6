import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { JoinRequestCard } from '../../components/circles/JoinRequestCard';
import { LoadMoreButton } from '../../components/offline/LoadMoreButton';
import { MemberRow } from '../../components/circles/MemberRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { UnsentWritesNotice } from '../../components/offline/UnsentWritesNotice';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListHeader } from '../../components/ui/ListHeader';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SkeletonList } from '../../components/ui/SkeletonList';
import {
  useCircle,
  useCircleMembers,
  useJoinedCircleIds,
  useJoinRequests,
  useOwnMemberships,
} from '../../hooks/circles/use-circles';
import { getCountOptions } from '../../lib/i18n/list-count';
import type { ScreenProps } from '../../navigation/route-params';

interface MemberListProps {
  circle: Circle;
}

function MemberList({ circle }: MemberListProps) {
  const { t } = useTranslation('circles');
  const requests = useJoinRequests(circle);
  const members = useCircleMembers(circle);

  const header = (
    <ListHeader isGrouped>
      {requests.items.length > 0 && (
        <SectionLabel title={t('members.requestCount', getCountOptions(requests))} />
      )}
      {requests.items.map(({ userId }) => (
        <JoinRequestCard key={userId} circle={circle} userId={userId} />
      ))}
      <LoadMoreButton list={requests} />
      <SectionLabel title={t('memberCount', { count: circle.memberCount })} />
    </ListHeader>
  );

  return (
    <LiveFlatList
      isGrouped
      list={members}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={members.items.length}>
          <MemberRow circle={circle} userId={item.userId} />
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      emptyState={<SkeletonList />}
    />
  );
}

export function CircleMembersScreen({ route }: ScreenProps<'CircleMembers'>) {
  const { t } = useTranslation('circles');
  const liveCircle = useCircle(route.params.circleId);
  const isMember = useJoinedCircleIds().includes(route.params.circleId);
  const memberships = useOwnMemberships();

  if (!liveCircle.document || !isMember) {
    const loadState = liveCircle.document ? memberships : liveCircle;
    return <LoadStateScreen title={t('members.title')} state={loadState} />;
  }
  return (
    <Screen title={t('members.title')}>
      <UnsentWritesNotice />
      <MemberList circle={liveCircle.document} />
    </Screen>
  );
}
