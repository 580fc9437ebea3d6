import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { useJoinRequests } from '../../hooks/circles/use-circles';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useCircleFeed } from '../../hooks/posts/use-posts';
import { getCountOptions } from '../../lib/i18n/list-count';
import type { Synced } from '../../lib/offline/pending-changes';
import { LiveFlatList } from '../offline/LiveFlatList';
import { PostCard } from '../posts/PostCard';
import { CircleSitRequests } from '../sit-requests/CircleSitRequests';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListHeader } from '../ui/ListHeader';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { StateMessage } from '../ui/StateMessage';
import { Tag } from '../ui/Tag';
import { CircleHeading } from './CircleHeading';

interface CircleFeedProps {
  circle: Synced<Circle>;
}

/** Must be mounted only for a member: the rules deny its listeners to anyone else. */
export function CircleFeed({ circle }: CircleFeedProps) {
  const { t } = useTranslation(['circles', 'sit-requests']);
  const navigation = useAppNavigation();
  const circleId = circle.id;
  const posts = useCircleFeed(circleId);
  const joinRequests = useJoinRequests(circle);

  const header = (
    <ListHeader>
      <CircleHeading circle={circle} />
      <ListGroup>
        <ListRow
          title={t('members.title')}
          titleAccessory={
            joinRequests.items.length > 0 && (
              <Tag tone="amber" label={t('members.requestCount', getCountOptions(joinRequests))} />
            )
          }
          leading={<IconTile icon="account-group" tone="blue" />}
          onPress={() => navigation.navigate('CircleMembers', { circleId })}
        />
        <ListRow
          title={t('sit-requests:ask')}
          leading={<IconTile icon="home-heart" tone="purple" />}
          onPress={() => navigation.navigate('SitRequestEditor', { circleId })}
        />
      </ListGroup>
      <CircleSitRequests circleId={circleId} title={t('feed.sitRequests')} />
      <SectionLabel title={t('feed.posts')} />
    </ListHeader>
  );

  return (
    <LiveFlatList
      list={posts}
      renderItem={({ item }) => <PostCard post={item} />}
      ListHeaderComponent={header}
      emptyState={
        <StateMessage
          icon="post-outline"
          title={t('feed.emptyTitle')}
          message={t('feed.emptyMessage')}
        />
      }
    />
  );
}
