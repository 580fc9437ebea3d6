import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { registerDeviceToken } from '../../lib/notifications/device-token';
import { reportIfUnexpected } from '../../lib/offline/user-context';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { useSessionStore } from '../../stores/session-store';
import { useSignInStore } from '../../stores/sign-in-store';
import { useSession } from '../core/use-session';

/** Each return to the foreground retries a failed registration and picks up a rotated token. */
export function useTokenRegistration(): void {
  const session = useSession();
  const isOnline = useSessionStore((state) => state.isOnline);
  const isGranted = useNotificationPermissionStore((state) => state.permission === 'granted');
  const registeredValueRef = useRef<string | null>(null);
  const authTime = useSignInStore((state) => state.authTime);

  // A password change removes every device, and then signs this one in again.
  useEffect(() => {
    registeredValueRef.current = null;
  }, [authTime]);

  useEffect(() => {
    if (!isGranted || !isOnline) return;

    async function syncToken() {
      try {
        registeredValueRef.current = await registerDeviceToken(session, registeredValueRef.current);
      } catch (error) {
        reportIfUnexpected(session, error);
      }
    }

    void syncToken();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncToken();
    });
    return () => subscription.remove();
  }, [session, isGranted, isOnline, authTime]);
}
