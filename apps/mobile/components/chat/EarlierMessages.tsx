import { useTranslation } from 'react-i18next';
import type { Thread } from '../../hooks/chat/use-thread';
import { LoadStateView } from '../offline/LoadStateView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface EarlierMessagesProps {
  thread: Thread;
}

/** The state of the messages that precede the first one shown. */
export function EarlierMessages({ thread }: EarlierMessagesProps) {
  const { t } = useTranslation('chat');

  if (thread.loadState.status === 'error') return <LoadStateView state={thread.loadState} />;
  if (thread.loadState.status === 'offline') {
    return (
      <AppText variant="caption" isCentered>
        {t('thread.earlierOffline')}
      </AppText>
    );
  }
  if (!thread.hasEarlier && !thread.isLoadingEarlier) return null;
  return (
    <Button
      variant="plain"
      size="small"
      label={t('thread.earlier')}
      isLoading={thread.isLoadingEarlier}
      onPress={thread.loadEarlier}
    />
  );
}
