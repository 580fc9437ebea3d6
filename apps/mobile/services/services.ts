import type { FirebaseClient } from '../lib/firebase/client';
import type { DatePickerService } from './date-picker/date-picker-service';
import type { DialogService } from './dialogs/dialog-service';
import type { ErrorReporter } from './error-reporter/error-reporter';
import type { FileService } from './files/file-service';
import type { LocationService } from './location/location-service';
import type { MapService } from './map/map-service';
import type { MediaStore } from './media-store/media-store';
import type { NotificationService, PushSender } from './notifications/notification-service';
import type { ShareSheetService } from './share-sheet/share-sheet-service';
import type { SystemService } from './system/system-service';

/** Addresses outside the app. */
export interface Links {
  /** This app's page in the platform's store. */
  storeUrl: string;
  supportEmail: string;
  /** The web page on which a user without the app requests the deletion of their account. */
  deletionUrl: string;
}

/** Everything that an entry point chooses. */
export interface Services {
  firebase: FirebaseClient;
  map: MapService;
  location: LocationService;
  mediaStore: MediaStore;
  pushSender: PushSender;
  notifications: NotificationService;
  errorReporter: ErrorReporter;
  dialogs: DialogService;
  datePicker: DatePickerService;
  files: FileService;
  shareSheet: ShareSheetService;
  system: SystemService;
  links: Links;
}
