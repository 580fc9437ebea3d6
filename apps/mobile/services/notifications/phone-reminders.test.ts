import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { replacePhoneReminders } from './phone-reminders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const native = jest.mocked(Notifications);
const fireAt = new Date(2127, 0, 31, 20, 5).getTime();
const REMINDER = { id: 'kept', fireAt, title: 'Biscuit', body: 'Ear drops', data: {} };

function buildRequest(identifier: string): Notifications.NotificationRequest {
  const content = { ...REMINDER, subtitle: null, categoryIdentifier: null, sound: null };
  return { identifier, content, trigger: null };
}

beforeEach(() => {
  jest.resetAllMocks();
  const requests = ['reminder/kept', 'reminder/given', 'push'].map(buildRequest);
  native.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
  native.getPresentedNotificationsAsync.mockResolvedValue(
    requests.map((request) => ({ date: 1, request })),
  );
});

test.each([
  ['ios', { type: 'calendar', year: 2127, month: 1, day: 31, hour: 20, minute: 5 }],
  ['android', { type: 'date', date: fireAt, channelId: 'updates' }],
] as const)('schedules a reminder on %s', async (platform, trigger) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await replacePhoneReminders([REMINDER], 'updates');

  expect(native.scheduleNotificationAsync.mock.calls).toEqual([
    [expect.objectContaining({ identifier: 'reminder/kept', trigger })],
  ]);
});

test('does not schedule a past reminder', async () => {
  await replacePhoneReminders([{ ...REMINDER, fireAt: 1 }], 'updates');

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each(['cancelScheduledNotificationAsync', 'dismissNotificationAsync'] as const)(
  'calls %s only for a reminder that is no longer listed',
  async (method) => {
    await replacePhoneReminders([REMINDER], 'updates');

    expect(native[method].mock.calls).toEqual([['reminder/given']]);
  },
);
