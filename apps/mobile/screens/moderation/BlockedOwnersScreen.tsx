import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlockedOwnerRow } from '../../components/moderation/BlockedOwnerRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { AppText } from '../../components/ui/AppText';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOwnBlocks } from '../../hooks/moderation/use-own-blocks';
import { spacing } from '../../theme/tokens';

export function BlockedOwnersScreen() {
  const { t } = useTranslation('moderation');
  const blocks = useOwnBlocks();
  const blockCount = blocks.items.length;

  const explanation = (
    <AppText variant="secondary" style={styles.explanation}>
      {t('blocked.explanation')}
    </AppText>
  );

  return (
    <Screen title={t('blocked.title')}>
      <LiveFlatList
        isGrouped
        list={blocks}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={blockCount}>
            <BlockedOwnerRow block={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={blockCount > 0 ? explanation : null}
        emptyState={
          <StateMessage
            icon="shield-check"
            tone="green"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: spacing.lg },
});
