import { HOUR_MS } from '@crosspaws/domain/core/time';
import { getDistanceM } from '@crosspaws/domain/geo/point';
import { getRecordedDistanceM } from '@crosspaws/domain/walk-history/recording';
import { WALKING_SPEED_M_PER_S, type Route } from '@crosspaws/domain/walking/route';
import {
  buildActiveDog,
  buildPoint,
  buildPresence,
  ORIGIN,
  OUT_AND_BACK_ROUTE,
  STRAIGHT_ROUTE,
} from '../../../../tests/support/walking/builders';
import { startSharingPhone, startSharedWalk } from '../../../../tests/support/walking/test-phone';
import {
  addNoise,
  createSignalGap,
  createStandingTrace,
  createWalkingTrace,
  type Trace,
} from '../../../../tests/support/walking/traces';
import { useActiveWalkStore } from '../../stores/active-walk-store';

jest.mock('../firebase/call-function');
jest.mock('../firebase/read-documents');

const SEEDS = [1, 2, 3];
const QUARTER_HOUR_S = 900;
const { getState } = useActiveWalkStore;

function getProgressErrorM(elapsedS: number): number {
  return Math.abs((getState().walk?.progressM ?? Infinity) - elapsedS * WALKING_SPEED_M_PER_S);
}

/** Walks the whole of `route`, and returns the largest error of the progress before arrival. */
async function measureProgressErrorM(route: Route, seed: number): Promise<number> {
  const phone = await startSharedWalk(route);
  const errorsM: number[] = [];
  await phone.replayTrace(addNoise(createWalkingTrace(route.polyline), seed), (index) => {
    if (!getState().walk?.hasArrived) errorsM.push(getProgressErrorM(index + 1));
  });
  expect(errorsM.length).toBeGreaterThan(0.9 * route.durationS);
  return Math.max(...errorsM);
}

describe.each(SEEDS)('10 m noise, seed %i', (seed) => {
  const trace = addNoise(createWalkingTrace(STRAIGHT_ROUTE.polyline), seed);

  test('keeps progress within 25 m of the truth', async () => {
    expect(await measureProgressErrorM(STRAIGHT_ROUTE, seed)).toBeLessThan(25);
  });

  test('arrives without a reroute', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(getState().walk?.hasArrived).toBe(true);
    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('publishes every 25 m, which is every 18 s', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    const updateCount = phone.backend.listPresenceRequests('update').length;
    expect(Math.abs(updateCount - 1000 / 25)).toBeLessThanOrEqual(4);
  });

  test('measures the walked distance within 5%', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(getWalkedM()).toBeCloseTo(1000, -2);
  });

  test('alerts once for a dog beside the route', async () => {
    const phone = await startSharedWalk();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(50, 400)));

    await phone.replayTrace(trace);

    expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['sideways', buildPoint(200, 100)],
  ['along the route', buildPoint(0, 300)],
])('a 200 m spike %s', (_direction, spike) => {
  const truePoint = buildPoint(0, 100);
  const trace: Trace = [
    ...addNoise(createWalkingTrace([ORIGIN, truePoint]), 1),
    spike,
    spike,
    truePoint,
  ];

  test('does not move progress', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(getState().walk?.progressM).toBeLessThan(115);
  });

  test('causes no reroute', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('is not published', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    const fixes = phone.backend
      .listPresenceRequests('update')
      .flatMap((request) => ('fix' in request ? request.fix : []));
    expect(fixes.length).toBeGreaterThan(0);
    expect(fixes.filter((fix) => getDistanceM(fix, spike) < 180)).toEqual([]);
  });

  test('raises no alert for a dog at the spike', async () => {
    const phone = await startSharedWalk();
    await phone.setDogs(buildActiveDog('Rex', spike));

    await phone.replayTrace(trace);

    expect(phone.playWarningVibration).not.toHaveBeenCalled();
  });
});

function getWalkedM(): number | null {
  const { walk } = getState();
  return walk && getRecordedDistanceM(walk.recording);
}

