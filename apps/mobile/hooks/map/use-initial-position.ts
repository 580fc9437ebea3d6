import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { useEffect, useEffectEvent } from 'react';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from '../core/use-services';

/** Reports one fresh position after mounting: the stored fix is as old as the last map visit. */
export function useInitialPosition(onPosition: (point: Point) => void): void {
  const { location, errorReporter } = useServices();
  const permission = useSessionStore((state) => state.locationPermission);
  const hasPermission = permission === 'granted' || permission === 'approximate';
  const handleFix = useEffectEvent((fix: Point) => onPosition(toPoint(fix)));

  useEffect(() => {
    if (hasPermission) location.getCurrentFix().then((fix) => handleFix(fix), errorReporter.report);
  }, [hasPermission, location, errorReporter]);
}
