import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMemberActions } from '../../hooks/circles/use-member-actions';
import { spacing } from '../../theme/tokens';
import { OwnerRow } from '../friends/OwnerRow';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';

interface JoinRequestCardProps {
  circle: Circle;
  userId: string;
}

export function JoinRequestCard({ circle, userId }: JoinRequestCardProps) {
  const { t } = useTranslation('circles');
  const { name, approveRequest, confirmDecline } = useMemberActions(circle, userId);

  return (
    <Card style={styles.card}>
      <OwnerRow isFlush ownerId={userId} />
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          label={t('decline.action')}
          accessibleLabel={t('decline.label', { name })}
          onPress={confirmDecline}
        />
        <Button
          size="small"
          label={t('approve.action')}
          accessibleLabel={t('approve.label', { name })}
          onPress={approveRequest}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
