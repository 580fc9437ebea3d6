import { memoize } from 'es-toolkit';
import { EDGE_CLASSES, type WalkingGraph } from '../region/graph';

/** A loop has no destination, so the suitability of a way has more weight than in other routes. */
const PREFERENCE_EXPONENT = 3;
/** Leaves a metre of a quiet street at a cost of 1. */
const QUIET_STREET_FACTOR = 1.1;
const PARK_MULTIPLIER = 0.6;

/** `graph` with the edge costs for a loop. An edge in a park costs less than its length. */
export const getLoopGraph = memoize((graph: WalkingGraph): WalkingGraph => {
  const edgeCostsM = graph.edgeLengthsM.map((lengthM, edge) => {
    if (lengthM === 0) return 0;
    const costFactor = graph.edgeCostsM[edge] / lengthM;
    const multiplier = graph.edgeClasses[edge] === EDGE_CLASSES.parkPath ? PARK_MULTIPLIER : 1;
    return multiplier * lengthM * (costFactor / QUIET_STREET_FACTOR) ** PREFERENCE_EXPONENT;
  });
  return { ...graph, edgeCostsM };
});
