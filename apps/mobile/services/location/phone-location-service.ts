import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { watchFixes } from './fix-watcher';
import { toLocationFix } from './location-fix';
import type { LocationPermission, LocationService } from './location-service';

const TRACKING_TASK_NAME = 'crosspaws-walk-tracking';
const FIX_TIMEOUT_MS = 15 * SECOND_MS;

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  activityType: Location.ActivityType.Fitness,
  // Fixes drive presence and alerts, so they must keep arriving while the user stands still.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  // iOS ignores `timeInterval`; the receiver does its own throttling.
  timeInterval: 2 * SECOND_MS,
  showsBackgroundLocationIndicator: true,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  // Android reports the status `denied` after "Only this time" lapses, so `canAskAgain` decides.
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

export const phoneLocationService: LocationService = {
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async promptForPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  async getCurrentFix() {
    try {
      const location = await withTimeout(
        () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
        FIX_TIMEOUT_MS,
      );
      return toLocationFix(location);
    } catch (cause) {
      throw new CallableError('location-unavailable', { cause });
    }
  },

  watchFixes,

  defineTrackingTask(onFixes, onError) {
    defineTask<{ locations: Location.LocationObject[] }>(
      TRACKING_TASK_NAME,
      async ({ data, error }) => {
        if (error) {
          onError(new CallableError('location-unavailable', { cause: error }));
          return;
        }
        // In the background, Android runs timers only while this promise is pending.
        await onFixes(data.locations.map(toLocationFix)).catch(onError);
      },
    );
  },

  async startTrackingTask({ title, body }) {
    // Android refuses a start from the background. In the foreground a registered task is started
    // again, because one restored after the process was killed has lost its foreground service.
    const isRegistered = await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME);
    if (isRegistered && AppState.currentState !== 'active') return;
    await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
      ...TRACKING_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
  },

  async stopTrackingTask() {
    const isRegistered = await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME);
    if (isRegistered) await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  },
};
