import { AccessibilityInfo } from 'react-native';
import {
  buildActiveDog,
  buildPoint,
  buildPresence,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startTestPhone, startWalkingPhone } from '../../../../tests/support/walking/test-phone';
import { createStandingTrace, createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useMapVisibilityStore } from '../../stores/map-visibility-store';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { setAlertLevel } from './alerts';
import { endWalk } from './end-walk';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const CLOSE_POINT = buildPoint(20, 100);

test('groups the dogs of every audience that are close at the start', async () => {
  const phone = await startTestPhone();
  await phone.backend.setPresences([
    buildPresence(buildActiveDog('Rex', CLOSE_POINT)),
    buildPresence(buildActiveDog('Luna', buildPoint(0, -60)), { isPublic: false }),
  ]);

  await phone.startRoute(STRAIGHT_ROUTE);

  expect(getState().alert?.dogs).toMatchObject([
    { name: 'Luna', direction: 'behind' },
    { name: 'Rex', direction: 'ahead' },
  ]);
  expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
});

test('announces an alert to screen readers', async () => {
  const phone = await startWalkingPhone();

  await phone.setDogs(buildActiveDog('Miso', CLOSE_POINT));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Miso is close, ahead of you. Friendly.',
  );
});

test('removes the banner after 30 s', async () => {
  const phone = await startWalkingPhone();
  await phone.setDogs(buildActiveDog('Rex', CLOSE_POINT));
  expect(getState().alert).not.toBeNull();

  await phone.replayTrace(createStandingTrace(ORIGIN, 30));

  expect(getState().alert).toBeNull();
});

