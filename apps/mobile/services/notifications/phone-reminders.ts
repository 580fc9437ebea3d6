import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder } from './notification-service';

const IDENTIFIER_PREFIX = 'reminder/';

/**
 * Each reminder fires once, because a repeating trigger can neither end nor skip a given dose.
 * iOS turns a date trigger into a countdown, whereas calendar components with no time zone follow
 * the phone's clock. Android has no calendar trigger.
 */
function buildTrigger(fireAt: number, channelId: string): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: fireAt, channelId };
  const date = new Date(fireAt);
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** A reminder that stays is replaced by its identifier, so an interrupted call does not lose it. */
export async function replacePhoneReminders(
  reminders: Reminder[],
  channelId: string,
): Promise<void> {
  const identifiers = new Set(reminders.map(({ id }) => IDENTIFIER_PREFIX + id));

  function isObsolete({ identifier }: Notifications.NotificationRequest): boolean {
    return identifier.startsWith(IDENTIFIER_PREFIX) && !identifiers.has(identifier);
  }

  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isObsolete(request))
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isObsolete(request)) await Notifications.dismissNotificationAsync(request.identifier);
  }
  for (const { id, fireAt, ...content } of reminders) {
    if (fireAt <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: IDENTIFIER_PREFIX + id,
      content: { ...content, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: buildTrigger(fireAt, channelId),
    });
  }
}
