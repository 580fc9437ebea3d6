import { useTranslation } from 'react-i18next';
import { BlockedOwnerRow } from '../../components/moderation/BlockedOwnerRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { UnsentWritesNotice } from '../../components/offline/UnsentWritesNotice';
import { AppText } from '../../components/ui/AppText';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListHeader } from '../../components/ui/ListHeader';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOwnBlocks } from '../../hooks/moderation/use-own-blocks';

export function BlockedOwnersScreen() {
  const { t } = useTranslation('moderation');
  const blocks = useOwnBlocks();
  const blockCount = blocks.items.length;
  const isConfirmed = blockCount > 0 && blocks.items.every(({ writeStatus }) => !writeStatus);

  const explanation = (
    <ListHeader isGrouped>
      <AppText variant="secondary">{t('blocked.explanation')}</AppText>
    </ListHeader>
  );

  return (
    <Screen title={t('blocked.title')}>
      <UnsentWritesNotice />
      <LiveFlatList
        isGrouped
        list={blocks}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={blockCount}>
            <BlockedOwnerRow block={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={isConfirmed ? explanation : null}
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
