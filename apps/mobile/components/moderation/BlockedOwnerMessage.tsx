import type { Profile } from '@crosspaws/domain/account/profile';
import { useTranslation } from 'react-i18next';
import { useBlockActions } from '../../hooks/moderation/use-block-actions';
import { StateMessage } from '../ui/StateMessage';

interface BlockedOwnerMessageProps {
  profile: Profile;
}

export function BlockedOwnerMessage({ profile: { id, displayName } }: BlockedOwnerMessageProps) {
  const { t } = useTranslation('moderation');
  const { confirmUnblock } = useBlockActions();

  return (
    <StateMessage
      icon="account-cancel"
      tone="neutral"
      title={t('blocked.profileTitle', { name: displayName })}
      message={t('blocked.profileMessage')}
      action={{ label: t('unblock.confirm'), onPress: () => confirmUnblock(id, displayName) }}
    />
  );
}
