import { useEffect } from 'react';
import { AppState } from 'react-native';
import { removeDeviceToken } from '../../lib/notifications/device-token';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from '../core/use-services';

/** Stops pushes to a signed-out phone. Each change of connectivity or app state retries a failure. */
export function useTokenInvalidation(): void {
  const services = useServices();
  const isSignedOut = useSessionStore((state) => state.uid === null);
  const isOnline = useSessionStore((state) => state.isOnline);

  useEffect(() => {
    if (!isSignedOut) return;
    void removeDeviceToken(services);
    const subscription = AppState.addEventListener(
      'change',
      () => void removeDeviceToken(services),
    );
    const stopSuppressing = services.notifications.suppressPushes(() => true);
    return () => {
      subscription.remove();
      stopSuppressing();
    };
  }, [services, isSignedOut, isOnline]);
}
