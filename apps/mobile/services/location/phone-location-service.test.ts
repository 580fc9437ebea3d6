import * as Location from 'expo-location';
import { defineTask, type TaskManagerError } from 'expo-task-manager';
import { AppState } from 'react-native';
import { phoneLocationService as service } from './phone-location-service';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const native = jest.mocked(Location);
const NOTICE = { title: 'Walking', body: 'Looking out for dogs' };
const UNAVAILABLE_ERROR = expect.objectContaining({ code: 'location-unavailable' });

function createLocation(overrides: Partial<Location.LocationObjectCoords> = {}) {
  const coords = { latitude: 1, longitude: 2, accuracy: 5, heading: 90, speed: 1.3 };
  return {
    coords: { ...coords, altitude: null, altitudeAccuracy: null, ...overrides },
    timestamp: 1000.4,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;

  test.each<[string, Partial<Location.LocationPermissionResponse>]>([
    ['granted', { ios: { scope: 'whenInUse', accuracy: 'full' } }],
    ['approximate', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['denied', { status: DENIED, granted: false, canAskAgain: false }],
    ['undetermined', { status: UNDETERMINED, granted: false }],
  ])('is %s for the foreground response %j', async (expected, response) => {
    native.requestForegroundPermissionsAsync.mockResolvedValue({
      status: GRANTED,
      granted: true,
      canAskAgain: true,
      expires: 'never',
      ...response,
    });

    expect(await service.promptForPermission()).toBe(expected);
  });

  test("is undetermined after Android's one-time permission lapses", async () => {
    native.getForegroundPermissionsAsync.mockResolvedValue({
      status: DENIED,
      granted: false,
      canAskAgain: true,
      expires: 'never',
    });

    expect(await service.getPermission()).toBe('undetermined');
  });
});

describe('getCurrentFix', () => {
  test('converts the native location', async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createLocation());

    expect(await service.getCurrentFix()).toEqual({
      lat: 1,
      lng: 2,
      accuracyM: 5,
      headingDeg: 90,
      timestamp: 1000,
    });
  });

  test.each([{ heading: -1 }, { heading: 0, speed: 0 }])(
    'has no heading for %j',
    async (coords) => {
      native.getCurrentPositionAsync.mockResolvedValue(createLocation(coords));

      expect((await service.getCurrentFix()).headingDeg).toBeNull();
    },
  );

  test.each([null, -1])('treats the accuracy %s as inaccurate', async (accuracy) => {
    native.getCurrentPositionAsync.mockResolvedValue(createLocation({ accuracy }));

    expect((await service.getCurrentFix()).accuracyM).toBeGreaterThan(1000);
  });

  test('times out when the request hangs', async () => {
    native.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = service.getCurrentFix().catch((error: unknown) => error);
    await jest.runOnlyPendingTimersAsync();

    expect(await result).toEqual(UNAVAILABLE_ERROR);
  });
});

describe('watchFixes', () => {
  const remove = jest.fn();

  beforeEach(() => native.watchPositionAsync.mockResolvedValue({ remove }));

  function startWatching() {
    const onError = jest.fn();
    const unsubscribe = service.watchFixes(jest.fn(), onError);
    const [, emitLocation, emitError] = native.watchPositionAsync.mock.calls[0];
    return { onError, unsubscribe, emitLocation, emitError };
  }

  test('reports a watcher error', () => {
    const { emitError, onError } = startWatching();

    emitError?.('signal lost');

    expect(onError).toHaveBeenCalledWith(UNAVAILABLE_ERROR);
  });

  test('resubscribes 5 s after a failed subscription', async () => {
    native.watchPositionAsync.mockRejectedValueOnce(new Error('location services are off'));
    startWatching();

    await jest.advanceTimersByTimeAsync(5000);

    expect(native.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('replaces a watcher that is silent for 30 s', async () => {
    startWatching();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(remove).toHaveBeenCalledTimes(1);
    expect(native.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('reports 30 s of silence as an error', async () => {
    const { onError } = startWatching();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(onError).toHaveBeenCalledWith(UNAVAILABLE_ERROR);
  });

  test('keeps a watcher that delivers fixes', async () => {
    const { emitLocation } = startWatching();

    await jest.advanceTimersByTimeAsync(20_000);
    emitLocation(createLocation());
    await jest.advanceTimersByTimeAsync(20_000);

    expect(remove).not.toHaveBeenCalled();
  });

  test('ends for good when unsubscribed while the subscription is pending', async () => {
    const { unsubscribe } = startWatching();

    unsubscribe();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(remove).toHaveBeenCalledTimes(1);
    expect(native.watchPositionAsync).toHaveBeenCalledTimes(1);
  });
});

describe('tracking task', () => {
  function runTask(error: TaskManagerError | null) {
    const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
    const data = error ? null : { locations: [createLocation()] };
    return executeTask({ data, error, executionInfo: { eventId: '1', taskName } });
  }

  test('delivers converted fixes', async () => {
    const onFixes = jest.fn().mockResolvedValue(undefined);
    service.defineTrackingTask(onFixes, jest.fn());

    await runTask(null);

    expect(onFixes).toHaveBeenCalledWith([expect.objectContaining({ lat: 1, lng: 2 })]);
  });

  test('stays pending while the receiver is pending', async () => {
    const onFinish = jest.fn();
    service.defineTrackingTask(() => new Promise(() => {}), jest.fn());

    void runTask(null).then(onFinish);
    await jest.runAllTimersAsync();

    expect(onFinish).not.toHaveBeenCalled();
  });

  test('reports a native error', async () => {
    const onError = jest.fn();
    service.defineTrackingTask(jest.fn(), onError);

    await runTask({ code: 1, message: 'denied' });

    expect(onError).toHaveBeenCalledWith(UNAVAILABLE_ERROR);
  });

  test('keeps receiving fixes while the user stands still', async () => {
    await service.startTrackingTask(NOTICE);

    const [, options] = native.startLocationUpdatesAsync.mock.calls[0];
    expect(options).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
  });

  test('restores the foreground service of a registered task', async () => {
    AppState.currentState = 'active';
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await service.startTrackingTask(NOTICE);

    const [, options] = native.startLocationUpdatesAsync.mock.calls[0];
    expect(options?.foregroundService).toEqual({
      notificationTitle: NOTICE.title,
      notificationBody: NOTICE.body,
    });
  });

  test('is not restarted from the background', async () => {
    AppState.currentState = 'background';
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await service.startTrackingTask(NOTICE);

    expect(native.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('is stopped only when registered: %s', async (isRegistered, callCount) => {
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

    await service.stopTrackingTask();

    expect(native.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});
