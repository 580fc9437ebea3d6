import { DAY_MS } from '@crosspaws/domain/core/time';
import type {
  NotificationService,
  Reminder,
} from '@crosspaws/mobile/services/notifications/notification-service';
import {
  showBanner,
  subscribeToSimulatedTaps,
  suppressSimulatedPushes,
} from '../../app/notifications/banner-store';

/** `setTimeout` overflows after about 24 days. */
const MAX_REMINDER_DELAY_MS = 20 * DAY_MS;

let reminderTimers: ReturnType<typeof setTimeout>[] = [];

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const now = Date.now();
  reminderTimers.forEach((timer) => clearTimeout(timer));
  reminderTimers = reminders
    .filter(({ fireAt }) => fireAt > now && fireAt < now + MAX_REMINDER_DELAY_MS)
    .map((reminder) => setTimeout(() => showBanner(reminder), reminder.fireAt - now));
}

export const browserNotifications: NotificationService = {
  // An in-page banner needs no permission.
  getPermission: async () => 'granted',
  promptForPermission: async () => 'granted',
  showProximityAlert: async (content) => showBanner({ ...content, data: {} }),
  replaceReminders,
  subscribeToTaps: subscribeToSimulatedTaps,
  suppressPushes: suppressSimulatedPushes,
};
