import { SECOND_MS } from '@crosspaws/domain/core/time';
import { useEffect } from 'react';
import { publishCurrentPosition } from '../../lib/presence/sharing';
import { reportIfUnexpected } from '../../lib/offline/user-context';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { recordFix, useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { useSession } from '../core/use-session';
import { useKeyedState } from './use-keyed-state';

/** A watcher that finds no signal reports neither a fix nor an error. */
const FIRST_FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** Follows the user while the map is visible, and publishes once each time that it opens. */
export function usePositionUpdates(isVisible: boolean) {
  const session = useSession();
  const permission = useSessionStore((state) => state.locationPermission);
  const hasFix = useSessionStore((state) => state.fix !== null);
  const isWalking = useActiveWalkStore((state) => state.walk !== null);
  const isSharingRestored = useSharingStore((state) => state.uid !== null);
  // During a walk, the location task records and publishes the fixes.
  const canWatch = !isWalking && (permission === 'granted' || permission === 'approximate');
  const isActive = canWatch && isVisible;
  // The other tabs need one fix, even when the user leaves the map before it arrives.
  const isWatching = canWatch && (isVisible || !hasFix);
  const [isSignalLost, setIsSignalLost] = useKeyedState<boolean>(isWatching);

  useEffect(() => {
    if (!isWatching) return undefined;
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
  }, [session, isWatching, setIsSignalLost]);

  useEffect(() => {
    if (!isWatching || hasFix) return undefined;
    const timer = setTimeout(() => setIsSignalLost(true), FIRST_FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWatching, hasFix, setIsSignalLost]);

  useEffect(() => {
    if (isActive && isSharingRestored) void publishCurrentPosition(session);
  }, [session, isActive, isSharingRestored]);

  return { isSignalLost: isSignalLost ?? false };
}
