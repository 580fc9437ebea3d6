import type { Point } from '@crosspaws/domain/geo/point';

/**
 * `undetermined` means that the system will show its prompt, and `denied` that only the settings
 * can grant it. `approximate` is granted without precise location.
 */
export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'granted';

export interface LocationFix extends Point {
  accuracyM: number;
  /** Direction of travel, clockwise from north; null when unknown. */
  headingDeg: number | null;
  timestamp: number;
}

/** The text of Android's foreground-service notification. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  promptForPermission(): Promise<LocationPermission>;
  /** Throws `location-unavailable` after a timeout. */
  getCurrentFix(): Promise<LocationFix>;
  /** Foreground updates. Signal loss calls `onError` and resubscribes. Returns the unsubscribe function. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: (error: unknown) => void): () => void;
  /** Sets the receiver of tracked fixes. Call it at module scope: a headless launch mounts no UI. */
  defineTrackingTask(
    onFixes: (fixes: LocationFix[]) => Promise<void>,
    onError: (error: unknown) => void,
  ): void;
  /** Starts updates that continue while the phone is locked or stationary. Idempotent. */
  startTrackingTask(notice: TrackingNotice): Promise<void>;
  stopTrackingTask(): Promise<void>;
}
