import { CallableError } from '@crosspaws/domain/core/errors';
import { getDistanceM } from '@crosspaws/domain/geo/point';
import {
  buildActiveDog,
  buildDestination,
  buildPoint,
  LOOP_DESTINATION,
  LOOP_ROUTE,
  ORIGIN,
  PARK_DESTINATION,
  PARK_ROUTE,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import {
  startSharedWalk,
  startTestPhone,
  startWalkingPhone,
} from '../../../../tests/support/walking/test-phone';
import {
  addNoise,
  createSignalGap,
  createStandingTrace,
  createWalkingTrace,
} from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { useSharingStore } from '../../stores/sharing-store';
import { startWalk } from './start-walk';
import { headBack } from './walk-route';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const ROUTE_END = buildPoint(0, 1000);
const OUTWARD_TRACE = createWalkingTrace(STRAIGHT_ROUTE.polyline);

describe('far from the route', () => {
  const position = buildPoint(400, 600);

  test('arrives after a restart inside the destination park', async () => {
    const phone = await startTestPhone();
    await startWalk(phone.session, { destination: PARK_DESTINATION, route: PARK_ROUTE });
    await phone.killProcess();

    await phone.replayTrace([buildPoint(200, 1200)]);

    expect(getState().walk?.hasArrived).toBe(true);
  });

  test('reroutes a standing user after a restart', async () => {
    const phone = await startWalkingPhone();
    await phone.killProcess();

    await phone.replayTrace(createStandingTrace(position, 3));

    expect(getState().route?.distanceM).toBeCloseTo(getDistanceM(position, ROUTE_END), -1);
  });

  test('reroutes a standing user when GPS returns', async () => {
    const phone = await startWalkingPhone();

    await phone.replayTrace([...createSignalGap(300), ...createStandingTrace(position, 3)]);

    expect(getState().route?.distanceM).toBeCloseTo(getDistanceM(position, ROUTE_END), -1);
  });

  test('lists dogs by their true distance while there is no new route', async () => {
    const phone = await startWalkingPhone();
    phone.backend.getRoute.mockRejectedValue(new CallableError('no-route'));
    await phone.setDogs(
      buildActiveDog('Far', ORIGIN),
      buildActiveDog('Near', buildPoint(460, 600)),
    );

    await phone.replayTrace([...createSignalGap(300), ...createStandingTrace(position, 3)]);

    expect(getState().listedDogs).toMatchObject([
      { dog: { name: 'Near' }, distanceM: expect.closeTo(60, -1) },
      { dog: { name: 'Far' }, distanceM: expect.closeTo(721, -1) },
    ]);
  });
});

describe('a place 110 m off the streets', () => {
  const place = buildPoint(110, 1000);

  async function walkToStreetEnd() {
    const phone = await startTestPhone();
    phone.backend.getRoute.mockResolvedValue(STRAIGHT_ROUTE);
    await startWalk(phone.session, {
      destination: { ...buildDestination(STRAIGHT_ROUTE), ...place },
    });
    await phone.replayTrace(OUTWARD_TRACE);
    return phone;
  }

  test('is not reached at the end of the street', async () => {
    await walkToStreetEnd();

    expect(getState().walk?.hasArrived).toBe(false);
  });

  test('is reached by a curved path without a reroute', async () => {
    const phone = await walkToStreetEnd();

    await phone.replayTrace(createWalkingTrace([ROUTE_END, buildPoint(50, 1090), place]));

    expect(getState().walk?.hasArrived).toBe(true);
    expect(phone.backend.getRoute).toHaveBeenCalledTimes(1);
  });
});

describe('a loop', () => {
  async function startLoop() {
    const phone = await startTestPhone();
    phone.backend.getRoute.mockRejectedValue(new CallableError('no-route'));
    await startWalk(phone.session, { destination: LOOP_DESTINATION, route: LOOP_ROUTE });
    return phone;
  }

  test.each([
    ['standing there', createStandingTrace(ORIGIN, 60)],
    ['a long signal gap', [...createSignalGap(900), ORIGIN]],
    ['setting off the wrong way', createWalkingTrace([ORIGIN, buildPoint(-100, 0), ORIGIN])],
    ['turning back early', createWalkingTrace([ORIGIN, buildPoint(0, 150), ORIGIN])],
  ])('has not arrived at its start after %s', async (_description, trace) => {
    const phone = await startLoop();

    await phone.replayTrace(trace);

    expect(getState().walk?.hasArrived).toBe(false);
  });

  test('arrives at its end', async () => {
    const phone = await startLoop();

    await phone.replayTrace(addNoise(createWalkingTrace(LOOP_ROUTE.polyline), 1));

    expect(getState().walk?.hasArrived).toBe(true);
  });

  test('follows a user who walks it in the opposite direction', async () => {
    const phone = await startLoop();

    await phone.replayTrace(addNoise(createWalkingTrace([...LOOP_ROUTE.polyline].reverse()), 1));

    expect(getState().walk?.hasArrived).toBe(true);
    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('is rejoined after a wrong turn', async () => {
    const phone = await startLoop();

    await phone.replayTrace(
      createWalkingTrace([ORIGIN, buildPoint(0, 200), buildPoint(-100, 200)]),
    );

    const viaPoints = phone.backend.getRoute.mock.lastCall?.[0].viaPoints ?? [];
    const distancesM = viaPoints.map((point) => getDistanceM(point, buildPoint(400, 400)));
    expect(Math.min(...distancesM)).toBeLessThan(50);
  });

  test('keeps its course in a request for a detour', async () => {
    const phone = await startLoop();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(0, 300), ['reactive']));

    await phone.replayTrace([ORIGIN]);

    const [request] = phone.backend.getRoute.mock.lastCall ?? [];
    expect(request?.avoidedPoints).toHaveLength(1);
    expect(request?.viaPoints?.length).toBeGreaterThan(10);
  });
});

describe('after arrival', () => {
  async function walkToDestination() {
    const phone = await startSharedWalk();
    await phone.replayTrace(OUTWARD_TRACE);
    return phone;
  }

  test('"Head back" ends at the start of the walk', async () => {
    const phone = await walkToDestination();

    await headBack(phone.session);
    await phone.replayTrace(createWalkingTrace([ROUTE_END, ORIGIN]));

    expect(getState().walk).toMatchObject({
      hasArrived: true,
      destination: { isWalkStart: true },
      mainDestination: { name: 'Western Park' },
    });
  });

  test('"Head back" continues the sharing period', async () => {
    const phone = await walkToDestination();

    await headBack(phone.session);

    expect(useSharingStore.getState().period?.sharingId).toBe(phone.sharingId);
  });

  test('walking away continues without a destination', async () => {
    const phone = await walkToDestination();

    await phone.replayTrace(createWalkingTrace([ROUTE_END, buildPoint(200, 1000)]));

    expect(getState()).toMatchObject({
      route: null,
      walk: { hasArrived: false, destination: null },
    });
  });
});
