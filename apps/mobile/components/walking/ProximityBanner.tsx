import { hasWarningTemperament } from '@crosspaws/domain/walking/avoidance';
import { formatProximityAlert } from '../../lib/walking/alert-text';
import { dismissAlert } from '../../lib/walking/alerts';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { PortraitStack } from '../presence/PortraitStack';
import { Notice } from '../ui/Notice';

export function ProximityBanner() {
  const alert = useActiveWalkStore((state) => state.alert);
  if (!alert) return null;

  const { title, body } = formatProximityAlert(alert);
  return (
    <Notice
      isFloating
      tone={alert.dogs.some(hasWarningTemperament) ? 'amber' : 'blue'}
      icon="dog"
      leading={<PortraitStack dogs={alert.dogs} />}
      title={title}
      message={body}
      onDismiss={dismissAlert}
    />
  );
}
