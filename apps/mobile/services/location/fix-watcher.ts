import { CallableError } from '@crosspaws/domain/core/errors';
import { SECOND_MS } from '@crosspaws/domain/core/time';
import { Accuracy, watchPositionAsync, type LocationOptions } from 'expo-location';
import { toLocationFix } from './location-fix';
import type { LocationFix } from './location-service';

const SILENCE_TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  timeInterval: 2 * SECOND_MS,
  // Android would show its location settings dialog again at every resubscription.
  mayShowUserSettingsDialog: false,
};

type FixListener = (fix: LocationFix) => void;
type ErrorListener = (error: unknown) => void;

/** The returned function also unsubscribes while the native subscription is still pending. */
function subscribeToFixes(onFix: FixListener, onError: ErrorListener): () => void {
  let isActive = true;

  function handleError(cause: unknown) {
    if (isActive) onError(new CallableError('location-unavailable', { cause }));
  }

  const pendingSubscription = watchPositionAsync(
    WATCH_OPTIONS,
    (location) => {
      if (isActive) onFix(toLocationFix(location));
    },
    handleError,
  ).catch(handleError);

  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

/** A native watcher ends at its first error and can stop silently, so both cause a resubscription. */
export function watchFixes(onFix: FixListener, onError: ErrorListener): () => void {
  let unsubscribe = subscribeToFixes(handleFix, handleError);
  let timer = setTimeout(handleSilence, SILENCE_TIMEOUT_MS);

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function restartSubscription() {
    unsubscribe();
    replaceTimer(handleSilence, SILENCE_TIMEOUT_MS);
    unsubscribe = subscribeToFixes(handleFix, handleError);
  }

  function handleFix(fix: LocationFix) {
    replaceTimer(handleSilence, SILENCE_TIMEOUT_MS);
    onFix(fix);
  }

  function handleError(error: unknown) {
    replaceTimer(restartSubscription, RETRY_DELAY_MS);
    onError(error);
  }

  function handleSilence() {
    restartSubscription();
    onError(new CallableError('location-unavailable'));
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
