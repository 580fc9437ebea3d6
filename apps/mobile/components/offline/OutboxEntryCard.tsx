import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '../../lib/offline/outbox-storage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { PendingLabel } from '../ui/PendingLabel';

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutboxEntryCard({
  entry: { write, errorCode },
  onRetry,
  onDiscard,
}: OutboxEntryCardProps) {
  const { t } = useTranslation(['offline', 'errors', 'common']);

  return (
    <Card>
      <AppText variant="headline">{write.title}</AppText>
      {write.text !== '' && (
        <AppText variant="body" selectable>
          {write.text}
        </AppText>
      )}
      {errorCode === null ? (
        <PendingLabel />
      ) : (
        <>
          <AppText variant="secondary" color="danger">
            {t(`errors:${errorCode}`)}
          </AppText>
          <ButtonRow>
            <Button
              size="small"
              variant="secondary"
              label={t('common:actions.discard')}
              onPress={onDiscard}
            />
            <Button size="small" label={t('common:actions.retry')} onPress={onRetry} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
