import { HOUR_MS } from '@crosspaws/domain/core/time';
import { CallableError } from '@crosspaws/domain/core/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildActiveDog,
  buildPoint,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startSharedWalk, startTestPhone } from '../../../../tests/support/walking/test-phone';
import { createStandingTrace, createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { getUserStorageKey } from '../offline/storage-keys';
import { endWalk } from './end-walk';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const FIRST_200_M = createWalkingTrace([ORIGIN, buildPoint(0, 200)]);

async function startLockedWalk(route = STRAIGHT_ROUTE) {
  const phone = await startSharedWalk(route);
  await phone.setAppState('background');
  return phone;
}

describe('on a locked phone', () => {
  test('alerts with a local notification for a dog that came out later', async () => {
    const phone = await startLockedWalk();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(20, 300), ['reactive']));

    await phone.replayTrace(FIRST_200_M);

    expect(phone.showProximityAlert.mock.calls).toEqual([
      [{ title: 'Rex is close, ahead of you', body: 'Reactive. Turn back or take a side street.' }],
    ]);
    expect(phone.playWarningVibration).not.toHaveBeenCalled();
  });

  test('does not alert for a dog that stopped sharing after the phone was locked', async () => {
    const phone = await startTestPhone();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(20, 300)));
    await phone.startRoute(STRAIGHT_ROUTE);
    await phone.setAppState('background');
    await phone.setDogs();

    await phone.replayTrace(FIRST_200_M);

    expect(phone.showProximityAlert).not.toHaveBeenCalled();
  });

  test('keeps publishing', async () => {
    const phone = await startLockedWalk();

    await phone.replayTrace(createStandingTrace(ORIGIN, 60));

    expect(phone.backend.listPresenceRequests('update')).toHaveLength(3);
  });

  test('holds no listener', async () => {
    const phone = await startSharedWalk();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(20, 300)));

    await phone.setAppState('background');

    expect(phone.backend.getListenerCount()).toBe(0);
  });

  test('makes no request but its updates', async () => {
    const phone = await startLockedWalk();
    phone.backend.findPresence.mockClear();

    await phone.replayTrace([...createStandingTrace(ORIGIN, 60), ...FIRST_200_M]);

    expect(phone.backend.findPresence).not.toHaveBeenCalled();
  });

  test('makes one request per interval when not sharing', async () => {
    const phone = await startTestPhone();
    await phone.startRoute(STRAIGHT_ROUTE);
    await phone.setAppState('background');
    phone.backend.findPresence.mockClear();

    await phone.replayTrace(createStandingTrace(ORIGIN, 65));

    expect(phone.backend.findPresence).toHaveBeenCalledTimes(3);
  });

  test('announces arrival once', async () => {
    const phone = await startLockedWalk(buildRoute([ORIGIN, buildPoint(0, 200)]));

    await phone.replayTrace(FIRST_200_M);

    expect(phone.showProximityAlert.mock.calls).toMatchObject([
      [{ title: "You've arrived at Western Park" }],
    ]);
  });

  test('stops tracking after 60 minutes without movement', async () => {
    const phone = await startLockedWalk();

    await phone.replayTrace(createStandingTrace(ORIGIN, 3599));
    expect(phone.location.isTracking()).toBe(true);

    await phone.replayTrace([ORIGIN]);
    expect(phone.location.isTracking()).toBe(false);
    expect(phone.showProximityAlert.mock.calls).toMatchObject([[{ title: 'Your walk has ended' }]]);
  });

  test('notices a revoked permission from the task error', async () => {
    const phone = await startLockedWalk();
    phone.location.setPermission('denied');

    await phone.location.emitError(new CallableError('location-unavailable'));

    expect(getState().locationStatus).toBe('denied');
  });

  test('discards the position when "Allow once" lapses', async () => {
    const phone = await startLockedWalk();
    phone.location.setPermission('undetermined');

    await phone.location.emitError(new CallableError('location-unavailable'));

    expect(useSessionStore.getState().fix).toBeNull();
  });
});

describe('after the process is killed', () => {
  test('resumes on the route where it was', async () => {
    const phone = await startLockedWalk();
    await phone.replayTrace(FIRST_200_M);
    await phone.killProcess();

    await phone.openApp();

    expect(getState().route).toEqual(STRAIGHT_ROUTE);
    expect(getState().walk?.progressM).toBeGreaterThan(170);
  });

  test('keeps the alert cooldowns', async () => {
    const phone = await startLockedWalk();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(20, 300)));
    await phone.replayTrace(FIRST_200_M);
    await phone.killProcess();

    await phone.replayTrace(createStandingTrace(buildPoint(0, 200), 30));

    expect(getState().activeDogs).toHaveLength(1);
    expect(phone.showProximityAlert).toHaveBeenCalledTimes(1);
  });

  test('alerts within the first task of a headless launch', async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(20, 100)));

    await phone.replayTrace([ORIGIN]);

    expect(phone.showProximityAlert).toHaveBeenCalledTimes(1);
  });

  test('continues the same sharing period in a headless launch', async () => {
    const phone = await startLockedWalk();
    const [{ sharingId }] = phone.backend.listPresenceRequests('start');
    await phone.killProcess();

    await phone.replayTrace([ORIGIN]);

    expect(phone.backend.listPresenceRequests('update')).toMatchObject([{ sharingId }]);
  });

  test('restarts tracking that the system ended', async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();
    await phone.session.services.location.stopTrackingTask();

    await phone.openApp();

    expect(phone.location.isTracking()).toBe(true);
  });

  test("ends yesterday's walk without publishing", async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();
    jest.advanceTimersByTime(20 * HOUR_MS);

    await phone.openApp();
    await phone.replayTrace([ORIGIN]);

    expect(getState()).toMatchObject({ walk: null, summary: { endReason: 'idle', durationMs: 0 } });
    expect(phone.backend.listPresenceRequests('update')).toEqual([]);
    expect(phone.location.isTracking()).toBe(false);
  });

  test('does not resume a walk that was ended', async () => {
    const phone = await startLockedWalk();
    await endWalk(phone.session);
    await phone.killProcess();

    await phone.openApp();

    expect(getState().walk).toBeNull();
  });

  test("does not resume another user's walk", async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();

    await phone.openApp('another-user');

    expect(getState().walk).toBeNull();
  });

  test('stops tracking when nobody is signed in', async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();
    phone.auth.currentUser = null;

    await phone.replayTrace([ORIGIN]);

    expect(phone.location.isTracking()).toBe(false);
  });

  test('reports a stored walk of an unknown version', async () => {
    const phone = await startLockedWalk();
    await phone.killProcess();
    await AsyncStorage.setItem(getUserStorageKey(phone.session.uid, 'walk'), '{"version":99}');

    await phone.openApp();

    expect(getState().walk).toBeNull();
    expect(phone.report).toHaveBeenCalledTimes(1);
    phone.report.mockClear();
  });
});

describe('when another user signs in after a revoked session', () => {
  async function switchUser() {
    const phone = await startLockedWalk();
    phone.disconnectSession();
    phone.auth.currentUser = { uid: 'another-user' };
    await phone.openApp('another-user');
    await phone.replayTrace(FIRST_200_M);
    return phone;
  }

  test("stops the first user's tracking", async () => {
    const phone = await switchUser();

    expect(phone.location.isTracking()).toBe(false);
  });

  test("publishes nothing in the first user's sharing period", async () => {
    const phone = await switchUser();

    expect(phone.backend.listPresenceRequests('update')).toEqual([]);
  });
});
