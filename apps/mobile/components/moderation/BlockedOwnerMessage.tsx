import type { Profile } from '@crosspaws/domain/account/profile';
import { useTranslation } from 'react-i18next';
import { useBlockActions } from '../../hooks/moderation/use-block-actions';
import type { WriteStatus } from '../../lib/offline/pending-changes';
import { WriteStatusLabel } from '../offline/WriteStatusLabel';
import { StateMessage } from '../ui/StateMessage';

interface BlockedOwnerMessageProps {
  profile: Profile;
  /** Undefined once the server has confirmed the block. */
  writeStatus: WriteStatus | undefined;
}

export function BlockedOwnerMessage({ profile, writeStatus }: BlockedOwnerMessageProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const { confirmBlock, confirmUnblock } = useBlockActions();
  const { id, displayName: name } = profile;
  const isFailed = writeStatus === 'failed';
  const action = isFailed
    ? { label: t('common:actions.retry'), onPress: () => confirmBlock(id, name) }
    : { label: t('unblock.confirm'), onPress: () => confirmUnblock(id, name) };

  return (
    <StateMessage
      icon={isFailed ? 'account-alert' : 'account-cancel'}
      tone={isFailed ? 'red' : 'neutral'}
      title={t(`blocked.${writeStatus ?? 'profile'}Title`, { name })}
      message={t(`blocked.${writeStatus ?? 'profile'}Message`)}
      action={action}
    >
      <WriteStatusLabel status={writeStatus} />
    </StateMessage>
  );
}
