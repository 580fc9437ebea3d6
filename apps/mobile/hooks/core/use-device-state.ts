import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToUid } from '../../lib/auth/auth-state';
import { refreshLocationPermission } from '../../lib/location/location-permission';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from './use-services';

/** Keeps the session store's user, connectivity and location permission current. */
export function useDeviceState(): void {
  const services = useServices();

  useEffect(() => {
    return subscribeToUid(services.firebase, (uid) => useSessionStore.setState({ uid }));
  }, [services]);

  useEffect(() => {
    return NetInfo.addEventListener(({ isConnected }) => {
      useSessionStore.setState({ isOnline: isConnected !== false });
    });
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
