import type { Block } from '@crosspaws/domain/moderation/block';
import { useTranslation } from 'react-i18next';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { LiveFlatList } from '../../components/offline/LiveFlatList';
import { UnsentWritesNotice } from '../../components/offline/UnsentWritesNotice';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListGroupItem } from '../../components/ui/ListGroupItem';
import { ListHeader } from '../../components/ui/ListHeader';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { useBlockActions } from '../../hooks/moderation/use-block-actions';
import { useOwnBlocks } from '../../hooks/moderation/use-own-blocks';
import type { Synced } from '../../lib/offline/pending-changes';

interface BlockedOwnerRowProps {
  block: Synced<Block>;
}

function BlockedOwnerRow({ block: { blockedId, writeStatus } }: BlockedOwnerRowProps) {
  const { t } = useTranslation('moderation');
  const { name } = useOwnerIdentity(blockedId);
  const { confirmUnblock } = useBlockActions();

  const unblockButton = (
    <Button
      variant="secondary"
      size="small"
      label={t('unblock.confirm')}
      accessibleLabel={t('unblock.action', { name })}
      onPress={() => confirmUnblock(blockedId, name)}
    />
  );

  return (
    <OwnerRow ownerId={blockedId} trailing={unblockButton}>
      <WriteStatusLabel status={writeStatus} />
    </OwnerRow>
  );
}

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
