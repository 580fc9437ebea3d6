import { useEffect } from 'react';
import { invalidateDeviceToken } from '../../lib/notifications/device-token';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from '../core/use-services';

/** Stops pushes to a signed-out phone, also after an offline sign-out or a revoked session. */
export function useTokenInvalidation(): void {
  const services = useServices();
  // Android needs the network to delete a token.
  const isDue = useSessionStore((state) => state.uid === null && state.isOnline);

  useEffect(() => {
    if (isDue) invalidateDeviceToken(services).catch(services.errorReporter.report);
  }, [services, isDue]);
}