describe('a two-minute gap', () => {
  const fullTrace = addNoise(createWalkingTrace(STRAIGHT_ROUTE.polyline), 1);
  const traceUntilSignal = [...fullTrace.slice(0, 60), ...createSignalGap(120)];
  const firstFix = fullTrace[180];

  test('reports the lost signal', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(traceUntilSignal);

    expect(getState().locationStatus).toBe('lost');
  });

  test('publishes nothing without a signal', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(createSignalGap(120));

    expect(phone.backend.listPresenceRequests('update')).toEqual([]);
  });

  test('recovers progress at the first fix', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace([...traceUntilSignal, firstFix]);

    expect(getState()).toMatchObject({ locationStatus: 'ok', route: STRAIGHT_ROUTE });
    expect(getProgressErrorM(181)).toBeLessThan(25);
  });

  test('alerts at the first fix for a dog that came into range', async () => {
    const phone = await startSharedWalk();
    await phone.setDogs(buildActiveDog('Rex', buildPoint(0, 320)));

    await phone.replayTrace([...traceUntilSignal, firstFix]);

    expect(getState().alert?.raisedAt).toBe(Date.now());
  });
});

describe.each(SEEDS)('a wrong turn, seed %i', (seed) => {
  const wrongPath = [ORIGIN, buildPoint(0, 200), buildPoint(100, 200)];
  const trace = addNoise(createWalkingTrace([...wrongPath, buildPoint(0, 1000)]), seed);

  test('reroutes once', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(phone.backend.getRoute).toHaveBeenCalledTimes(1);
    expect(getState().walk?.hasArrived).toBe(true);
  });

  test('lists the dogs of the new route', async () => {
    const phone = await startSharedWalk();
    await phone.setDogs(
      buildActiveDog('West', buildPoint(-90, 500)),
      buildActiveDog('East', buildPoint(120, 500)),
    );

    await phone.replayTrace(addNoise(createWalkingTrace(wrongPath), seed));

    expect(getState().listedDogs).toMatchObject([{ dog: { name: 'East' } }]);
  });
});

describe.each(SEEDS)('a route that doubles back, seed %i', (seed) => {
  test('keeps progress on the right leg', async () => {
    expect(await measureProgressErrorM(OUT_AND_BACK_ROUTE, seed)).toBeLessThan(40);
  });

  test('arrives without a reroute', async () => {
    const phone = await startSharedWalk(OUT_AND_BACK_ROUTE);

    await phone.replayTrace(addNoise(createWalkingTrace(OUT_AND_BACK_ROUTE.polyline), seed));

    expect(getState().walk?.hasArrived).toBe(true);
    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('alerts once for a dog that is passed twice', async () => {
    const phone = await startSharedWalk(OUT_AND_BACK_ROUTE);
    await phone.setDogs(buildActiveDog('Rex', buildPoint(50, 180)));

    await phone.replayTrace(addNoise(createWalkingTrace(OUT_AND_BACK_ROUTE.polyline), seed));

    expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);
  });
});

describe.each(SEEDS)('15 minutes standing still, seed %i', (seed) => {
  const trace = addNoise(createStandingTrace(ORIGIN, QUARTER_HOUR_S), seed);

  test('makes no progress', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(getState().walk?.progressM).toBeLessThan(20);
    expect(getWalkedM()).toBe(0);
  });

  test('publishes every 20 s', async () => {
    const phone = await startSharedWalk();

    await phone.replayTrace(trace);

    expect(phone.backend.listPresenceRequests('update')).toHaveLength(QUARTER_HOUR_S / 20);
  });

  test('causes no reroute 50 m off the route', async () => {
    const phone = await startSharedWalk();
    const bench = buildPoint(50, 0);

    await phone.replayTrace(
      addNoise(
        [...createWalkingTrace([ORIGIN, bench]), ...createStandingTrace(bench, QUARTER_HOUR_S)],
        seed,
      ),
    );

    expect(phone.backend.getRoute).not.toHaveBeenCalled();
  });

  test('repeats an alert only when the 15 minutes have passed', async () => {
    const phone = await startSharingPhone();
    const dog = buildActiveDog('Rex', buildPoint(50, 50));
    await phone.backend.setPresences([buildPresence(dog, { expiresAt: Date.now() + HOUR_MS })]);
    await phone.startRoute(STRAIGHT_ROUTE);

    await phone.replayTrace(trace.slice(0, -1));
    expect(phone.playWarningVibration).toHaveBeenCalledTimes(1);

    await phone.replayTrace(trace.slice(-1));
    expect(phone.playWarningVibration).toHaveBeenCalledTimes(2);
  });
});
