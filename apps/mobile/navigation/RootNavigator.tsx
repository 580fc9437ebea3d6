import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDeviceState } from '../hooks/core/use-device-state';
import { useServices } from '../hooks/core/use-services';
import { SessionContext } from '../hooks/core/use-session';
import { useTokenInvalidation } from '../hooks/notifications/use-token-invalidation';
import { startClockSync } from '../lib/clock/clock-sync';
import { createSession, startSession } from '../lib/offline/session';
import { connectWalkSession } from '../lib/walking/walk-session';
import { LaunchScreen } from '../screens/core/LaunchScreen';
import { UpdateScreen } from '../screens/core/UpdateScreen';
import { useSessionStore } from '../stores/session-store';
import { useUpgradeStore } from '../stores/upgrade-store';
import { AuthNavigator } from './AuthNavigator';
import { SignedInNavigator, type SignedInNavigatorProps } from './SignedInNavigator';

interface SessionProviderProps {
  uid: string;
  children: ReactNode;
}

function SessionProvider({ uid, children }: SessionProviderProps) {
  const services = useServices();
  const [session] = useState(() => createSession(services, uid));

  useEffect(() => startSession(session), [session]);
  useEffect(() => startClockSync(session), [session]);
  useEffect(() => connectWalkSession(session), [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryCache}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function RootNavigator({ navigationRef }: SignedInNavigatorProps) {
  useDeviceState();
  useTokenInvalidation();
  const uid = useSessionStore((state) => state.uid);
  const isUpdateRequired = useUpgradeStore((state) => state.isUpdateRequired);

  if (isUpdateRequired) return <UpdateScreen />;
  if (uid === undefined) return <LaunchScreen />;
  if (uid === null) return <AuthNavigator />;
  return (
    <SessionProvider key={uid} uid={uid}>
      <SignedInNavigator navigationRef={navigationRef} />
    </SessionProvider>
  );
}
