import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import type { SystemService } from './system-service';

export const phoneSystemService: SystemService = {
  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  playWarningVibration() {
    return notificationAsync(NotificationFeedbackType.Warning);
  },
};
