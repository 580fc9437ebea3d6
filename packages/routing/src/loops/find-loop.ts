import { minBy, sortBy, sumBy } from 'es-toolkit';
import { getPathLengthM, getStepCostM, type Path } from '../router/path';
import { getEnclosedAreaM2, getRepeatedLengthM, reversePath, truncatePath } from './path-shape';
import {
  closeLoops,
  listFarthestPaths,
  listOutwardPaths,
  MAX_LENGTH_ERROR,
  REPEAT_PENALTY,
  scoreLoop,
  type LoopProblem,
} from './trace-loop';

/** A further round is searched only while there are too few loops for the variant. */
const ROUNDS = [
  { outwardShare: 0.35, rotation: 0 },
  { outwardShare: 0.22, rotation: 0.5 },
  { outwardShare: 0.45, rotation: 0.25 },
  { outwardShare: 0.55, rotation: 0.75 },
];
/** Up to this error in length, a loop is preferred to an out-and-back route. */
const MAX_FALLBACK_LENGTH_ERROR = 0.25;
/** A loop from a long dead end has to repeat it. Going out and back repeats half. */
const MAX_REPEATED_SHARE = 0.35;
/** Another loop may repeat this much more than the one that repeats least. */
const MAX_EXTRA_REPEATED_SHARE = 0.03;
/** Two routes that share more of their length count as duplicates. */
const MAX_COMMON_SHARE = 0.7;

interface Candidate {
  path: Path;
  lengthError: number;
  repeatedShare: number;
  score: number;
}

function createCandidate(problem: LoopProblem, path: Path): Candidate {
  const { graph } = problem;
  const lengthM = getPathLengthM(graph, path);
  const repeatedM = getRepeatedLengthM(graph, path);
  const costM = sumBy(path, (step) => getStepCostM(graph, step)) + REPEAT_PENALTY * repeatedM;
  return {
    path,
    lengthError: Math.abs(lengthM / problem.lengthM - 1),
    repeatedShare: repeatedM / lengthM,
    score: scoreLoop(problem, lengthM, costM, getEnclosedAreaM2(graph, path)),
  };
}

/** Appends to `selected`, best first, each of `candidates` that differs from all before it. */
function appendDistinct(
  { graph }: LoopProblem,
  selected: Candidate[],
  candidates: Candidate[],
  maxCount: number,
): Candidate[] {
  const result = [...selected];
  for (const candidate of sortBy(candidates, ['score'])) {
    if (result.length === maxCount) break;
    const edges = new Set(candidate.path.map(({ edge }) => edge));
    const maxCommonM = MAX_COMMON_SHARE * getPathLengthM(graph, candidate.path);
    const isDistinct = result.every(({ path }) => {
      const commonSteps = path.filter(({ edge }) => edges.has(edge));
      return getPathLengthM(graph, commonSteps) <= maxCommonM;
    });
    if (isDistinct) result.push(candidate);
  }
  return result;
}

/** Stops once it has `loopCount` loops. A larger `loopCount` only extends the list. */
function searchLoops(problem: LoopProblem, loopCount: number) {
  const candidates: Candidate[] = [];
  let loops: Candidate[] = [];
  for (const { outwardShare, rotation } of ROUNDS) {
    if (loops.length === loopCount) break;
    const roundCandidates = listOutwardPaths(problem, outwardShare * problem.lengthM, rotation)
      .flatMap((outward) => closeLoops(problem, outward))
      .map((path) => createCandidate(problem, path))
      .filter(({ repeatedShare }) => repeatedShare <= MAX_REPEATED_SHARE);
    candidates.push(...roundCandidates);
    const matches = candidates.filter(({ lengthError }) => lengthError <= MAX_LENGTH_ERROR);
    const maxShare =
      Math.min(...matches.map(({ repeatedShare }) => repeatedShare)) + MAX_EXTRA_REPEATED_SHARE;
    const goodMatches = matches.filter(({ repeatedShare }) => repeatedShare <= maxShare);
    loops = appendDistinct(problem, loops, goodMatches, loopCount);
  }
  return { loops, candidates };
}

function listOutAndBacks(problem: LoopProblem, maxCount: number): Candidate[] {
  const { graph, lengthM } = problem;
  const candidates = listFarthestPaths(problem, lengthM / 2)
    .map((path) => truncatePath(graph, path, lengthM / 2))
    .map((outward) => createCandidate(problem, [...outward, ...reversePath(outward)]));
  const minError = Math.min(...candidates.map(({ lengthError }) => lengthError));
  const matches = candidates.filter(
    ({ lengthError }) => lengthError <= Math.max(minError, MAX_LENGTH_ERROR),
  );
  return appendDistinct(problem, [], matches, maxCount);
}

/** Consecutive values of `variant` give different routes, and start over when none is left. */
export function findLoop(
  problem: LoopProblem,
  variant: number,
): { path: Path; isOutAndBack: boolean } {
  const { loops, candidates } = searchLoops(problem, variant + 1);
  if (loops.length > 0) return { path: loops[variant % loops.length].path, isOutAndBack: false };

  const outAndBacks = listOutAndBacks(problem, variant + 1);
  const outAndBack = outAndBacks[variant % outAndBacks.length];
  const maxError = Math.max(MAX_FALLBACK_LENGTH_ERROR, outAndBack.lengthError + MAX_LENGTH_ERROR);
  const nearestLoop = minBy(candidates, ({ lengthError }) => lengthError);
  return nearestLoop && nearestLoop.lengthError <= maxError
    ? { path: nearestLoop.path, isOutAndBack: false }
    : { path: outAndBack.path, isOutAndBack: true };
}
