import { minBy, range, sum, sumBy } from 'es-toolkit';
import type { WalkingGraph } from '../region/graph';
import { findDetour } from '../router/detour';
import { getPathEnd, getPathLengthM, getStepLengthM, type Path, type Step } from '../router/path';
import type { StepPenalty } from '../router/path-search';
import { removeSpurs } from './path-shape';

/** A detour leaves and rejoins the path about this far from a dog, where the streets allow. */
const MARGIN_M = 200;
const MAX_PIECE_LENGTH_M = 800;
/** The detours shorten a path by at most the larger of these in total, which preserves the loop. */
const MAX_SHORTCUT = { lengthM: 250, share: 0.12 };
/** The added cost of a metre on another part of the path, which would be walked twice. */
const REPEAT_PENALTY = 3;

function listPenalties(graph: WalkingGraph, path: Path, getPenalty: StepPenalty): number[] {
  let offsetM = 0;
  return path.map((step) => {
    const penalty = getPenalty(step, offsetM);
    offsetM += getStepLengthM(graph, step);
    return penalty;
  });
}

function delayPenalty(getPenalty: StepPenalty, startOffsetM: number): StepPenalty {
  return (step, offsetM) => getPenalty(step, startOffsetM + offsetM);
}

function splitAtTurnarounds(path: Path): Path[] {
  const sections: Path[] = [];
  path.forEach((step, index) => {
    if (index === 0 || step.edge === path[index - 1].edge) sections.push([]);
    sections[sections.length - 1].push(step);
  });
  return sections;
}

/** Cuts `path` at the nodes with the least penalty around them, which keeps each dog in one piece. */
function splitBetweenDogs(graph: WalkingGraph, path: Path, getPenalty: StepPenalty): Path[] {
  const penalties = listPenalties(graph, path, getPenalty);
  const offsetsM = [0];
  path.forEach((step, index) => offsetsM.push(offsetsM[index] + getStepLengthM(graph, step)));
  const nearbyPenalties = offsetsM.map((offsetM) =>
    sum(
      penalties.filter(
        (_penalty, index) =>
          offsetsM[index + 1] > offsetM - MARGIN_M && offsetsM[index] < offsetM + MARGIN_M,
      ),
    ),
  );
  nearbyPenalties[path.length] = 0;

  const pieces: Path[] = [];
  for (let start = 0; start < path.length;) {
    const maxOffsetM = offsetsM[start] + MAX_PIECE_LENGTH_M;
    const ends = range(start + 1, path.length + 1).filter((end) => offsetsM[end] <= maxOffsetM);
    const end = minBy(ends, (index) => nearbyPenalties[index]) ?? start + 1;
    pieces.push(path.slice(start, end));
    start = end;
  }
  return pieces;
}

/** Leaves `piece` later and rejoins it earlier until the result is at least `minLengthM` long. */
function reroutePiece(
  graph: WalkingGraph,
  pathEdges: Set<number>,
  piece: Path,
  getPenalty: StepPenalty,
  minLengthM: number,
): Path {
  const penalty = sum(listPenalties(graph, piece, getPenalty));
  if (penalty === 0) return piece;

  const pieceEdges = new Set(piece.map(({ edge }) => edge));
  const getRepeatedM = (step: Step) =>
    pathEdges.has(step.edge) && !pieceEdges.has(step.edge) ? getStepLengthM(graph, step) : 0;
  const source = { edge: piece[0].edge, fraction: piece[0].fromFraction };
  const detour = findDetour(
    graph,
    { source, targets: [getPathEnd(piece)] },
    piece,
    (step, offsetM) => getPenalty(step, offsetM) + REPEAT_PENALTY * getRepeatedM(step),
  );
  // Walking back over a neighbouring piece makes a spur, which is removed from both.
  const lengthM = getPathLengthM(graph, detour) - 2 * sumBy(detour, getRepeatedM);
  // The length was requested, so a metre removed costs as much as a metre added.
  const gain = penalty - sum(listPenalties(graph, detour, getPenalty));
  if (gain <= Math.abs(lengthM - getPathLengthM(graph, piece))) return piece;
  if (lengthM >= minLengthM) return detour;
  if (piece.length < 3) return piece;

  const [first, last] = [piece[0], piece[piece.length - 1]];
  const middle = reroutePiece(
    graph,
    pathEdges,
    piece.slice(1, -1),
    delayPenalty(getPenalty, getStepLengthM(graph, first)),
    minLengthM - getPathLengthM(graph, [first, last]),
  );
  return [first, ...middle, last];
}

/** Follows `path`, with a detour around each part for which `getPenalty` is positive. */
export function addLocalDetours(graph: WalkingGraph, path: Path, getPenalty: StepPenalty): Path {
  const steps: Step[] = [];
  const pathEdges = new Set(path.map(({ edge }) => edge));
  let shortcutBudgetM = Math.max(
    MAX_SHORTCUT.lengthM,
    MAX_SHORTCUT.share * getPathLengthM(graph, path),
  );
  for (const section of splitAtTurnarounds(path)) {
    let offsetM = getPathLengthM(graph, steps);
    const sectionSteps: Step[] = [];
    for (const piece of splitBetweenDogs(graph, section, delayPenalty(getPenalty, offsetM))) {
      const getPiecePenalty = delayPenalty(getPenalty, offsetM);
      const minLengthM = getPathLengthM(graph, piece) - shortcutBudgetM;
      const newPiece = reroutePiece(graph, pathEdges, piece, getPiecePenalty, minLengthM);
      const lengthM = getPathLengthM(graph, newPiece);
      shortcutBudgetM = lengthM - minLengthM;
      offsetM += lengthM;
      sectionSteps.push(...newPiece);
    }
    steps.push(...removeSpurs(sectionSteps));
  }
  return steps.length > 0 ? steps : path;
}
