import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type {
  DeviceToken,
  NotificationPermission,
  NotificationService,
  PushPredicate,
  PushSender,
  Reminder,
} from '../../../apps/mobile/services/notifications/notification-service';
import { createId } from '../ids';
import { runInAct } from './run-in-act';

type TapData = Record<string, unknown>;

export function createTestNotifications(initialPermission: NotificationPermission) {
  const alerts: { title: string; body: string }[] = [];
  const tapListeners = new Set<(data: TapData) => void>();
  const suppressions = new Set<PushPredicate>();
  const deviceToken: DeviceToken = {
    value: createId(),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
  };
  let permission = initialPermission;
  let reminders: Reminder[] = [];

  const service: NotificationService = {
    getPermission: () => Promise.resolve(permission),
    promptForPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    showProximityAlert(content) {
      alerts.push(content);
      return Promise.resolve();
    },
    replaceReminders(newReminders) {
      reminders = newReminders;
      return Promise.resolve();
    },
    suppressPushes(isSuppressed) {
      suppressions.add(isSuppressed);
      return () => void suppressions.delete(isSuppressed);
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };

  const pushSender = {
    register: jest.fn(() => Promise.resolve(deviceToken)),
    unregisterDevice: jest.fn(() => Promise.resolve()),
  } satisfies PushSender;

  const controls = {
    alerts,
    deviceToken,
    listReminders: () => reminders,
    isSuppressed: (data: TapData) => [...suppressions].some((isSuppressed) => isSuppressed(data)),
    async tap(data: TapData) {
      await waitFor(() => expect(tapListeners.size).toBeGreaterThan(0));
      await runInAct(() => {
        for (const onTap of tapListeners) onTap(data);
      });
    },
  };

  return { service, pushSender, controls };
}
