import type { NotificationService } from '@crosspaws/mobile/services/notifications/notification-service';
import {
  showBanner,
  subscribeToSimulatedTaps,
  suppressSimulatedPushes,
} from '../../app/notifications/banner-store';

export const browserNotifications: NotificationService = {
  // An in-page banner needs no permission.
  getPermission: async () => 'granted',
  promptForPermission: async () => 'granted',
  showProximityAlert: async (content) => showBanner({ ...content, data: {} }),
  subscribeToTaps: subscribeToSimulatedTaps,
  suppressPushes: suppressSimulatedPushes,
};