describe('a dog on the banner', () => {
  const rex = buildActiveDog('Rex', CLOSE_POINT, ['reactive']);

  async function raiseBanner() {
    const phone = await startWalkingPhone();
    await phone.setDogs(rex);
    return phone;
  }

  test('has its current direction just beyond 150 m', async () => {
    const phone = await raiseBanner();

    await phone.setDogs({ ...rex, ...buildPoint(0, -160) });

    expect(getState().alert?.dogs).toMatchObject([{ direction: 'behind' }]);
  });

  test('stays just beyond 150 m when another dog joins', async () => {
    const phone = await raiseBanner();

    await phone.setDogs({ ...rex, ...buildPoint(0, 160) }, buildActiveDog('Miso', CLOSE_POINT));

    expect(getState().alert?.dogs).toMatchObject([{ name: 'Rex' }, { name: 'Miso' }]);
  });

  test('leaves it when it is no longer close', async () => {
    const phone = await raiseBanner();

    await phone.setDogs({ ...rex, ...buildPoint(0, 190) });

    expect(getState().alert).toBeNull();
  });

  test('leaves it when its owner stops sharing', async () => {
    const phone = await raiseBanner();
    const miso = buildActiveDog('Miso', CLOSE_POINT);
    await phone.setDogs(rex, miso);

    await phone.setDogs(miso);

    expect(getState().alert?.dogs).toMatchObject([{ name: 'Miso' }]);
  });

  test("has no direction without the user's precise position", async () => {
    await raiseBanner();

    useSessionStore.setState({ locationPermission: 'approximate' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().alert?.dogs).toMatchObject([{ direction: 'unknown' }]);
  });
});

test('ignores expired Presence', async () => {
  const phone = await startWalkingPhone();

  await phone.backend.setPresences([
    buildPresence(buildActiveDog('Rex', CLOSE_POINT), { expiresAt: Date.now() }),
  ]);

  expect(getState().alert).toBeNull();
});

test('continues after arrival', async () => {
  const route = buildRoute([ORIGIN, buildPoint(0, 100)]);
  const phone = await startWalkingPhone(route);
  await phone.replayTrace(createWalkingTrace(route.polyline));

  await phone.setDogs(buildActiveDog('Rex', buildPoint(130, 100)));

  expect(getState()).toMatchObject({
    walk: { hasArrived: true },
    alert: { dogs: [{ name: 'Rex' }] },
  });
});

test('keeps a reactive dog on the banner when a friendly one comes close', async () => {
  const phone = await startWalkingPhone();
  const rex = buildActiveDog('Rex', CLOSE_POINT, ['reactive']);
  await phone.setDogs(rex);

  await phone.setDogs(rex, buildActiveDog('Miso', CLOSE_POINT));

  expect(getState().alert?.dogs).toMatchObject([{ name: 'Rex' }, { name: 'Miso' }]);
});

test('calls a dog around the next corner ahead', async () => {
  const phone = await startWalkingPhone(
    buildRoute([ORIGIN, buildPoint(0, 100), buildPoint(90, 100), buildPoint(90, -300)]),
  );

  await phone.setDogs(buildActiveDog('Miso', buildPoint(95, -80)));

  expect(getState().alert?.dogs).toMatchObject([{ direction: 'ahead' }]);
});

test('shows the banner to a user who unlocks the phone after the notification', async () => {
  const phone = await startWalkingPhone();
  await phone.setAppState('background');
  await phone.setDogs(buildActiveDog('Rex', CLOSE_POINT));
  await phone.replayTrace(createStandingTrace(ORIGIN, 20));

  await phone.setAppState('active');

  expect(getState().alert?.dogs).toMatchObject([{ name: 'Rex' }]);
});

test('vibrates under another screen when notifications are denied', async () => {
  const phone = await startWalkingPhone();
  useMapVisibilityStore.setState({ isMapCovered: true });
  useNotificationPermissionStore.setState({ permission: 'denied' });

  await phone.setDogs(buildActiveDog('Rex', CLOSE_POINT));

  expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
});

test("keeps a dog's cooldown for the next walk, across a restart", async () => {
  const phone = await startWalkingPhone();
  await phone.setDogs(buildActiveDog('Rex', CLOSE_POINT, ['reactive']));
  await endWalk(phone.session);
  await phone.killProcess();
  await phone.openApp();

  await phone.startRoute(STRAIGHT_ROUTE);
  await phone.replayTrace(createStandingTrace(ORIGIN, 20));

  expect(getState().listedDogs).toHaveLength(1);
  expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
});

test('counts a dog as passed during its cooldown from the previous walk', async () => {
  const phone = await startWalkingPhone();
  await phone.setDogs(buildActiveDog('Rex', CLOSE_POINT));
  await endWalk(phone.session);

  await phone.startRoute(STRAIGHT_ROUTE);
  await phone.replayTrace(createStandingTrace(ORIGIN, 20));
  await endWalk(phone.session);

  expect(getState().summary?.passedDogs).toMatchObject([{ name: 'Rex' }]);
});

test('adds a second dog to the banner without a second vibration', async () => {
  const phone = await startWalkingPhone();
  const luna = buildActiveDog('Luna', CLOSE_POINT);
  await phone.setDogs(luna);

  await phone.setDogs(luna, buildActiveDog('Miso', CLOSE_POINT));

  expect(getState().alert?.dogs).toHaveLength(2);
  expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
});

test('applies the alert level after a headless launch', async () => {
  const phone = await startWalkingPhone();
  await setAlertLevel(phone.session, 'warnings');
  await phone.killProcess();

  await phone.setDogs(buildActiveDog('Miso', CLOSE_POINT));
  await phone.replayTrace(createStandingTrace(ORIGIN, 20));

  expect(getState().alert?.dogs).toHaveLength(1);
  expect(phone.showProximityAlert).not.toHaveBeenCalled();
});

test('a warning says what to do', async () => {
  const phone = await startWalkingPhone();

  await phone.setDogs(buildActiveDog('Rex', CLOSE_POINT, ['reactive']));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Rex is close, ahead of you. Reactive. Turn back or take a side street.',
  );
});
