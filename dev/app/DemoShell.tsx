import { refreshLocationPermission } from '@crosspaws/mobile/lib/location/location-permission';
import type { Services } from '@crosspaws/mobile/services/services';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { BackendAddresses } from '../backend/addresses';
import { DemoPanel } from './controls/DemoPanel';
import { LoginControls } from './controls/LoginControls';
import { PushControls } from './controls/PushControls';
import { SignInCodeChip } from './controls/SignInCodeChip';
import { useSimulatorStore } from './location/simulator-store';
import { NotificationBanner } from './notifications/NotificationBanner';
import { useSeedTracks } from './use-seed-tracks';

interface DemoShellProps {
  services: Services;
  addresses: BackendAddresses;
  locationControls: ReactNode;
  children: ReactNode;
}

/** Renders the demo controls and simulated notifications above the app. */
export function DemoShell({ services, addresses, locationControls, children }: DemoShellProps) {
  const permission = useSimulatorStore((state) => state.permission);
  useSeedTracks(services);

  // The app rereads the permission on return from the system settings, which a demo never opens.
  useEffect(() => {
    refreshLocationPermission(services).catch(services.errorReporter.report);
  }, [services, permission]);

  return (
    <SafeAreaProvider>
      {children}
      <DemoPanel>
        <LoginControls firebase={services.firebase} />
        {locationControls}
        <PushControls />
      </DemoPanel>
      <SignInCodeChip services={services} addresses={addresses} />
      <NotificationBanner />
    </SafeAreaProvider>
  );
}
