import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { OutboxEntryCard } from '../../components/offline/OutboxEntryCard';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useContentStyle } from '../../components/ui/use-content-style';
import { useOutboxActions } from '../../hooks/core/use-outbox-actions';
import { useSession } from '../../hooks/core/use-session';
import { listUserEntries } from '../../lib/offline/outbox-entry';

export function OutboxScreen() {
  const { t } = useTranslation('offline');
  const { outbox } = useSession();
  const { entries, blockers, unreadableCount } = useStore(outbox.store);
  const { retryEntry, confirmDiscard } = useOutboxActions();
  const contentStyle = useContentStyle();

  return (
    <Screen title={t('outbox.title')}>
      <FlatList
        data={listUserEntries(entries)}
        keyExtractor={(entry) => String(entry.sequence)}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <OutboxEntryCard
            entry={item}
            blocker={blockers.get(item.sequence)}
            onRetry={() => retryEntry(item)}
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
            <StateMessage
              icon="cloud-check-outline"
              tone="green"
              title={t('outbox.emptyTitle')}
              message={t('outbox.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
