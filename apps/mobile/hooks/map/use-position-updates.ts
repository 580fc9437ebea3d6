import { useEffect } from 'react';
import { publishCurrentPosition } from '../../lib/presence/sharing';
import { reportIfUnexpected } from '../../lib/offline/user-context';
import { useRouteProgressStore } from '../../stores/route-progress-store';
import { recordFix, useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useSession } from '../core/use-session';
import { useKeyedState } from './use-keyed-state';

/** Follows the user while the map is visible, and publishes once each time that it opens. */
export function usePositionUpdates(isVisible: boolean) {
  const session = useSession();
  const permission = useSessionStore((state) => state.locationPermission);
  const isWalking = useRouteProgressStore((state) => state.walk !== null);
  const isSharingRestored = useSharingStore((state) => state.uid !== null);
  // During a walk, the location task records and publishes the fixes.
  const isActive =
    isVisible && !isWalking && (permission === 'granted' || permission === 'approximate');
  const [isSignalLost, setIsSignalLost] = useKeyedState<boolean>(isActive);

  useEffect(() => {
    if (!isActive) return undefined;
    return session.services.location.watchFixes(
      (fix) => {
        recordFix(fix);
        setIsSignalLost(false);
      },
      (error) => {
        reportIfUnexpected(session, error);
        setIsSignalLost(true);
      },
    );
  }, [session, isActive, setIsSignalLost]);

  useEffect(() => {
    if (isActive && isSharingRestored) void publishCurrentPosition(session);
  }, [session, isActive, isSharingRestored]);

  return { isSignalLost: isSignalLost ?? false };
}
