import { movePoint, type Point } from '@crosspaws/domain/geo/point';
import { createSeededRandom } from '../random';
import type { Trace } from './traces';

export type NoiseModel = (points: Point[], seed: number) => Trace;

function sampleGaussian(random: () => number): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function displacePoint(point: Point, [eastM, northM]: number[]): Point {
  return movePoint(movePoint(point, eastM, 90), northM, 0);
}

/** Gauss-Markov noise with a root mean square error, and a reported accuracy, of `errorM`. */
export function createCorrelatedNoise(errorM: number, timeConstantS: number): NoiseModel {
  const correlation = Math.exp(-1 / timeConstantS);
  return (points, seed) => {
    const random = createSeededRandom(seed);
    const sampleErrorM = () => errorM * Math.SQRT1_2 * sampleGaussian(random);
    let errorsM = [sampleErrorM(), sampleErrorM()];
    return points.map((point) => {
      errorsM = errorsM.map(
        (previousM) => correlation * previousM + Math.sqrt(1 - correlation ** 2) * sampleErrorM(),
      );
      return { ...displacePoint(point, errorsM), accuracyM: errorM };
    });
  };
}

/** The error glides to a new random point at `radiusM` every `periodS`. */
export function createDrift(radiusM: number, periodS: number, accuracyM: number): NoiseModel {
  return (points, seed) => {
    const random = createSeededRandom(seed);
    let errorsM = [0, 0];
    let targetsM = errorsM;
    return points.map((point, index) => {
      if (index % periodS === 0) {
        const angle = 2 * Math.PI * random();
        targetsM = [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
      }
      const remainingS = periodS - (index % periodS);
      errorsM = errorsM.map((errorM, axis) => errorM + (targetsM[axis] - errorM) / remainingS);
      return { ...displacePoint(point, errorsM), accuracyM };
    });
  };
}
