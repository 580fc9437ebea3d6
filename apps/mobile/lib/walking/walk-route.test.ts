import { CallableError } from '@crosspaws/domain/core/errors';
import {
  buildActiveDog,
  buildDestination,
  buildPoint,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { createStandingTrace, createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { endWalk } from './end-walk';
import { startWalk } from './start-walk';
import { changeDestination, reloadRoute } from './walk-route';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const destination = buildDestination(STRAIGHT_ROUTE);
const WRONG_TURN = createWalkingTrace([ORIGIN, buildPoint(-100, 0)]);

describe('without a route', () => {
  test('loads the route at a retry', async () => {
    const { session } = await startTestPhone();
    await startWalk(session, { destination, routeErrorCode: 'no-nearby-street' });

    await reloadRoute(session);

    expect(getState()).toMatchObject({
      route: { distanceM: expect.closeTo(1000) },
      walk: { routeErrorCode: null },
    });
  });

  test('loads the route when the connection returns', async () => {
    const phone = await startTestPhone();
    await phone.setOnline(false);
    await startWalk(phone.session, { destination, routeErrorCode: 'unavailable' });

    await phone.setOnline(true);

    expect(getState().route).not.toBeNull();
  });

  test('requests a route that the caller did not wait for', async () => {
    const phone = await startTestPhone();
    await startWalk(phone.session, { destination });

    await phone.replayTrace([ORIGIN]);

    expect(getState().route).not.toBeNull();
  });

  test('arrives outside every region without requesting a route', async () => {
    const phone = await startTestPhone();
    await startWalk(phone.session, { destination, routeErrorCode: 'outside-regions' });

    await phone.replayTrace(createWalkingTrace(STRAIGHT_ROUTE.polyline));

    expect(getState().walk?.hasArrived).toBe(true);
    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });
});

describe('rerouting', () => {
  test('keeps the loaded route while offline', async () => {
    const phone = await startTestPhone();
    await phone.startRoute(STRAIGHT_ROUTE);
    await phone.setOnline(false);

    await phone.replayTrace(WRONG_TURN);

    expect(getState()).toMatchObject({
      route: STRAIGHT_ROUTE,
      walk: { routeErrorCode: 'unavailable' },
    });
  });

  test('waits 30 s between requests that fail', async () => {
    const phone = await startTestPhone();
    await phone.startRoute(STRAIGHT_ROUTE);
    phone.backend.getRoute.mockRejectedValue(new CallableError('unavailable'));
    await phone.replayTrace(WRONG_TURN);
    phone.backend.getRoute.mockClear();

    await phone.replayTrace(createStandingTrace(buildPoint(-100, 0), 120));

    expect(phone.backend.getRoute).toHaveBeenCalledTimes(4);
  });

  test('does not repeat a rejected request while the user stands still', async () => {
    const phone = await startTestPhone();
    await phone.startRoute(STRAIGHT_ROUTE);
    phone.backend.getRoute.mockRejectedValue(new CallableError('no-route'));

    await phone.replayTrace([...WRONG_TURN, ...createStandingTrace(buildPoint(-95, 0), 120)]);

    expect(phone.backend.getRoute).toHaveBeenCalledTimes(1);
  });

  test('does not reroute a user who walks towards the start of the route', async () => {
    const phone = await startTestPhone();
    const routeStart = buildPoint(200, 0);
    await phone.startRoute(buildRoute([routeStart, buildPoint(200, 500)]));

    await phone.replayTrace(createWalkingTrace([ORIGIN, routeStart]));

    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('discards a route that arrives after the walk ended', async () => {
    const phone = await startTestPhone();
    await phone.startRoute(STRAIGHT_ROUTE);

    await Promise.all([reloadRoute(phone.session), endWalk(phone.session)]);

    expect(getState()).toMatchObject({ walk: null, route: null });
  });

  test('reports no failure that follows the arrival', async () => {
    const phone = await startTestPhone();
    const route = buildRoute([ORIGIN, buildPoint(0, 40)]);
    await phone.startRoute(route);
    phone.backend.getRoute.mockImplementationOnce(async () => {
      await phone.replayTrace(createWalkingTrace(route.polyline));
      throw new CallableError('unavailable');
    });

    await reloadRoute(phone.session);

    expect(getState().walk).toMatchObject({ hasArrived: true, routeErrorCode: null });
  });
});

test('keeps the alert cooldowns when the destination changes', async () => {
  const phone = await startTestPhone();
  await phone.setDogs(buildActiveDog('Rex', buildPoint(0, 100)));
  await phone.startRoute(STRAIGHT_ROUTE);

  await changeDestination(phone.session, {
    destination: { ...destination, ...buildPoint(300, 0) },
  });
  await phone.replayTrace([ORIGIN]);

  expect(getState().route?.distanceM).toBeCloseTo(300);
  expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
});
