import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createPhoneNotificationService } from './phone-notification-service';
import { isTokenDeletionPending } from './phone-push-sender';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');
jest.mock('./phone-push-sender');

const native = jest.mocked(Notifications);
const CHANNEL_NAMES = { proximity: 'Dogs nearby', updates: 'Updates' };
const TAP_DATA = { conversationId: 'conversation-1' };

function createService() {
  return createPhoneNotificationService({ report: jest.fn() });
}

function setPermission(granted: boolean, canAskAgain: boolean) {
  const { DENIED, GRANTED } = Notifications.PermissionStatus;
  const response = { granted, canAskAgain, status: granted ? GRANTED : DENIED, expires: 0 };
  native.getPermissionsAsync.mockResolvedValue(response);
  native.requestPermissionsAsync.mockResolvedValue(response);
}

function createResponse(identifier: string): Notifications.NotificationResponse {
  const content = {
    title: 'Ana',
    subtitle: null,
    body: 'Hello',
    data: TAP_DATA,
    categoryIdentifier: null,
    sound: null,
  };
  return {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { date: 1, request: { identifier, content, trigger: { type: 'push' } } },
  };
}

function emitResponse(identifier: string) {
  const [listener] = native.addNotificationResponseReceivedListener.mock.calls[0];
  listener(createResponse(identifier));
}

beforeEach(() => {
  jest.clearAllMocks();
  native.getNotificationChannelAsync.mockResolvedValue(null);
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('permission', () => {
  test.each([
    ['undetermined', true],
    ['denied', false],
  ])('is %s when it is not granted with canAskAgain %s', async (expected, canAskAgain) => {
    setPermission(false, canAskAgain);

    expect(await createService().getPermission()).toBe(expected);
  });

  test.each([
    ['android', 'undetermined'],
    ['ios', 'granted'],
  ] as const)('on %s, a grant without channels is %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setPermission(true, true);

    expect(await createService().getPermission()).toBe(expected);
  });

  test.each(Object.entries(CHANNEL_NAMES))(
    'the prompt creates the channel %s',
    async (id, name) => {
      setPermission(true, true);

      await createService().promptForPermission(CHANNEL_NAMES);

      expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
        id,
        expect.objectContaining({ name, importance: Notifications.AndroidImportance.HIGH }),
      );
    },
  );

  test('the prompt follows the creation of the channels', async () => {
    setPermission(true, true);

    await createService().promptForPermission(CHANNEL_NAMES);

    const lastChannelCall = Math.max(
      ...native.setNotificationChannelAsync.mock.invocationCallOrder,
    );
    expect(native.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
      lastChannelCall,
    );
  });
});

test('a proximity alert sounds on its own channel', async () => {
  await createService().showProximityAlert({ title: 'Thor', body: 'Ahead' });

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Thor', body: 'Ahead', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'proximity' },
  });
});

describe('a push in the foreground', () => {
  function receivePush() {
    const [handler] = native.setNotificationHandler.mock.calls[0];
    return handler?.handleNotification(createResponse('push').notification);
  }

  test('is hidden while its data is suppressed', async () => {
    createService().suppressPushes((data) => data === TAP_DATA);

    expect(await receivePush()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });

  test('is hidden after an offline sign-out', async () => {
    jest.mocked(isTokenDeletionPending).mockResolvedValueOnce(true);
    createService();

    expect(await receivePush()).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  });

  test('is shown after the suppression ends', async () => {
    const endSuppression = createService().suppressPushes(() => true);

    endSuppression();

    expect(await receivePush()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('a launch by a tap', () => {
  /** A new service stands for a new process. */
  async function launchApp() {
    const onTap = jest.fn();
    createService().subscribeToTaps(onTap);
    await flushPromises();
    return onTap;
  }

  beforeEach(() => native.getLastNotificationResponse.mockReturnValue(createResponse('launch')));

  test('reports the data of the tap', async () => {
    expect(await launchApp()).toHaveBeenCalledWith(TAP_DATA);
  });

  test('clears the stored response', async () => {
    await launchApp();

    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('ignores the same tap when it also arrives as an event', async () => {
    const launch = launchApp();

    emitResponse('launch');

    expect(await launch).toHaveBeenCalledTimes(1);
  });

  test('ignores the same tap when Android replays it from Recents', async () => {
    await launchApp();

    expect(await launchApp()).not.toHaveBeenCalled();
  });

  test('reports the tap when storage cannot be read', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk I/O error'));

    expect(await launchApp()).toHaveBeenCalledTimes(1);
  });

  test('still reports a later tap', async () => {
    const onTap = await launchApp();

    emitResponse('later');
    await flushPromises();

    expect(onTap).toHaveBeenCalledTimes(2);
  });
});
