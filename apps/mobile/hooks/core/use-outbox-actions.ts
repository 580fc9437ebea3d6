import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '../../lib/offline/outbox-storage';
import { useAction } from './use-action';
import { useSession } from './use-session';

/** What the user can do with a failed write. */
export function useOutboxActions() {
  const { t } = useTranslation(['offline', 'common']);
  const { outbox } = useSession();
  const { runAction } = useAction();

  return {
    retryEntry: (entry: OutboxEntry) => runAction(() => outbox.retryEntry(entry)),
    confirmDiscard: (entry: OutboxEntry) =>
      runAction(() => outbox.discardEntry(entry), {
        title: t('outbox.discardTitle'),
        message: t('outbox.discardMessage'),
        confirmLabel: t('common:actions.discard'),
      }),
  };
}
