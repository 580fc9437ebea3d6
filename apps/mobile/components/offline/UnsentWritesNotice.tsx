import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useIsWaitingForConnection } from '../../hooks/core/use-outbox-status';
import { useSession } from '../../hooks/core/use-session';
import { isFailed, listUserEntries } from '../../lib/offline/outbox-entry';
import { spacing } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

/** Also covers the writes that no row can mark, such as a deletion. */
export function UnsentWritesNotice() {
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const state = useStore(useSession().outbox.store);
  const isWaiting = useIsWaitingForConnection();
  const [dismissedSequence, setDismissedSequence] = useState(0);
  const entries = listUserEntries(state.entries);
  const failedCount = entries.filter(isFailed).length + state.unreadableCount;
  const lastSequence = entries.at(-1)?.sequence ?? 0;
  const action = { label: t('outbox.review'), onPress: () => navigation.navigate('Outbox') };

  if (failedCount > 0) {
    const title = t('outbox.failedCount', { count: failedCount });
    return (
      <View style={styles.container}>
        <Notice tone="red" icon="alert-circle" title={title} action={action} />
      </View>
    );
  }
  if (!isWaiting || lastSequence <= dismissedSequence) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="amber"
        icon="cloud-off-outline"
        title={t('outbox.waitingCount', { count: entries.length })}
        action={action}
        onDismiss={() => setDismissedSequence(lastSequence)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.sm },
});
