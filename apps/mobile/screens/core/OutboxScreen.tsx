import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { OutboxEntryCard } from '../../components/offline/OutboxEntryCard';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useContentStyle } from '../../components/ui/use-content-style';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import type { OutboxEntry } from '../../lib/offline/outbox-storage';

export function OutboxScreen() {
  const { t } = useTranslation('offline');
  const { outbox } = useSession();
  const { entries, unreadableCount } = useStore(outbox.store);
  const { runAction } = useAction();
  const contentStyle = useContentStyle();

  async function confirmDiscard(entry: OutboxEntry) {
    await runAction(() => outbox.discardEntry(entry), {
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('outbox.discard'),
    });
  }

  return (
    <Screen title={t('outbox.title')} variant="pushed">
      <FlatList
        data={entries}
        keyExtractor={(entry) => String(entry.sequence)}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <OutboxEntryCard
            entry={item}
            onRetry={() => runAction(() => outbox.retryEntry(item))}
            onDiscard={() => confirmDiscard(item)}
          />
        )}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Notice
              tone="amber"
              icon="update"
              title={t('outbox.unreadableCount', { count: unreadableCount })}
            />
          ) : null
        }
        ListEmptyComponent={
          unreadableCount > 0 ? null : (
            <StateMessage icon="cloud-check-outline" tone="green" title={t('outbox.empty')} />
          )
        }
      />
    </Screen>
  );
}
