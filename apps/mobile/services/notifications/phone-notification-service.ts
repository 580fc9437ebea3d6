import { Mutex } from 'es-toolkit/promise/mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ErrorReporter } from '../error-reporter/error-reporter';
import type {
  ChannelNames,
  NotificationPermission,
  NotificationService,
  PushPredicate,
} from './notification-service';
import { createTapSubscriber } from './phone-notification-taps';
import { isTokenDeletionPending, UPDATES_CHANNEL } from './phone-push-sender';
import { replacePhoneReminders } from './phone-reminders';

const PROXIMITY_CHANNEL_ID = 'proximity';
const PROXIMITY_VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/** Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** An app cannot raise a channel's importance after creating it. */
async function createChannels(names: ChannelNames): Promise<void> {
  await Notifications.setNotificationChannelAsync(PROXIMITY_CHANNEL_ID, {
    name: names.proximity,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: PROXIMITY_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL.id, {
    name: names.updates,
    importance: UPDATES_CHANNEL.importance,
  });
}

async function areChannelsMissing(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  // The updates channel is also absent after an offline sign-out.
  return (await Notifications.getNotificationChannelAsync(PROXIMITY_CHANNEL_ID)) === null;
}

export function createPhoneNotificationService(errorReporter: ErrorReporter): NotificationService {
  const suppressions = new Set<PushPredicate>();
  const reminderMutex = new Mutex();

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isSuppressed = [...suppressions].some((predicate) => predicate(request.content.data));
      // In the foreground, expo-notifications replaces a missing channel with an enabled one.
      const isShown = !isSuppressed && !(await isTokenDeletionPending());
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async getPermission() {
      const permission = toPermission(await Notifications.getPermissionsAsync());
      // Android 12 and earlier grant at install time, but only the prompt creates the channels.
      if (permission === 'granted' && (await areChannelsMissing())) return 'undetermined';
      return permission;
    },

    async promptForPermission(channelNames) {
      if (Platform.OS === 'android') await createChannels(channelNames);
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async showProximityAlert({ title, body }) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: { channelId: PROXIMITY_CHANNEL_ID },
      });
    },

    async replaceReminders(reminders) {
      await reminderMutex.acquire();
      await replacePhoneReminders(reminders, UPDATES_CHANNEL.id).finally(() =>
        reminderMutex.release(),
      );
    },

    suppressPushes(isSuppressed) {
      suppressions.add(isSuppressed);
      return () => void suppressions.delete(isSuppressed);
    },

    subscribeToTaps: createTapSubscriber(errorReporter),
  };
}
