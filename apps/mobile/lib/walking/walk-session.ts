import { SECOND_MS } from '@crosspaws/domain/core/time';
import { AppState } from 'react-native';
import { resetActiveWalk, useActiveWalkStore } from '../../stores/active-walk-store';
import { usePresenceStore } from '../../stores/presence-store';
import { useSessionStore } from '../../stores/session-store';
import { useSharingStore } from '../../stores/sharing-store';
import { isPermissionMissing } from '../location/location-permission';
import { connectPresenceFeed } from '../presence/presence-feed';
import { resetSharing, restoreSharing } from '../presence/sharing-storage';
import { maintainSharing, sendPendingStops, stopSharing } from '../presence/stop-sharing';
import type { UserContext } from '../offline/user-context';
import { syncWalkScope } from './dog-feed';
import { endWalk } from './end-walk';
import { evaluateWalk } from './evaluate-walk';
import { startLocationTask } from './start-walk';
import { updateWalk } from './update-walk';
import { reloadRoute } from './walk-route';
import { restoreWalk } from './walk-storage';

/** Without fixes, this timer detects signal loss and the expiry of Presence and of the sharing period. */
const TICK_INTERVAL_MS = 5 * SECOND_MS;

async function runTick(context: UserContext): Promise<void> {
  const isRevoked = isPermissionMissing(useSessionStore.getState().locationPermission);
  const mustStopSharing = isRevoked && useSharingStore.getState().period !== null;
  await Promise.all([
    mustStopSharing ? stopSharing(context, 'permission') : maintainSharing(context),
    updateWalk(context),
  ]);
}

/** The system ends tracking with the process, and when the permission is revoked. */
async function resumeLocationTask(context: UserContext): Promise<void> {
  const isGranted = useSessionStore.getState().locationPermission === 'granted';
  const isWalking = useActiveWalkStore.getState().walk !== null;
  if (isWalking && isGranted && AppState.currentState === 'active') {
    await startLocationTask(context);
  }
}

async function retryRequests(context: UserContext): Promise<void> {
  const { walk, route } = useActiveWalkStore.getState();
  const needsRoute =
    walk?.routeErrorCode === 'unavailable' || (route?.isRetrace && !walk?.hasArrived);
  await Promise.all([sendPendingStops(context), needsRoute && reloadRoute(context)]);
}

/** Returns the disconnect function. */
function connectToDevice(context: UserContext): () => void {
  const { report } = context.services.errorReporter;

  function handleDeviceChange(): void {
    runTick(context).catch(report);
    resumeLocationTask(context).catch(report);
  }

  const timer = setInterval(() => runTick(context).catch(report), TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', handleDeviceChange);
  const unsubscribeFromWalk = useActiveWalkStore.subscribe(syncWalkScope);
  const unsubscribeFromPresence = usePresenceStore.subscribe((state, previousState) => {
    const isRequestStart = state.request !== previousState.request;
    if (!isRequestStart) evaluateWalk(context).catch(report);
  });
  const unsubscribeFromSession = useSessionStore.subscribe((state, previousState) => {
    if (state.fix !== previousState.fix) syncWalkScope();
    if (state.locationPermission !== previousState.locationPermission) handleDeviceChange();
    if (state.isOnline && !previousState.isOnline) retryRequests(context).catch(report);
    if (state.isOnline !== previousState.isOnline) runTick(context).catch(report);
  });
  syncWalkScope();
  const disconnectFeed = connectPresenceFeed(context);
  handleDeviceChange();

  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromWalk();
    unsubscribeFromSession();
    unsubscribeFromPresence();
    disconnectFeed();
  };
}

/**
 * Restores the user's walk and sharing period, and keeps them current while the UI is mounted.
 * The returned stop function ends neither: the location task continues them.
 */
export function connectWalkSession(context: UserContext): () => void {
  let isStopped = false;
  let disconnect: (() => void) | undefined;

  async function restoreAndConnect(): Promise<void> {
    await Promise.all([restoreSharing(context), restoreWalk(context)]);
    if (!isStopped) disconnect = connectToDevice(context);
  }

  restoreAndConnect().catch(context.services.errorReporter.report);
  return () => {
    isStopped = true;
    disconnect?.();
  };
}

/** Ends the walk and sharing. Await it before signing out, because the stop needs the user's token. */
export async function closeWalkSession(context: UserContext): Promise<void> {
  const isWalking = useActiveWalkStore.getState().walk !== null;
  await (isWalking ? endWalk(context) : stopSharing(context));
  resetActiveWalk();
  resetSharing();
}
