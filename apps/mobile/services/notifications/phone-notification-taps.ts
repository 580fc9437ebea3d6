import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import type { ErrorReporter } from '../error-reporter/error-reporter';
import type { NotificationService } from './notification-service';

/** One key per line, oldest first. */
const STORAGE_KEY = 'device/handled-taps';
const MAX_TAP_KEY_COUNT = 500;

/**
 * The launching tap can arrive both as the last response and as an event. Android also reports it
 * to every later process that starts from Recents, so the keys of handled taps are stored.
 */
export function createTapSubscriber({
  report,
}: ErrorReporter): NotificationService['subscribeToTaps'] {
  let pendingTapKeys: Promise<string[]> | undefined;

  async function readTapKeys(): Promise<string[]> {
    const text = await AsyncStorage.getItem(STORAGE_KEY).catch(report);
    return text ? text.split('\n') : [];
  }

  return function subscribeToTaps(onTap) {
    async function handleTap({ request, date }: Notifications.Notification): Promise<void> {
      pendingTapKeys ??= readTapKeys();
      const tapKeys = await pendingTapKeys;
      const tapKey = `${request.identifier}/${date}`;
      if (tapKeys.includes(tapKey)) return;
      tapKeys.push(tapKey);
      // On both platforms this is the `body` key of a push's custom data, where the server puts it.
      onTap(request.content.data ?? {});
      await AsyncStorage.setItem(STORAGE_KEY, tapKeys.slice(-MAX_TAP_KEY_COUNT).join('\n'));
    }

    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      handleTap(notification).catch(report);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  };
}
