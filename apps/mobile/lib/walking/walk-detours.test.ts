import { getAvoidance } from '@crosspaws/domain/walking/avoidance';
import {
  buildActiveDog,
  buildAvoidedPoint,
  buildDestination,
  buildPoint,
  buildRoute,
  ORIGIN,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startTestPhone } from '../../../../tests/support/walking/test-phone';
import { createStandingTrace, createWalkingTrace } from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { findWayOut } from './alerts';
import { endWalk } from './end-walk';
import { startWalk } from './start-walk';
import { setWalkDogs } from './walk-detours';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const { getState } = useActiveWalkStore;
const ROCCO = buildActiveDog('Rocco', buildPoint(0, 400), ['reactive']);
const CLOSE_ROCCO = { ...ROCCO, ...buildPoint(0, 120) };

function buildSideRoute(forkM: number) {
  const corners = [buildPoint(0, forkM), buildPoint(200, forkM), buildPoint(200, 1000)];
  return buildRoute([ORIGIN, ...corners, buildPoint(0, 1000)]);
}

const SIDE_ROUTE = buildSideRoute(5);

async function startPhone({ isAvoidingDogs = false, reply = SIDE_ROUTE } = {}) {
  const phone = await startTestPhone();
  phone.backend.getRoute.mockResolvedValue(reply);
  const destination = buildDestination(STRAIGHT_ROUTE);
  await startWalk(phone.session, { destination, route: STRAIGHT_ROUTE, isAvoidingDogs });
  return {
    ...phone,
    async showDog(dog = ROCCO, durationS = 2) {
      await phone.setDogs(dog);
      await phone.replayTrace(createStandingTrace(ORIGIN, durationS));
    },
  };
}

describe('on the direct route', () => {
  test('offers a detour without taking it', async () => {
    const phone = await startPhone();

    await phone.showDog();

    expect(getState()).toMatchObject({
      route: STRAIGHT_ROUTE,
      detourOffer: { detour: { route: SIDE_ROUTE } },
    });
  });

  test('offers a way around a dog that is already close', async () => {
    const phone = await startPhone();

    await phone.showDog(CLOSE_ROCCO);

    expect(findWayOut(getState(), getState().alert?.dogs ?? [])).toBe('detour');
    expect(getState().detourOffer.unavoidedDogs).toEqual([]);
  });

  test('names a dog on the only street', async () => {
    const phone = await startPhone({ reply: STRAIGHT_ROUTE });

    await phone.showDog();

    expect(getState().detourOffer).toMatchObject({
      detour: null,
      unavoidedDogs: [{ name: 'Rocco' }],
    });
  });

  test('requests nothing for a friendly dog', async () => {
    const phone = await startPhone();

    await phone.showDog({ ...ROCCO, temperament: ['friendly'] }, 60);

    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('avoids a friendly dog once a reactive one joins the walk', async () => {
    const phone = await startPhone();
    await phone.showDog(buildActiveDog('Miso', ROCCO));

    await setWalkDogs(phone.session, { dogs: [ROCCO], avoidance: getAvoidance([ROCCO], []) });

    expect(getState().detourOffer.detour?.avoidedDogs).toMatchObject([{ name: 'Miso' }]);
  });

  test('repeats its request every 20 s', async () => {
    const phone = await startPhone();

    await phone.showDog(ROCCO, 55);

    expect(phone.backend.getRoute).toHaveBeenCalledTimes(3);
  });
});

describe('while avoiding dogs', () => {
  test('takes a detour by itself', async () => {
    const phone = await startPhone({ isAvoidingDogs: true });

    await phone.showDog();

    expect(getState().route).toEqual(SIDE_ROUTE);
  });

  test('announces the change after a headless launch', async () => {
    const phone = await startPhone({ isAvoidingDogs: true });
    await phone.killProcess();

    await phone.showDog(ROCCO, 60);

    expect(phone.showProximityAlert.mock.calls).toEqual([
      [{ title: 'New route to avoid Rocco', body: expect.stringMatching(/^It adds 5\smin\./) }],
    ]);
  });

  test('updates a warning when the route turns away from its dog', async () => {
    const phone = await startPhone({ isAvoidingDogs: true, reply: buildSideRoute(-20) });

    await phone.showDog(CLOSE_ROCCO);

    const dogs = getState().alert?.dogs ?? [];
    expect(dogs[0].direction).not.toBe('ahead');
    expect(findWayOut(getState(), dogs)).toBe('new-route');
  });

  test('does not call its route clear of a dog that the router could not avoid', async () => {
    const comparison = { isClearGain: false, avoidedIndexes: [], unavoidedIndexes: [0, 1] };
    const reply = { ...STRAIGHT_ROUTE, comparison };
    const phone = await startPhone({ isAvoidingDogs: true, reply });
    const unlistedDog = buildActiveDog('Thor', buildPoint(140, 0), ['reactive']);

    await phone.setDogs(unlistedDog, ROCCO);
    await phone.replayTrace(createStandingTrace(ORIGIN, 2));

    expect(findWayOut(getState(), getState().alert?.dogs ?? [])).toBe('unknown');
  });

  test('does not call its new route clear of a dog that has moved onto it', async () => {
    const phone = await startPhone({ isAvoidingDogs: true });
    await phone.showDog(CLOSE_ROCCO);

    await phone.showDog({ ...ROCCO, ...buildPoint(120, 5) }, 20);

    expect(findWayOut(getState(), getState().alert?.dogs ?? [])).toBe('ahead');
  });

  test('keeps its route until the fork is near', async () => {
    const phone = await startPhone({ isAvoidingDogs: true, reply: buildSideRoute(200) });

    await phone.showDog();

    expect(getState().route).toBe(STRAIGHT_ROUTE);
  });

  test('reroutes around the current position of a dog', async () => {
    const phone = await startPhone({ isAvoidingDogs: true, reply: STRAIGHT_ROUTE });
    await phone.showDog();
    await phone.showDog({ ...ROCCO, ...buildPoint(-300, 300) });

    await phone.replayTrace(createWalkingTrace([ORIGIN, buildPoint(-100, 0)]));

    expect(phone.backend.getRoute.mock.lastCall?.[0].avoidedPoints).toEqual([
      buildAvoidedPoint(buildPoint(-300, 300)),
    ]);
  });

  test('ignores a reply that follows the end of the walk', async () => {
    const phone = await startPhone({ isAvoidingDogs: true });
    phone.backend.getRoute.mockImplementationOnce(async () => {
      await endWalk(phone.session);
      return SIDE_ROUTE;
    });

    await phone.showDog();

    expect(getState()).toMatchObject({ walk: null, route: null, routeChange: null });
  });
});
