import { App } from '@crosspaws/mobile/App';
import { createFirebaseClient } from '@crosspaws/mobile/lib/firebase/client';
import { registerApp } from '@crosspaws/mobile/register-app';
import type { NotificationService } from '@crosspaws/mobile/services/notifications/notification-service';
import { createPhoneServices } from '@crosspaws/mobile/services/phone-services';
import type { Services } from '@crosspaws/mobile/services/services';
import { registerDevMenuItems } from 'expo-dev-client';
import { connectEmulators } from '../app/connect-emulators';
import { setDemoPanelOpen } from '../app/controls/demo-panel-store';
import { DemoShell } from '../app/DemoShell';
import { EXAMPLE_LINKS } from '../app/example-links';
import { createLocationSimulator } from '../app/location/location-simulator';
import { noOpErrorReporter } from '../app/no-op-error-reporter';
import {
  subscribeToSimulatedTaps,
  suppressSimulatedPushes,
} from '../app/notifications/banner-store';
import { createFakePushSender } from '../app/notifications/fake-push-sender';
import { getMediaBaseUrl, parseBackendAddresses } from '../backend/addresses';
import { isRealGpsSelected } from './location-source';
import { LocationControls } from './LocationControls';

const addresses = parseBackendAddresses(process.env.EXPO_PUBLIC_DEV_BACKEND);

function addSimulatedPushes(notifications: NotificationService): NotificationService {
  return {
    ...notifications,
    suppressPushes: suppressSimulatedPushes,
    subscribeToTaps(onTap) {
      const unsubscribeFromRealTaps = notifications.subscribeToTaps(onTap);
      const unsubscribeFromSimulatedTaps = subscribeToSimulatedTaps(onTap);
      return () => {
        unsubscribeFromRealTaps();
        unsubscribeFromSimulatedTaps();
      };
    },
  };
}

function createDevPhoneServices(): Services {
  const phoneServices = createPhoneServices({
    firebase: connectEmulators(addresses, createFirebaseClient),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '',
    mediaBaseUrl: getMediaBaseUrl(addresses),
    links: EXAMPLE_LINKS,
  });
  return {
    ...phoneServices,
    location: isRealGpsSelected ? phoneServices.location : createLocationSimulator(),
    pushSender: createFakePushSender(addresses),
    notifications: addSimulatedPushes(phoneServices.notifications),
    errorReporter: noOpErrorReporter,
  };
}

function DevApp({ services }: { services: Services }) {
  return (
    <DemoShell services={services} addresses={addresses} locationControls={<LocationControls />}>
      <App services={services} />
    </DemoShell>
  );
}

registerDevMenuItems([
  { name: 'Demo controls', callback: () => setDemoPanelOpen(true), shouldCollapse: true },
]).catch(console.error);
registerApp(createDevPhoneServices(), DevApp);
