import { wrapDegrees, type Point } from '../geo/point';
import { getBearingAtOffset, getPolylineLengthM } from './polyline';
import type { CurrentRoute } from './route';

// Exposures and gains are in metres of walking. One certain close pass is worth about 700.
const MIN_GAIN_M = 55;
const MIN_GAIN_SHARE = 0.05;
/** Multiplied by the square of the number of recent changes, so that the route cannot oscillate. */
const GAIN_PER_CHANGE_M = 8;
/** A longer route that starts by turning back is often undone by a second U-turn. */
const U_TURN_COST_M = 100;
const MIN_U_TURN_ANGLE_DEG = 150;

/** `exposureM` is that of the current route. */
export function getRequiredGainM({ changeCount }: CurrentRoute, exposureM: number): number {
  return MIN_GAIN_M + MIN_GAIN_SHARE * exposureM + GAIN_PER_CHANGE_M * changeCount ** 2;
}

function startsWithUTurn({ polyline, hasStarted }: CurrentRoute, nextPolyline: Point[]): boolean {
  const angleDeg = getBearingAtOffset(nextPolyline, 0) - getBearingAtOffset(polyline, 0);
  return hasStarted && Math.abs(wrapDegrees(angleDeg)) > MIN_U_TURN_ANGLE_DEG;
}

/** Whether the exposure that `nextPolyline` removes clearly outweighs the length that it adds. */
export function isClearGain(
  currentRoute: CurrentRoute,
  nextPolyline: Point[],
  exposures: { currentM: number; nextM: number },
): boolean {
  const extraLengthM = getPolylineLengthM(nextPolyline) - getPolylineLengthM(currentRoute.polyline);
  const turnCostM =
    extraLengthM > 0 && startsWithUTurn(currentRoute, nextPolyline) ? U_TURN_COST_M : 0;
  const gainM = exposures.currentM - exposures.nextM - extraLengthM - turnCostM;
  return gainM >= getRequiredGainM(currentRoute, exposures.currentM);
}
