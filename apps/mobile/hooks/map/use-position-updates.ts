import { useEffect } from 'react';
import { publishCurrentPosition } from '../../lib/presence/sharing';
import { useRouteProgressStore } from '../../stores/route-progress-store';
import { recordFix, useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useSession } from '../core/use-session';

/** Follows the user while the map is visible, and publishes once each time that it opens. */
export function usePositionUpdates(isVisible: boolean): void {
  const session = useSession();
  const permission = useSessionStore((state) => state.locationPermission);
  const isWalking = useRouteProgressStore((state) => state.walk !== null);
  const isSharingRestored = useSharingStore((state) => state.uid !== null);
  // During a walk, the location task records and publishes the fixes.
  const isActive =
    isVisible && !isWalking && (permission === 'granted' || permission === 'approximate');

  useEffect(() => {
    const { location, errorReporter } = session.services;
    return isActive ? location.watchFixes(recordFix, errorReporter.report) : undefined;
  }, [session, isActive]);

  useEffect(() => {
    if (isActive && isSharingRestored) void publishCurrentPosition(session);
  }, [session, isActive, isSharingRestored]);
}
