import { range } from 'es-toolkit/math/range';
import {
  createCorrelatedNoise,
  createDrift,
  type NoiseModel,
} from '../../../../tests/support/walking/noise-models';
import {
  addNoise,
  createSignalGap,
  createStandingTrace,
  createWalkingTrace,
  type Trace,
} from '../../../../tests/support/walking/traces';
import { SECOND_MS } from '../core/time';
import { movePoint, type Point } from '../geo/point';
import {
  addFix,
  EMPTY_RECORDING,
  getRecordedDistanceM,
  getRecordedPaceMPerS,
  getTrack,
  type Recording,
} from './recording';

const ORIGIN = { lat: -34.9, lng: -56.16 };
const SEEDS = range(1, 13);
const WALK_LENGTH_M = 2000;
const HALF_HOUR_S = 1800;
const DRIFT_MODELS: [string, NoiseModel][] = [
  ['jumping', createDrift(30, 1, 30)],
  ['jumping and overconfident', createDrift(30, 1, 10)],
  ['gliding at walking speed', createDrift(30, 20, 5)],
  ['slowly gliding', createDrift(30, 120, 10)],
  ['Gauss-Markov', createCorrelatedNoise(30, 60)],
];

function recordTrace(trace: Trace, fixIntervalS = 1): Recording {
  let recording = EMPTY_RECORDING;
  for (const [elapsedS, fix] of trace.entries()) {
    if (!fix || elapsedS % fixIntervalS !== 0) continue;
    recording = addFix(recording, { accuracyM: 5, ...fix, timestamp: elapsedS * SECOND_MS });
  }
  return recording;
}

function measureTraceM(trace: Trace, fixIntervalS?: number): number {
  return getRecordedDistanceM(recordTrace(trace, fixIntervalS));
}

function moveNorth(distanceM: number): Point {
  return movePoint(ORIGIN, distanceM, 0);
}

function travelNorth(fromM: number, toM: number, speedMPerS?: number): Point[] {
  return createWalkingTrace([moveNorth(fromM), moveNorth(toM)], speedMPerS);
}

function walkEdges(edgeCount: number, getBearingDeg: (index: number) => number): Point[] {
  const path = [ORIGIN];
  for (const index of range(edgeCount)) {
    path.push(movePoint(path[index], WALK_LENGTH_M / edgeCount, getBearingDeg(index)));
  }
  return createWalkingTrace(path);
}

function addPauses(points: Point[]): Point[] {
  return points.flatMap((point, index) => createStandingTrace(point, index % 150 === 149 ? 30 : 1));
}

/** Over every seed, with a fix each second as on iOS, and every two as on Android. */
function getWorstRelativeError(points: Point[], applyNoise: NoiseModel): number {
  const distancesM = SEEDS.map((seed) => applyNoise(points, seed)).flatMap((trace) => [
    measureTraceM(trace, 1),
    measureTraceM(trace, 2),
  ]);
  return Math.max(...distancesM.map((distanceM) => Math.abs(distanceM / WALK_LENGTH_M - 1)));
}

describe.each([
  ['independent', addNoise, 3],
  ['slowly varying', createCorrelatedNoise(10, 60), 5],
])('a 2 km walk with %s 10 m noise', (_noiseName, applyNoise, zigzagPercent) => {
  test.each([
    ['in a straight line', walkEdges(1, () => 20)],
    ['out and back', walkEdges(2, (index) => 180 * index)],
    ['around a square', walkEdges(4, (index) => 20 + 90 * index)],
    ['around a circle', walkEdges(100, (index) => 3.6 * index)],
    ['with a pause every 200 m', addPauses(walkEdges(4, (index) => 20 + 90 * index))],
  ])('is within 3 percent %s', (_shapeName, points) => {
    expect(getWorstRelativeError(points, applyNoise)).toBeLessThan(0.03);
  });

  test(`is within ${zigzagPercent} percent with a corner every 100 m`, () => {
    const points = walkEdges(20, (index) => 20 + 90 * (index % 2));

    expect(getWorstRelativeError(points, applyNoise)).toBeLessThan(zigzagPercent / 100);
  });
});

