import { MINUTE_MS } from '@crosspaws/domain/core/time';
import {
  buildActiveDog,
  buildPoint,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startTestPhone, startWalkingPhone } from '../../../../tests/support/walking/test-phone';
import { createStandingTrace, createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useClockStore } from '../../stores/clock-store';
import { useSessionStore } from '../../stores/session-store';
import { getServerNow } from '../clock/server-clock';
import { endWalk } from './end-walk';
import { startWalk } from './start-walk';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const CLOSE_POINT = buildPoint(20, 100);

function listDogNames(): string[] {
  return getState().listedDogs.map(({ dog }) => dog.name);
}

describe('the dog list', () => {
  test('covers the far end of the route', async () => {
    const phone = await startWalkingPhone(buildRoute([ORIGIN, buildPoint(0, 8000)]));

    await phone.setDogs(buildActiveDog('Rex', buildPoint(95, 7950)));

    expect(listDogNames()).toEqual(['Rex']);
  });

  test('is ordered by distance in "Just walk"', async () => {
    const phone = await startTestPhone();
    await startWalk(phone.session, { destination: null });

    await phone.setDogs(
      buildActiveDog('Far', buildPoint(0, 800)),
      buildActiveDog('Near', buildPoint(-300, 0)),
    );

    expect(listDogNames()).toEqual(['Near', 'Far']);
  });

  test('follows the user in "Just walk"', async () => {
    const phone = await startTestPhone();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(0, 1500)));
    await startWalk(phone.session, { destination: null });

    await phone.replayTrace(createWalkingTrace([ORIGIN, buildPoint(0, 600)]));

    expect(listDogNames()).toEqual(['Rex']);
  });

  test('keeps the identity of a dog that did not move', async () => {
    const phone = await startWalkingPhone();
    const luna = buildActiveDog('Luna', buildPoint(0, 600));
    await phone.setDogs(luna, buildActiveDog('Rex', buildPoint(0, 700)));
    const [previousLuna, previousRex] = getState().activeDogs;

    await phone.setDogs(luna, buildActiveDog('Rex', buildPoint(0, 730)));

    expect(getState().activeDogs[0]).toBe(previousLuna);
    expect(getState().activeDogs[1]).not.toBe(previousRex);
  });

  test('stays, marked as stale, when the phone goes offline', async () => {
    const phone = await startWalkingPhone();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(0, 600)));

    await phone.setOnline(false);

    expect(getState()).toMatchObject({
      dogsStatus: 'stale',
      listedDogs: [{ dog: { name: 'Rex' } }],
    });
  });

  test('is marked as stale when the server is unreachable on a connected phone', async () => {
    const phone = await startWalkingPhone();
    await phone.backend.setReachable(false);

    await phone.replayTrace(createStandingTrace(ORIGIN, 15));

    expect(getState().dogsStatus).toBe('stale');
  });

  test('is current again after reconnecting', async () => {
    const phone = await startWalkingPhone();
    await phone.setOnline(false);

    await phone.setOnline(true);

    expect(getState().dogsStatus).toBe('current');
  });

  test("keeps a dog when the phone's clock is 11 minutes fast", async () => {
    const phone = await startWalkingPhone();
    useClockStore.setState({ offsetMs: -11 * MINUTE_MS });

    await phone.setDogs({ ...buildActiveDog('Rex', CLOSE_POINT), updatedAt: getServerNow() });

    expect(listDogNames()).toEqual(['Rex']);
  });

  test('drops a dog whose Presence expires while offline', async () => {
    const phone = await startWalkingPhone();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(0, 600)));
    await phone.setOnline(false);

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(listDogNames()).toEqual([]);
  });
});

describe('location status', () => {
  test.each(['approximate', 'denied'] as const)(
    'reports that the permission became %s',
    async (permission) => {
      await startWalkingPhone();

      useSessionStore.setState({ locationPermission: permission });
      await jest.advanceTimersByTimeAsync(0);

      expect(getState().locationStatus).toBe(permission);
    },
  );

  test('starts no walk when tracking cannot start', async () => {
    const { session } = await startTestPhone();
    jest
      .spyOn(session.services.location, 'startTrackingTask')
      .mockRejectedValue(new Error('Services are off'));

    await expect(startWalk(session, { destination: null })).rejects.toMatchObject({
      code: 'location-unavailable',
    });

    expect(getState().walk).toBeNull();
  });
});

describe('ending the walk', () => {
  test('leaves a summary', async () => {
    const phone = await startWalkingPhone();
    await phone.setDogs(
      buildActiveDog('Rex', buildPoint(50, 250)),
      buildActiveDog('Luna', buildPoint(0, 900)),
    );
    await phone.replayTrace(createWalkingTrace(STRAIGHT_ROUTE.polyline).slice(0, 360));

    await endWalk(phone.session);

    expect(getState().summary).toMatchObject({
      durationMs: 6 * MINUTE_MS,
      distanceM: expect.closeTo(495, -1),
      passedDogs: [{ name: 'Rex' }],
    });
  });

  test('leaves nothing running', async () => {
    const phone = await startWalkingPhone();

    await endWalk(phone.session);

    expect(phone.location.isTracking()).toBe(false);
    expect(phone.backend.getListenerCount()).toBe(0);
  });
});
