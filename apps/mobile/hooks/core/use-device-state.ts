import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { watchAuthState } from '../../lib/auth/auth-state';
import { refreshLocationPermission } from '../../lib/location/location-permission';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from './use-services';

/**
 * Keeps the session store's user, connectivity, link and location permission current, and removes
 * a signed-out user's reminders.
 */
export function useDeviceState(): void {
  const services = useServices();
  const isSignedOut = useSessionStore((state) => state.uid === null);

  useEffect(() => watchAuthState(services), [services]);

  // Also covers a session that was revoked from another phone.
  useEffect(() => {
    if (isSignedOut)
      services.notifications.replaceReminders([]).catch(services.errorReporter.report);
  }, [isSignedOut, services]);

  useEffect(() => {
    return NetInfo.addEventListener(({ isConnected }) => {
      useSessionStore.setState({ isOnline: isConnected !== false });
    });
  }, []);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      useSessionStore.setState({ linkUrl: url });
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    function checkPermission() {
      refreshLocationPermission(services).catch(services.errorReporter.report);
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [services]);
}
