import type { Position } from '../geometry/projection';
import { interpolateSegment, type Segment } from '../geometry/segment';
import type { WalkingGraph } from '../region/graph';
import { getStepLengthM, getStepSegment, type Path, type Step } from './path';

/** A step with its geometry and its distance from the start of the path. */
export interface Leg extends Segment {
  step: Step;
  startOffsetM: number;
  endOffsetM: number;
}

export function listLegs(graph: WalkingGraph, path: Path): Leg[] {
  let endOffsetM = 0;
  return path.map((step) => {
    const { start, end } = getStepSegment(graph, step);
    const startOffsetM = endOffsetM;
    endOffsetM += getStepLengthM(graph, step);
    return { step, start, end, startOffsetM, endOffsetM };
  });
}

/** Clamps `offsetM` to the path. */
export function getPositionAtOffset(legs: Leg[], offsetM: number): Position {
  if (offsetM <= 0) return legs[0].start;
  const leg = legs.find(({ endOffsetM }) => endOffsetM >= offsetM);
  if (!leg) return legs[legs.length - 1].end;
  const fraction = (offsetM - leg.startOffsetM) / (leg.endOffsetM - leg.startOffsetM);
  return interpolateSegment(leg, fraction);
}
