import type { FirebaseClient } from '@crosspaws/mobile/lib/firebase/client';
import { createMediaStore } from '@crosspaws/mobile/services/media-store/presigned-media-store';
import type { Services } from '@crosspaws/mobile/services/services';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { connectEmulators } from '../../app/connect-emulators';
import { EXAMPLE_LINKS } from '../../app/example-links';
import { createLocationSimulator } from '../../app/location/location-simulator';
import { noOpErrorReporter } from '../../app/no-op-error-reporter';
import { createFakePushSender } from '../../app/notifications/fake-push-sender';
import { getDevServerUrl, getMediaBaseUrl, type BackendAddresses } from '../../backend/addresses';
import { browserDialogs } from '../dialogs/browser-dialogs';
import { BrowserDatePicker } from '../dialogs/BrowserDatePicker';
import { createMapLibreMap } from '../map/maplibre-map';
import { browserFiles } from './browser-files';
import { browserNotifications } from './browser-notifications';
import { browserShareSheet } from './browser-share-sheet';
import { browserSystem } from './browser-system';

/** The browser build of `firebase/auth` has no React Native persistence. */
function createBrowserFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  return { auth, db: getFirestore(app), functions: getFunctions(app) };
}

export function createBrowserServices(addresses: BackendAddresses): Services {
  const firebase = connectEmulators(addresses, createBrowserFirebaseClient);
  return {
    firebase,
    map: createMapLibreMap(`${getDevServerUrl(addresses)}/basemap.json`),
    location: createLocationSimulator(),
    mediaStore: createMediaStore(firebase, browserFiles, getMediaBaseUrl(addresses)),
    pushSender: createFakePushSender(addresses),
    notifications: browserNotifications,
    errorReporter: noOpErrorReporter,
    dialogs: browserDialogs,
    datePicker: { Picker: BrowserDatePicker },
    files: browserFiles,
    shareSheet: browserShareSheet,
    system: browserSystem,
    links: EXAMPLE_LINKS,
  };
}
