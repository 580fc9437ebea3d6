import type { Point } from '@crosspaws/domain/geo/point';
import { CallableError } from '@crosspaws/domain/core/errors';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '../../../apps/mobile/services/location/location-service';
import { runInAct } from './run-in-act';

type FixInput = Point & Partial<LocationFix>;

interface FixReceiver {
  onFix: (fix: LocationFix) => void | Promise<void>;
  onError: (error: unknown) => void;
}

function toFix(input: FixInput): LocationFix {
  return { accuracyM: 5, headingDeg: null, timestamp: Date.now(), ...input };
}

export function createTestLocation(position: Point, initialPermission: LocationPermission) {
  const watchers = new Set<FixReceiver>();
  let trackingTask: FixReceiver | null = null;
  let isTracking = false;
  let currentPosition: FixInput = position;
  let permission = initialPermission;
  let promptResult: LocationPermission = permission === 'undetermined' ? 'granted' : permission;

  function isAllowed(): boolean {
    return permission === 'granted' || permission === 'approximate';
  }

  function listReceivers(): FixReceiver[] {
    return isTracking && trackingTask ? [...watchers, trackingTask] : [...watchers];
  }

  const service: LocationService = {
    getPermission: () => Promise.resolve(permission),
    promptForPermission() {
      permission = promptResult;
      return Promise.resolve(permission);
    },
    getCurrentFix() {
      if (!isAllowed()) return Promise.reject(new CallableError('location-unavailable'));
      return Promise.resolve(toFix(currentPosition));
    },
    watchFixes(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      // A phone reports its position as soon as a watcher subscribes.
      queueMicrotask(() => {
        if (watchers.has(watcher) && isAllowed()) onFix(toFix(currentPosition));
      });
      return () => watchers.delete(watcher);
    },
    defineTrackingTask(onFixes, onError) {
      trackingTask = { onFix: (fix) => onFixes([fix]), onError };
    },
    startTrackingTask() {
      isTracking = true;
      return Promise.resolve();
    },
    stopTrackingTask() {
      isTracking = false;
      return Promise.resolve();
    },
  };

  const controls = {
    /** Resolves when the watchers and, during tracking, the tracking task have handled the fix. */
    emitFix: (input: FixInput) =>
      runInAct(async () => {
        currentPosition = input;
        const fix = toFix(input);
        for (const receiver of listReceivers()) await receiver.onFix(fix);
      }),
    emitError: (error: unknown) =>
      runInAct(() => {
        for (const receiver of listReceivers()) receiver.onError(error);
      }),
    setPermission(value: LocationPermission) {
      permission = value;
    },
    setPromptResult(value: LocationPermission) {
      promptResult = value;
    },
    isTracking: () => isTracking,
  };

  return { service, controls };
}
