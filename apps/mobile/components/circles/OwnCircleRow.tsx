import type { Circle } from '@crosspaws/domain/circles/circle';
import type { Membership } from '@crosspaws/domain/circles/membership';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCircle, useJoinRequests } from '../../hooks/circles/use-circles';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { LoadStateRow } from '../offline/LoadStateRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';
import { CircleRow } from './CircleRow';

interface AdminTagsProps {
  circle: Circle;
}

interface OwnCircleRowProps {
  membership: Synced<Membership>;
}

function AdminTags({ circle }: AdminTagsProps) {
  const { t } = useTranslation('circles');
  const requestCount = useJoinRequests(circle).items.length;

  return (
    <>
      <Tag tone="blue" label={t('admin')} />
      {requestCount > 0 && (
        <Tag tone="amber" label={t('members.requestCount', { count: requestCount })} />
      )}
    </>
  );
}

export function OwnCircleRow({ membership }: OwnCircleRowProps) {
  const { t } = useTranslation('circles');
  const { circleId, userId, status, writeStatus } = membership;
  const { document: circle, status: loadStatus } = useCircle(circleId);
  if (!circle) return <LoadStateRow status={loadStatus} />;

  const isAdmin = circle.adminId === userId;
  if (!isAdmin && status === 'member') return <CircleRow circle={circle} />;

  const tags = isAdmin ? (
    <AdminTags circle={circle} />
  ) : (
    <Tag tone="neutral" icon="clock-outline" label={t('pending.title')} />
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