describe('standing still', () => {
  test.each(DRIFT_MODELS)(
    'records under 50 m in half an hour of 30 m drift that is %s',
    (_name, applyNoise) => {
      const points = createStandingTrace(ORIGIN, HALF_HOUR_S);

      const distancesM = SEEDS.map((seed) => measureTraceM(applyNoise(points, seed), 2));

      expect(Math.max(...distancesM)).toBeLessThan(50);
    },
  );

  test.each([1, 2, 5, 20])('ignores three fixes 3 km away, %i s apart', (fixIntervalS) => {
    const distancesM = range(0, 120, 7).map((beforeS) => {
      const trace = [
        ...createStandingTrace(ORIGIN, beforeS),
        ...createStandingTrace(moveNorth(3000), 3 * fixIntervalS),
        ...createStandingTrace(ORIGIN, 120 - beforeS),
      ];
      return measureTraceM(addNoise(trace, beforeS), fixIntervalS);
    });

    expect(Math.max(...distancesM)).toBeLessThan(50);
  });
});

describe('a ride', () => {
  test.each([35, 120, 240])('of 1.8 km in %i s records under 50 m', (durationS) => {
    const distancesM = SEEDS.map((seed) => {
      const trace = [
        ...createStandingTrace(ORIGIN, seed),
        ...travelNorth(0, 1800, 1800 / durationS),
        ...createStandingTrace(moveNorth(1800), 1200),
      ];
      return measureTraceM(addNoise(trace, seed), 2);
    });

    expect(Math.max(...distancesM)).toBeLessThan(50);
  });

  test('records nothing of the slow stretches around its stops', () => {
    const trace = range(0, 3000, 500).flatMap((offsetM) => [
      ...travelNorth(offsetM, offsetM + 200, 12),
      ...travelNorth(offsetM + 200, offsetM + 300, 2),
      ...travelNorth(offsetM + 300, offsetM + 500, 12),
    ]);

    expect(measureTraceM([...trace, ...travelNorth(3000, 3500, 12)])).toBe(0);
  });

  test('splits the track between the walks before and after it', () => {
    const recording = recordTrace([
      ...travelNorth(0, 500),
      ...travelNorth(500, 2300, 50),
      ...travelNorth(2300, 2800),
    ]);

    expect(getTrack(recording)).toHaveLength(2);
  });

  describe.each([
    ['independent', addNoise],
    ['slowly varying', createCorrelatedNoise(10, 60)],
  ])('in mid-walk with %s 10 m noise', (_noiseName, applyNoise) => {
    test.each([35, 120, 240])('errs by under 50 m when it takes %i s', (durationS) => {
      const errorsM = SEEDS.map((seed) => {
        const points = [
          ...createStandingTrace(ORIGIN, seed),
          ...travelNorth(0, 500),
          ...travelNorth(500, 2300, 1800 / durationS),
          ...travelNorth(2300, 2800),
        ];
        return Math.abs(measureTraceM(applyNoise(points, seed), 2) - 1000);
      });

      expect(Math.max(...errorsM)).toBeLessThan(50);
    });
  });
});

describe('a signal gap', () => {
  test('counts when it could be walked', () => {
    const trace = [...travelNorth(0, 300), ...createSignalGap(300), ...travelNorth(700, 1000)];

    expect(measureTraceM(trace)).toBeCloseTo(1000, -2);
  });

  test('does not count when it could not be walked', () => {
    const trace = [...travelNorth(0, 300), ...createSignalGap(420), ...travelNorth(2100, 2400)];

    expect(measureTraceM(trace)).toBeCloseTo(600, -2);
  });
});

describe('half an hour of drift after walking 500 m', () => {
  function recordStay(applyNoise: NoiseModel, seed: number, laterPoints: Point[] = []): Recording {
    const stay = applyNoise(createStandingTrace(moveNorth(500), HALF_HOUR_S), seed);
    return recordTrace([...travelNorth(0, 500, 1), ...stay, ...laterPoints], 2);
  }

  test.each(DRIFT_MODELS)('adds under 50 m when it is %s', (_name, applyNoise) => {
    for (const seed of SEEDS.slice(0, 3)) {
      expect(getRecordedDistanceM(recordStay(applyNoise, seed))).toBeCloseTo(500, -2);
    }
  });

  test('adds under 50 m when the walk continues', () => {
    for (const seed of SEEDS) {
      const recording = recordStay(createCorrelatedNoise(30, 60), seed, travelNorth(500, 1000, 1));

      expect(getRecordedDistanceM(recording)).toBeCloseTo(1000, -2);
    }
  });

  test('does not lower the pace', () => {
    const recording = recordStay(createDrift(30, 20, 5), 1, travelNorth(500, 1000, 1));

    expect(getRecordedPaceMPerS(recording)).toBeCloseTo(1, 1);
  });
});

test('measures a walk across the antimeridian', () => {
  const start = { lat: -16.8, lng: 179.998 };

  expect(measureTraceM(createWalkingTrace([start, movePoint(start, 500, 90)]))).toBeCloseTo(
    500,
    -2,
  );
});
