import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { WALKING_SPEED_M_PER_S } from '@crosspaws/domain/walking/route';
import type {
  LocationFix,
  LocationService,
} from '@crosspaws/mobile/services/location/location-service';
import { configureSimulator, moveWalker, useSimulatorStore } from './simulator-store';

const ACCURACY_M = { granted: 5, approximate: 2000 };

/** Null without permission or signal. */
function createFix(): LocationFix | null {
  const { walker, permission, isGpsLost } = useSimulatorStore.getState();
  if (isGpsLost || permission === 'denied' || permission === 'undetermined') return null;
  return {
    ...walker.position,
    accuracyM: ACCURACY_M[permission],
    headingDeg: walker.headingDeg,
    timestamp: Date.now(),
  };
}

function walkOneSecond(): void {
  const { speedFactor } = useSimulatorStore.getState();
  if (speedFactor === 0) return;
  moveWalker(WALKING_SPEED_M_PER_S * speedFactor);
}

/** Emits a fix every second, and walks the active route while the tracking task runs. */
export function createLocationSimulator(): LocationService {
  const watchers = new Set<(fix: LocationFix) => void>();
  let runTrackingTask: ((fix: LocationFix) => void) | undefined;
  let isTracking = false;

  setInterval(() => {
    if (isTracking) walkOneSecond();
    const fix = createFix();
    if (!fix) return;
    watchers.forEach((onFix) => onFix(fix));
    if (isTracking) runTrackingTask?.(fix);
  }, SECOND_MS);

  return {
    async getPermission() {
      return useSimulatorStore.getState().permission;
    },
    async promptForPermission() {
      if (useSimulatorStore.getState().permission === 'undetermined') {
        configureSimulator({ permission: 'granted' });
      }
      return useSimulatorStore.getState().permission;
    },
    async getCurrentFix() {
      const fix = createFix();
      if (!fix) throw new CallableError('location-unavailable');
      return fix;
    },
    watchFixes(onFix) {
      watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
    defineTrackingTask(onFixes, onError) {
      runTrackingTask = (fix) => {
        onFixes([fix]).catch(onError);
      };
    },
    async startTrackingTask() {
      isTracking = true;
    },
    async stopTrackingTask() {
      isTracking = false;
    },
  };
}
