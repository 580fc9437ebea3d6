import { formatOutage } from '../../lib/walking/interruptions';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { Notice } from '../ui/Notice';

/** Cannot be dismissed: it lasts for as long as the server does not confirm the walk's dogs. */
export function OutageNotice() {
  const isStale = useActiveWalkStore((state) => state.dogsStatus === 'stale');
  const isSharing = useSharingStore((state) => state.period !== null);
  if (!isStale) return null;

  const { title, body } = formatOutage('connection', isSharing);
  return <Notice isFloating tone="amber" icon="bell-off" title={title} message={body} />;
}
