import type { Circle } from '@crosspaws/domain/circles/circle';
import type { Membership } from '@crosspaws/domain/circles/membership';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCircle, useJoinRequests } from '../../hooks/circles/use-circles';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useCircleSitRequests } from '../../hooks/sit-requests/use-sit-requests';
import { formatCircleFacts } from '../../lib/circles/circle-text';
import { getCountOptions } from '../../lib/i18n/list-count';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { LoadStateRow } from '../offline/LoadStateRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';

interface CircleRowProps {
  circle: Circle;
  /** Rendered under the district and the member count. */
  children?: ReactNode;
}

function CircleRow({ circle, children }: CircleRowProps) {
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={circle.name}
      subtitle={formatCircleFacts(circle)}
      leading={<Avatar name={circle.name} url={null} placeholderIcon="account-group" />}
      onPress={() => navigation.navigate('Circle', { circleId: circle.id })}
    >
      {children}
    </ListRow>
  );
}

interface AdminTagsProps {
  circle: Circle;
}

interface OwnCircleRowProps {
  membership: Synced<Membership>;
}

function AdminTags({ circle }: AdminTagsProps) {
  const { t } = useTranslation('circles');
  const joinRequests = useJoinRequests(circle);

  return (
    <>
      <Tag tone="blue" label={t('admin')} />
      {joinRequests.items.length > 0 && (
        <Tag tone="amber" label={t('members.requestCount', getCountOptions(joinRequests))} />
      )}
    </>
  );
}

export function OwnCircleRow({ membership }: OwnCircleRowProps) {
  const { t } = useTranslation(['circles', 'sit-requests']);
  const { circleId, userId, status, writeStatus } = membership;
  const { document: circle, status: loadStatus } = useCircle(circleId);
  const sitRequests = useCircleSitRequests(status === 'member' && !writeStatus ? circleId : null);
  if (!circle) return <LoadStateRow status={loadStatus} />;

  const isAdmin = circle.adminId === userId;
  const hasSitRequests = sitRequests.items.length > 0;
  if (!isAdmin && status === 'member' && !hasSitRequests) return <CircleRow circle={circle} />;

  const tags = (
    <>
      {isAdmin && <AdminTags circle={circle} />}
      {status === 'pending' && (
        <Tag tone="neutral" icon="clock-outline" label={t('pending.title')} />
      )}
      {hasSitRequests && (
        <Tag
          tone="purple"
          icon="home-heart"
          label={t('sit-requests:requests.count', getCountOptions(sitRequests))}
        />
      )}
    </>
  );
  return (
    <CircleRow circle={circle}>
      <View style={styles.tags}>
        <TagRow>{writeStatus ? <WriteStatusLabel status={writeStatus} /> : tags}</TagRow>
      </View>
    </CircleRow>
  );
}

const styles = StyleSheet.create({
  tags: { paddingTop: spacing.xs },
});
