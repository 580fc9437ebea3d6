import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSession } from '../../hooks/core/use-session';
import { spacing } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

export function FailedWritesNotice() {
  const { t } = useTranslation('offline');
  const navigation = useAppNavigation();
  const { entries, unreadableCount } = useStore(useSession().outbox.store);
  const count = entries.filter((entry) => entry.errorCode !== null).length + unreadableCount;

  if (count === 0) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="red"
        icon="alert-circle"
        title={t('outbox.failedCount', { count })}
        action={{ label: t('outbox.review'), onPress: () => navigation.navigate('Outbox') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.sm },
});
