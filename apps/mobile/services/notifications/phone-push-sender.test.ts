import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { isTokenDeletionPending, phonePushSender } from './phone-push-sender';

type ChannelInput = Notifications.NotificationChannelInput;

const mockChannels = new Map<string, ChannelInput>();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.createMockFromModule<object>('expo-notifications'),
  getNotificationChannelAsync: async (id: string) => mockChannels.get(id) ?? null,
  setNotificationChannelAsync: async (id: string, input: ChannelInput) =>
    mockChannels.set(id, input),
  deleteNotificationChannelAsync: async (id: string) => mockChannels.delete(id),
}));

const native = jest.mocked(Notifications);
const { HIGH, NONE } = Notifications.AndroidImportance;
const UPDATES_CHANNEL = { name: 'Novedades', importance: HIGH };

async function unregisterOffline() {
  native.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await expect(phonePushSender.unregisterDevice()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });
  mockChannels.clear();
  mockChannels.set('updates', UPDATES_CHANNEL);
});

test('registration returns the native device token', async () => {
  expect(await phonePushSender.register()).toEqual({ value: 'fcm-token', platform: 'android' });
});

test('a failed token deletion leaves pushes only a disabled channel', async () => {
  await unregisterOffline();

  expect([...mockChannels]).toEqual([['signed-out', { name: 'Novedades', importance: NONE }]]);
});

test('a failed token deletion stays pending', async () => {
  await unregisterOffline();

  expect(await isTokenDeletionPending()).toBe(true);
});

test.each(['unregisterDevice', 'register'] as const)(
  'a later %s restores the updates channel',
  async (methodName) => {
    await unregisterOffline();

    await phonePushSender[methodName]();

    expect([...mockChannels]).toEqual([['updates', UPDATES_CHANNEL]]);
  },
);
