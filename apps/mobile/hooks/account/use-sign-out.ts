import { useTranslation } from 'react-i18next';
import { signOutOfDevice } from '../../lib/account/sign-out';
import { listUserEntries } from '../../lib/offline/outbox-entry';
import { useAction } from '../core/use-action';
import { useSession } from '../core/use-session';

export function useSignOut() {
  const { t } = useTranslation('account');
  const session = useSession();
  const { runAction, isRunning } = useAction();

  function countUnsentWrites(): number {
    const { entries, unreadableCount } = session.outbox.store.getState();
    return listUserEntries(entries).length + unreadableCount;
  }

  function confirmSignOut() {
    const count = countUnsentWrites();
    return runAction(() => signOutOfDevice(session), {
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsentWarning', { count }) : undefined,
      confirmLabel: t('signOut.confirm'),
    });
  }

  return { confirmSignOut, isSigningOut: isRunning };
}
