import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useSession } from '../../hooks/core/use-session';
import { formatProximityAlert } from '../../lib/walking/alert-text';
import { dismissAlert, findWayOut } from '../../lib/walking/alerts';
import { applyDetour } from '../../lib/walking/walk-detours';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { PortraitStack } from '../presence/PortraitStack';
import { Notice } from '../ui/Notice';

export function ProximityBanner() {
  const { t } = useTranslation('proximity');
  const session = useSession();
  const { runAction } = useAction();
  const alert = useActiveWalkStore((state) => state.alert);
  const detour = useActiveWalkStore((state) => state.detourOffer.detour);
  const wayOut = useActiveWalkStore((state) => state.alert && findWayOut(state, state.alert.dogs));
  if (!alert) return null;

  const { title, body } = formatProximityAlert(alert.dogs, wayOut);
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
      tone={wayOut ? 'amber' : 'blue'}
      icon="dog"
      leading={<PortraitStack dogs={alert.dogs} />}
      title={title}
      message={body}
      action={action}
      onDismiss={dismissAlert}
    />
  );
}
