import { CenteredPage } from '../../components/core/CenteredPage';
import { LoadStateView } from '../../components/offline/LoadStateView';
import { BrandMark } from '../../components/ui/BrandMark';
import type { LoadState } from '../../hooks/core/use-listener';

const MARK_SIZE = 120;

interface LaunchScreenProps {
  loadState?: LoadState;
}

/** Continues the splash screen while the session and the account load. */
export function LaunchScreen({ loadState }: LaunchScreenProps) {
  const hasFailed = loadState?.status === 'offline' || loadState?.status === 'error';
  return (
    <CenteredPage>
      {hasFailed ? <LoadStateView state={loadState} /> : <BrandMark size={MARK_SIZE} />}
    </CenteredPage>
  );
}
