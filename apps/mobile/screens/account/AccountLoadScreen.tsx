import { useTranslation } from 'react-i18next';
import { LoadStateView } from '../../components/offline/LoadStateView';
import { Button } from '../../components/ui/Button';
import { CenteredPage } from '../../components/ui/CenteredPage';
import { StateMessage } from '../../components/ui/StateMessage';
import { useSignOut } from '../../hooks/account/use-sign-out';
import type { LoadState } from '../../hooks/core/use-listener';
import { useSessionStore } from '../../stores/session-store';
import { LaunchScreen } from '../core/LaunchScreen';

interface AccountLoadScreenProps {
  state: LoadState;
}

/** Shown while signed in without an account: it is loading, unreachable, revoked or deleted. */
export function AccountLoadScreen({ state }: AccountLoadScreenProps) {
  const { t } = useTranslation('account');
  const { confirmSignOut, returnToSignIn, isSigningOut } = useSignOut();
  const isOnline = useSessionStore((session) => session.isOnline);
  const hasSessionEnded = state.errorCode === 'forbidden' || !state.isStale;
  const status = isOnline ? state.status : 'offline';
  const hasFailed = status === 'offline' || status === 'error';

  if (isSigningOut) return <LaunchScreen />;
  if (hasSessionEnded) {
    return (
      <CenteredPage>
        <StateMessage
          icon="account-lock"
          title={t('sessionEnded.title')}
          message={t('sessionEnded.message')}
          action={{ label: t('sessionEnded.action'), onPress: returnToSignIn }}
        />
      </CenteredPage>
    );
  }
  if (!hasFailed) return <LaunchScreen />;
  return (
    <CenteredPage>
      <LoadStateView state={{ ...state, status }} errorTitle={t('loadErrorTitle')} />
      <Button variant="plain" label={t('signOut.confirm')} onPress={confirmSignOut} />
    </CenteredPage>
  );
}
