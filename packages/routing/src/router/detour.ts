import { getDistanceM, type Point } from '@crosspaws/domain/geo/point';
import {
  createExposureField,
  getExposureCostM,
  type ExposureField,
  type ExposureOptions,
} from '@crosspaws/domain/walking/exposure';
import { MAX_ROUTE_DISTANCE_M } from '@crosspaws/domain/walking/route';
import { sortBy } from 'es-toolkit';
import { projectPoint } from '../geometry/projection';
import type { WalkingGraph } from '../region/graph';
import type { Region } from '../region/region';
import { predictDogPaths } from './dog-paths';
import type { Endpoints } from './endpoints';
import { getPathLengthM, getStepSegment, type Path } from './path';
import { findPath, type StepPenalty } from './path-search';

/** A detour may add the length of the direct path, or this much when that is less. */
const MIN_DETOUR_BUDGET_M = 800;
/** Each attempt multiplies the penalty by one of these. */
const PENALTY_SCALES = [1, 1 / 3, 1 / 9];
/** Bounds the time of a request. Further dogs keep their course. */
const MAX_TRACED_DOG_COUNT = 20;

/** An exposure field in which the moving dogs nearest to `origin` follow the streets. */
export function createStreetExposureField(
  { graph, projection }: Region,
  origin: Point,
  options: ExposureOptions,
): ExposureField {
  const toPosition = (point: Point) => projectPoint(projection, point);
  const tracedDogs = sortBy(
    options.avoidedPoints.filter(({ trail }) => trail),
    [({ point }) => getDistanceM(origin, point)],
  ).slice(0, MAX_TRACED_DOG_COUNT);
  return createExposureField(options, toPosition, (dog) =>
    dog.trail && tracedDogs.includes(dog)
      ? predictDogPaths(graph, dog.trail.map(toPosition), dog.courseDeg)
      : [],
  );
}

/** The penalty of a step for the dogs that will be near it when it is walked. */
export function createDogPenalty(graph: WalkingGraph, field: ExposureField): StepPenalty {
  return (step, offsetM) => {
    const { start, end } = getStepSegment(graph, step);
    return getExposureCostM(field, start, end, offsetM);
  };
}

/**
 * The cheapest path under `getPenalty`. Lowers the penalty until the path fits the length budget,
 * and returns `directPath` when none does.
 */
export function findDetour(
  graph: WalkingGraph,
  endpoints: Endpoints,
  directPath: Path,
  getPenalty: StepPenalty,
): Path {
  const directLengthM = getPathLengthM(graph, directPath);
  const budgetM = Math.max(MIN_DETOUR_BUDGET_M, directLengthM);
  const maxLengthM = Math.min(MAX_ROUTE_DISTANCE_M, directLengthM + budgetM);

  for (const scale of PENALTY_SCALES) {
    const path = findPath(graph, endpoints, (step, offsetM) => scale * getPenalty(step, offsetM));
    if (getPathLengthM(graph, path) <= maxLengthM) return path;
  }
  return directPath;
}
