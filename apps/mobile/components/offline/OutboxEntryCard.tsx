import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFailed, type OutboxEntry } from '../../lib/offline/outbox-entry';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { PendingLabel } from './PendingLabel';

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  /** The entry that `entry` waits for. */
  blocker: OutboxEntry | undefined;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutboxEntryCard({
  entry: { write, errorCode },
  blocker,
  onRetry,
  onDiscard,
}: OutboxEntryCardProps) {
  const { t } = useTranslation(['offline', 'errors', 'common']);

  const discardButton = (
    <Button
      size="small"
      variant="secondary"
      label={t('common:actions.discard')}
      onPress={onDiscard}
    />
  );

  return (
    <Card>
      <AppText variant="headline">{write.title}</AppText>
      {write.text !== '' && (
        <AppText variant="body" selectable>
          {write.text}
        </AppText>
      )}
      {errorCode === null ? (
        <View style={styles.statusRow}>
          <View style={styles.status}>
            {blocker && isFailed(blocker) ? (
              <AppText variant="caption">
                {t('outbox.waitingFor', { title: blocker.write.title })}
              </AppText>
            ) : (
              <PendingLabel />
            )}
          </View>
          {discardButton}
        </View>
      ) : (
        <>
          <AppText variant="secondary" color="danger">
            {t(`errors:${errorCode}`)}
          </AppText>
          <ButtonRow>
            {discardButton}
            <Button size="small" label={t('common:actions.retry')} onPress={onRetry} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
});
