import { buildBlock } from '@crosspaws/domain/moderation/block';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildBlockCreation, buildBlockDeletion } from '../../lib/moderation/moderation-writes';
import type { ConfirmOptions } from '../../services/dialogs/dialog-service';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useBlockActions() {
  const { t } = useTranslation('moderation');
  const session = useSession();
  const { uid, outbox } = session;
  const { runAction } = useAction();

  async function confirmBlock(ownerId: string, name: string, wording?: Partial<ConfirmOptions>) {
    async function blockOwner() {
      await outbox.submitWrite(buildBlockCreation(buildBlock(uid, ownerId, getServerNow()), name));
    }

    await runAction(blockOwner, {
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      ...wording,
    });
  }

  async function confirmUnblock(ownerId: string, name: string) {
    await runAction(() => outbox.submitWrite(buildBlockDeletion(uid, ownerId, name)), {
      title: t('unblock.title', { name }),
      message: t('unblock.message'),
      confirmLabel: t('unblock.confirm'),
      isDestructive: false,
    });
  }

  return { confirmBlock, confirmUnblock };
}
