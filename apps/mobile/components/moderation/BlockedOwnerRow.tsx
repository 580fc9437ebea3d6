import type { Block } from '@crosspaws/domain/moderation/block';
import { useTranslation } from 'react-i18next';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { useBlockActions } from '../../hooks/moderation/use-block-actions';
import type { Synced } from '../../lib/offline/pending-changes';
import { OwnerRow } from '../friends/OwnerRow';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { Button } from '../ui/Button';

interface BlockedOwnerRowProps {
  block: Synced<Block>;
}

export function BlockedOwnerRow({ block: { blockedId, writeStatus } }: BlockedOwnerRowProps) {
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
