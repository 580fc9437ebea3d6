import { Mutex } from 'es-toolkit/promise';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  ChannelNames,
  NotificationPermission,
  NotificationService,
  PushPredicate,
} from './notification-service';
import { replacePhoneReminders } from './phone-reminders';

const PROXIMITY_CHANNEL_ID = 'proximity';
/** Also the `defaultChannel` of pushes in app.config.ts. */
const UPDATES_CHANNEL_ID = 'updates';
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
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: names.updates,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function areChannelsMissing(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await Notifications.getNotificationChannelAsync(UPDATES_CHANNEL_ID)) === null;
}

export function createPhoneNotificationService(): NotificationService {
  const handledTapKeys = new Set<string>();
  const suppressions = new Set<PushPredicate>();
  const reminderMutex = new Mutex();

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = ![...suppressions].some((isSuppressed) => isSuppressed(request.content.data));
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
      await replacePhoneReminders(reminders, UPDATES_CHANNEL_ID).finally(() =>
        reminderMutex.release(),
      );
    },

    suppressPushes(isSuppressed) {
      suppressions.add(isSuppressed);
      return () => void suppressions.delete(isSuppressed);
    },

    subscribeToTaps(onTap) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier}/${notification.date}`;
        if (handledTapKeys.has(tapKey)) return;
        handledTapKeys.add(tapKey);
        // On both platforms this is the `body` key of a push's custom data, where the server puts it.
        onTap(notification.request.content.data ?? {});
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
