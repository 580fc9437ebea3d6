import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadStateView } from '../../components/offline/LoadStateView';
import { Button } from '../../components/ui/Button';
import { CenteredPage } from '../../components/ui/CenteredPage';
import { useSignOut } from '../../hooks/account/use-sign-out';
import type { LoadState } from '../../hooks/core/use-listener';
import { useSession } from '../../hooks/core/use-session';
import { leaveEndedSession } from '../../lib/auth/ended-session';
import { useSessionStore } from '../../stores/session-store';
import { LaunchScreen } from '../core/LaunchScreen';

interface AccountLoadScreenProps {
  state: LoadState;
}

/** Shown while signed in without an account: it is loading, unreachable, revoked or deleted. */
export function AccountLoadScreen({ state }: AccountLoadScreenProps) {
  const { t } = useTranslation('account');
  const session = useSession();
  const { confirmSignOut, isSigningOut } = useSignOut();
  const isOnline = useSessionStore((store) => store.isOnline);
  const hasSessionEnded = state.errorCode === 'forbidden' || !state.isStale;
  const status = isOnline ? state.status : 'offline';
  const hasFailed = status === 'offline' || status === 'error';

  useEffect(() => {
    if (hasSessionEnded) leaveEndedSession(session).catch(session.services.errorReporter.report);
  }, [session, hasSessionEnded]);

  if (isSigningOut || hasSessionEnded || !hasFailed) return <LaunchScreen />;
  return (
    <CenteredPage>
      <LoadStateView state={{ ...state, status }} errorTitle={t('loadErrorTitle')} />
      <Button variant="plain" label={t('signOut.confirm')} onPress={confirmSignOut} />
    </CenteredPage>
  );
}
