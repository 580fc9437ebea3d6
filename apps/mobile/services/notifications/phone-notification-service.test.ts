import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneNotificationService } from './phone-notification-service';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const native = jest.mocked(Notifications);
const CHANNEL_NAMES = { proximity: 'Dogs nearby', updates: 'Updates' };
const TAP_DATA = { conversationId: 'conversation-1' };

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
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('permission', () => {
  test.each([
    ['undetermined', true],
    ['denied', false],
  ])('is %s when it is not granted with canAskAgain %s', async (expected, canAskAgain) => {
    setPermission(false, canAskAgain);

    expect(await createPhoneNotificationService().getPermission()).toBe(expected);
  });

  test.each([
    ['android', 'undetermined'],
    ['ios', 'granted'],
  ] as const)('on %s, a grant without channels is %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setPermission(true, true);
    native.getNotificationChannelAsync.mockResolvedValue(null);

    expect(await createPhoneNotificationService().getPermission()).toBe(expected);
  });

  test.each(Object.entries(CHANNEL_NAMES))(
    'the prompt creates the channel %s',
    async (id, name) => {
      setPermission(true, true);

      await createPhoneNotificationService().promptForPermission(CHANNEL_NAMES);

      expect(native.setNotificationChannelAsync).toHaveBeenCalledWith(
        id,
        expect.objectContaining({ name, importance: Notifications.AndroidImportance.HIGH }),
      );
    },
  );

  test('the prompt follows the creation of the channels', async () => {
    setPermission(true, true);

    await createPhoneNotificationService().promptForPermission(CHANNEL_NAMES);

    const lastChannelCall = Math.max(
      ...native.setNotificationChannelAsync.mock.invocationCallOrder,
    );
    expect(native.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
      lastChannelCall,
    );
  });
});

test('a proximity alert sounds on its own channel', async () => {
  await createPhoneNotificationService().showProximityAlert({ title: 'Thor', body: 'Ahead' });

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
    createPhoneNotificationService().suppressPushes((data) => data === TAP_DATA);

    expect(await receivePush()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });

  test('is shown after the suppression ends', async () => {
    const endSuppression = createPhoneNotificationService().suppressPushes(() => true);

    endSuppression();

    expect(await receivePush()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('a launch by a tap', () => {
  const onTap = jest.fn();

  beforeEach(() => {
    native.getLastNotificationResponse.mockReturnValue(createResponse('launch'));
    createPhoneNotificationService().subscribeToTaps(onTap);
  });

  test('reports the data of the tap', () => {
    expect(onTap).toHaveBeenCalledWith(TAP_DATA);
  });

  test('clears the stored response', () => {
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('ignores the same tap when it also arrives as an event', () => {
    emitResponse('launch');

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('still reports a later tap', () => {
    emitResponse('later');

    expect(onTap).toHaveBeenCalledTimes(2);
  });
});
