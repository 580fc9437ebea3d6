import { useTranslation } from 'react-i18next';
import { listDependents } from '../../lib/offline/entry-replacement';
import { isFailed, type OutboxEntry } from '../../lib/offline/outbox-entry';
import { useAction } from './use-action';
import { useSession } from './use-session';

/** What the user can do with an unsent write. */
export function useOutboxActions() {
  const { t } = useTranslation(['offline', 'common']);
  const { outbox, services } = useSession();
  const { runAction } = useAction();

  async function discardEntry(entry: OutboxEntry) {
    if (await outbox.discardEntry(entry)) return;
    services.dialogs.showMessage({
      title: t('outbox.alreadySent'),
      dismissLabel: t('common:actions.ok'),
    });
  }

  function confirmDiscard(entry: OutboxEntry) {
    const count = listDependents(outbox.store.getState().entries, entry).length;
    const message = t(isFailed(entry) ? 'outbox.discardMessage' : 'outbox.discardQueuedMessage');
    return runAction(() => discardEntry(entry), {
      title: t('outbox.discardTitle'),
      message: count === 0 ? message : `${message} ${t('outbox.dependentCount', { count })}`,
      confirmLabel: t('common:actions.discard'),
    });
  }

  return {
    retryEntry: (entry: OutboxEntry) => runAction(() => outbox.retryEntry(entry)),
    confirmDiscard,
  };
}
