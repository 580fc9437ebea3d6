import type { CloseDog } from '@crosspaws/domain/walking/proximity';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { formatProximityAlert } from '../../lib/walking/alert-text';
import { dismissAlert, findWayOut } from '../../lib/walking/alerts';
import { formatRouteChange } from '../../lib/walking/detour-text';
import { formatOutage } from '../../lib/walking/interruptions';
import { applyDetour, dismissRouteChange } from '../../lib/walking/walk-detours';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { PortraitStack } from '../presence/PortraitStack';
import { Notice } from '../ui/Notice';

interface ProximityBannerProps {
  dogs: CloseDog[];
  isStale: boolean;
}

/** Also reports, in one sentence each, the outage and the route change whose notices it replaces. */
function ProximityBanner({ dogs, isStale }: ProximityBannerProps) {
  const { t } = useTranslation(['proximity', 'walking']);
  const session = useSession();
  const { runAction } = useAction();
  const detour = useActiveWalkStore((state) => state.detourOffer.detour);
  const routeChange = useActiveWalkStore((state) => state.routeChange);
  const wayOut = useActiveWalkStore((state) => findWayOut(state, dogs));

  const { title, body } = formatProximityAlert(dogs, wayOut);
  const sentences = compact([
    body,
    routeChange && wayOut !== 'new-route' && `${formatRouteChange(routeChange.detour).title}.`,
    isStale && `${t('walking:outage.title')}.`,
  ]);
  const action =
    detour && wayOut === 'detour'
      ? {
          label: t('alert.takeDetour'),
          onPress: () => runAction(() => applyDetour(session, detour)),
        }
      : undefined;
  return (
    <Notice
      isFloating
      tone={wayOut || isStale ? 'amber' : 'blue'}
      icon="dog"
      leading={<PortraitStack dogs={dogs} />}
      title={title}
      message={sentences.join(' ')}
      action={action}
      onDismiss={dismissAlert}
    />
  );
}

/** Close dogs, an outage or a route change: one banner at a time, so that the map stays visible. */
export function UrgentBanner() {
  const alert = useActiveWalkStore((state) => state.alert);
  const routeChange = useActiveWalkStore((state) => state.routeChange);
  const isStale = useActiveWalkStore((state) => state.dogsStatus === 'stale');
  const isSharing = useSharingStore((state) => state.period !== null);

  if (alert) return <ProximityBanner dogs={alert.dogs} isStale={isStale} />;
  if (isStale) {
    const { title, body } = formatOutage('connection', isSharing);
    return <Notice isFloating tone="amber" icon="bell-off" title={title} message={body} />;
  }
  if (!routeChange) return null;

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
