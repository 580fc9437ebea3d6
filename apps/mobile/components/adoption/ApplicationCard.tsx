import { applicationCollection, type Application } from '@crosspaws/domain/adoption/application';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/core/use-now';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import { formatTimeAgo } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { spacing } from '../../theme/tokens';
import { OwnerRow } from '../friends/OwnerRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { OverflowMenu } from '../ui/OverflowMenu';
import { ApplicationContent } from './ApplicationContent';
import { ApplicationStatusTag } from './ApplicationStatusTag';

interface ApplicationCardProps {
  application: Synced<Application>;
  canAccept: boolean;
  onAnswer: (status: 'accepted' | 'declined') => void;
  onMessage: () => void;
}

export function ApplicationCard({
  application,
  canAccept,
  onAnswer,
  onMessage,
}: ApplicationCardProps) {
  const { t } = useTranslation(['adoption', 'common']);
  const now = useNow();
  const { id, applicantId, status } = application;
  const safetyItems = useSafetyMenuItems({
    ownerId: applicantId,
    collectionPath: applicationCollection.path,
    documentId: id,
  });
  const acceptItem = {
    label: t('applications.acceptAfterAll'),
    icon: 'check',
    onPress: () => onAnswer('accepted'),
  } as const;
  const menuItems = status === 'declined' && canAccept ? [acceptItem, ...safetyItems] : safetyItems;

  return (
    <Card style={styles.card}>
      <OwnerRow
        isFlush
        ownerId={applicantId}
        subtitle={formatTimeAgo(application.createdAt, now)}
        trailing={
          <>
            {status === 'submitted' && (
              <IconButton
                icon="chat"
                variant="secondary"
                label={t('common:actions.message')}
                onPress={onMessage}
              />
            )}
            <OverflowMenu variant="plain" items={menuItems} />
          </>
        }
      />
      <ApplicationContent
        application={application}
        statusTag={status !== 'submitted' && <ApplicationStatusTag status={status} />}
      />
      <WriteStatusLabel status={application.writeStatus} />
      {status === 'accepted' && (
        <Button size="small" label={t('common:actions.message')} onPress={onMessage} />
      )}
      {status === 'submitted' && (
        <ButtonRow>
          <Button
            size="small"
            variant="secondary"
            label={t('applications.declined.action')}
            onPress={() => onAnswer('declined')}
          />
          {canAccept && (
            <Button
              size="small"
              variant="success"
              label={t('applications.accepted.action')}
              onPress={() => onAnswer('accepted')}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});
