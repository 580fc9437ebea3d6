import { Platform } from 'react-native';
import type { FirebaseClient } from '../lib/firebase/client';
import packageJson from '../package.json';
import { AndroidDatePicker } from './date-picker/AndroidDatePicker';
import { IosDatePicker } from './date-picker/IosDatePicker';
import { phoneDialogService } from './dialogs/phone-dialog-service';
import { createErrorReporter } from './error-reporter/callable-error-reporter';
import { phoneFileService } from './files/phone-file-service';
import { phoneLocationService } from './location/phone-location-service';
import { createMapboxMapService } from './map/mapbox-map-service';
import { createMediaStore } from './media-store/presigned-media-store';
import { createPhoneNotificationService } from './notifications/phone-notification-service';
import { phonePushSender } from './notifications/phone-push-sender';
import type { Links, Services } from './services';
import { phoneShareSheetService } from './share-sheet/phone-share-sheet-service';
import { phoneSystemService } from './system/phone-system-service';

interface PhoneServicesOptions {
  firebase: FirebaseClient;
  mapboxToken: string;
  mediaBaseUrl: string;
  links: Links;
}

export function createPhoneServices({
  firebase,
  mapboxToken,
  mediaBaseUrl,
  links,
}: PhoneServicesOptions): Services {
  const errorReporter = createErrorReporter(firebase, {
    platform: Platform.OS,
    appVersion: packageJson.version,
  });
  return {
    firebase,
    errorReporter,
    map: createMapboxMapService(mapboxToken, errorReporter),
    location: phoneLocationService,
    mediaStore: createMediaStore(firebase, phoneFileService, mediaBaseUrl),
    pushSender: phonePushSender,
    notifications: createPhoneNotificationService(errorReporter),
    dialogs: phoneDialogService,
    datePicker: { Picker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker },
    files: phoneFileService,
    shareSheet: phoneShareSheetService,
    system: phoneSystemService,
    links,
  };
}
