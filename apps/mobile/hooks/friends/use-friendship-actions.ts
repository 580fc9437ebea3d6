import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../lib/clock/server-clock';
import { buildFriendshipChange, type FriendshipChange } from '../../lib/friends/friend-writes';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useFriendshipActions(ownerId: string, name: string) {
  const { t } = useTranslation('friends');
  const { uid, outbox } = useSession();
  const { runAction } = useAction();

  function submitChange(action: FriendshipChange['action']) {
    return outbox.submitWrite(
      buildFriendshipChange(uid, { ownerId, action }, name, getServerNow()),
    );
  }

  return {
    sendRequest: () => runAction(() => submitChange('request')),
    acceptRequest: () => runAction(() => submitChange('accept')),
    confirmDecline: () =>
      runAction(() => submitChange('decline'), {
        title: t('decline.title', { name }),
        message: t('decline.message'),
        confirmLabel: t('actions.decline'),
      }),
    confirmCancellation: () =>
      runAction(() => submitChange('cancel'), {
        title: t('cancel.title', { name }),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
      }),
    confirmRemoval: () =>
      runAction(() => submitChange('remove'), {
        title: t('remove.title', { name }),
        message: t('remove.message'),
        confirmLabel: t('remove.action'),
      }),
  };
}
