import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import type { Point } from '../geo/point';
import { listDogExposuresM, type ExposureField } from './exposure';
import type { CurrentRoute, RouteComparison } from './route';
import { isClearGain } from './route-gain';

/** A dog that causes less exposure is not named as the reason for a detour. */
const MIN_NAMED_EXPOSURE_M = 40;
const LIKELY_PASS_EXPOSURE_M = 300;
// Shares of a dog's exposure that remain on the next route. Between them, nothing is claimed.
const MAX_AVOIDED_SHARE = 0.5;
const MIN_UNAVOIDED_SHARE = 0.75;

function isAvoided(currentM: number, nextM: number): boolean {
  return currentM >= MIN_NAMED_EXPOSURE_M && nextM <= MAX_AVOIDED_SHARE * currentM;
}

function isUnavoided(currentM: number, nextM: number): boolean {
  const isPassedByBoth = Math.min(currentM, nextM) >= LIKELY_PASS_EXPOSURE_M;
  return isPassedByBoth && nextM >= MIN_UNAVOIDED_SHARE * currentM;
}

/** `field` must be the one in which `nextPolyline` was found. */
export function compareRoutes(
  field: ExposureField,
  currentRoute: CurrentRoute,
  nextPolyline: Point[],
): RouteComparison {
  const currentM = listDogExposuresM(field, currentRoute.polyline);
  const nextM = listDogExposuresM(field, nextPolyline);
  const indexes = range(field.dogs.length);
  const exposures = { currentM: sum(currentM), nextM: sum(nextM) };
  return {
    isClearGain: isClearGain(currentRoute, nextPolyline, exposures),
    avoidedIndexes: indexes.filter((index) => isAvoided(currentM[index], nextM[index])),
    unavoidedIndexes: indexes.filter((index) => isUnavoided(currentM[index], nextM[index])),
  };
}
