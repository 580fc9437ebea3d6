import type { Point } from '@crosspaws/domain/geo/point';
import { createFirebaseClient } from '../../../apps/mobile/lib/firebase/client';
import type { LocationPermission } from '../../../apps/mobile/services/location/location-service';
import { createMediaStore } from '../../../apps/mobile/services/media-store/presigned-media-store';
import type { NotificationPermission } from '../../../apps/mobile/services/notifications/notification-service';
import type { Services } from '../../../apps/mobile/services/services';
import { connectEmulators } from '../../../dev/app/connect-emulators';
import { EXAMPLE_LINKS } from '../../../dev/app/example-links';
import { getMediaBaseUrl } from '../../../dev/backend/addresses';
import { backendAddresses } from '../backend-addresses';
import { createId } from '../ids';
import { getIsolatedPoint } from '../points';
import { createTestAppState } from './test-app-state';
import { datePickerControls, testDatePickerService } from './test-date-picker';
import { createTestDialogs } from './test-dialogs';
import { createTestFiles } from './test-files';
import { createTestLocation } from './test-location';
import { mapControls, testMapService } from './test-map';
import { startTestNetwork } from './test-network';
import { createTestNotifications } from './test-notifications';
import { createTestPickers } from './test-pickers';

export interface DeviceOptions {
  position?: Point;
  locationPermission?: LocationPermission;
  notificationPermission?: NotificationPermission;
  /** The files that are already on the phone, by URI. */
  files?: Record<string, Uint8Array<ArrayBuffer>>;
}

function createAsyncMock<Parameters extends unknown[]>() {
  return jest.fn<Promise<void>, Parameters>().mockResolvedValue();
}

function createRecordingServices() {
  const sharedZips = new Map<string, Uint8Array>();
  return {
    errorReporter: { report: jest.fn<void, [error: unknown]>() },
    shareSheet: {
      shareText: createAsyncMock<[text: string]>(),
      sharePdf: createAsyncMock<[fileName: string, html: string]>(),
      /** The content of each file that `shareZip` has written, by name. */
      sharedZips,
      async shareZip(...[fileName, writeContent]: Parameters<Services['shareSheet']['shareZip']>) {
        const chunks: Uint8Array[] = [];
        await writeContent((bytes) => chunks.push(bytes));
        sharedZips.set(fileName, Buffer.concat(chunks));
      },
      deleteSharedFiles: jest.fn(),
    },
    system: {
      openSettings: createAsyncMock<[]>(),
      copyText: createAsyncMock<[text: string]>(),
      openUrl: createAsyncMock<[url: string]>(),
      openPdf: createAsyncMock<[uri: string, title: string]>(),
      playWarningVibration: createAsyncMock<[]>(),
    },
  };
}

/** The state of a phone, which outlives the app's process. */
export async function startTestDevice({
  position = getIsolatedPoint(),
  locationPermission = 'granted',
  notificationPermission = 'granted',
  files: initialFiles,
}: DeviceOptions) {
  const network = await startTestNetwork();
  const appState = createTestAppState();
  const location = createTestLocation(position, locationPermission);
  const notifications = createTestNotifications(notificationPermission);
  const dialogs = createTestDialogs();
  const files = createTestFiles(network.isOnline, initialFiles);
  // Auth stores the session under the app's name.
  const firebaseAppName = createId();

  /** The services of one process. Delete the previous process's Firebase app first. */
  function createServices() {
    const firebase = connectEmulators({ ...backendAddresses, ports: network.ports }, (options) =>
      createFirebaseClient(options, firebaseAppName),
    );
    return {
      ...createRecordingServices(),
      firebase,
      map: testMapService,
      location: location.service,
      mediaStore: createMediaStore(firebase, files.service, getMediaBaseUrl(backendAddresses)),
      pushSender: notifications.pushSender,
      notifications: notifications.service,
      dialogs: dialogs.service,
      datePicker: testDatePickerService,
      files: files.service,
      links: EXAMPLE_LINKS,
    } satisfies Services;
  }

  function removeListeners(): void {
    network.removeListeners();
    appState.removeListeners();
  }

  const controls = {
    map: mapControls,
    location: location.controls,
    dialogs: dialogs.controls,
    datePicker: datePickerControls,
    notifications: notifications.controls,
    pickers: createTestPickers(files.addFile),
    setOnline: network.setOnline,
    loseNextReply: network.loseNextReply,
    setAppState: appState.setAppState,
  };

  return { createServices, removeListeners, controls };
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;
