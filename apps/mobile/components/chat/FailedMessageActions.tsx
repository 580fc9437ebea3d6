import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutboxActions } from '../../hooks/core/use-outbox-actions';
import { useFailedEntry } from '../../hooks/core/use-outbox-status';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface FailedMessageActionsProps {
  messageId: string;
}

export function FailedMessageActions({ messageId }: FailedMessageActionsProps) {
  const { t } = useTranslation(['chat', 'errors', 'common']);
  const { retryEntry, confirmDiscard } = useOutboxActions();
  const entry = useFailedEntry(messageId);
  if (!entry?.errorCode) return null;

  return (
    <>
      <AppText role="alert" variant="caption" color="danger" style={styles.reason}>
        {t('message.notSent', { reason: t(`errors:${entry.errorCode}`) })}
      </AppText>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="secondary"
          label={t('common:actions.discard')}
          onPress={() => confirmDiscard(entry)}
        />
        <Button
          size="small"
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => retryEntry(entry)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'right' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
