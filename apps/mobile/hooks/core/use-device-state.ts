import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { watchAuthState } from '../../lib/auth/auth-state';
import { refreshLocationPermission } from '../../lib/location/location-permission';
import { reportIfUnexpected } from '../../lib/offline/user-context';
import { deleteTracksOfDeletedAccounts } from '../../lib/walk-history/orphaned-tracks';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from './use-services';

/**
 * Keeps the session store's user, connectivity, link and location permission current, and removes
 * a signed-out user's reminders and a deleted account's tracks.
 */
export function useDeviceState(): void {
  const services = useServices();
  const uid = useSessionStore((state) => state.uid);
  const isOnline = useSessionStore((state) => state.isOnline);
  const isSignedOut = uid === null;

  useEffect(() => watchAuthState(services), [services]);

  // Also covers a session that was revoked from another phone.
  useEffect(() => {
    if (isSignedOut)
      services.notifications.replaceReminders([]).catch(services.errorReporter.report);
  }, [isSignedOut, services]);

  useEffect(() => {
    if (uid === undefined || !isOnline) return;
    deleteTracksOfDeletedAccounts(services, uid).catch((error: unknown) =>
      reportIfUnexpected({ services }, error),
    );
  }, [uid, isOnline, services]);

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
