import { findWayOut } from '../../lib/walking/alerts';
import { formatRouteChange } from '../../lib/walking/detour-text';
import { dismissRouteChange } from '../../lib/walking/walk-detours';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { Notice } from '../ui/Notice';

export function RouteChangeNotice() {
  const routeChange = useActiveWalkStore((state) => state.routeChange);
  const isOnBanner = useActiveWalkStore(
    (state) => findWayOut(state, state.alert?.dogs ?? []) === 'new-route',
  );
  if (!routeChange || isOnBanner) return null;

  const { title, body } = formatRouteChange(routeChange.detour);
  return (
    <Notice
      isFloating
      tone="green"
      icon="directions-fork"
      title={title}
      message={body}
      onDismiss={dismissRouteChange}
    />
  );
}
