import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { getEdgePosition, type EdgeLocation, type WalkingGraph } from '../region/graph';
import { createStreetMap } from '../test-support/test-map';
import type { Endpoints } from './endpoints';
import { getStepCostM, getStepSegment, type Step } from './path';
import { findPath, type StepPenalty } from './path-search';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const positionArbitrary = fc.tuple(fc.nat(6), fc.nat(6)).map(([x, y]) => `${x * 90},${y * 70}`);
const lineArbitrary = fc
  .uniqueArray(positionArbitrary, { minLength: 2, maxLength: 4 })
  .map((positions) => positions.join(' '));
const locationArbitrary = fc.record({
  edge: fc.nat(),
  fraction: fc.nat(8).map((eighths) => eighths / 8),
});
const problemArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
    locations: fc.array(locationArbitrary, { minLength: 2, maxLength: 4 }),
  })
  .map(({ lines, locations }) => {
    const { graph } = createStreetMap(...lines).buildRegion();
    const connectedEdgeCount = graph.edgeComponents.lastIndexOf(0) + 1;
    const [source, ...targets] = locations.map(({ edge, fraction }) => ({
      edge: edge % connectedEdgeCount,
      fraction,
    }));
    return { graph, endpoints: { source, targets } };
  });

/** Dijkstra's algorithm with no heuristic, adjacency list or heap, as an independent reference. */
function findDijkstraCost(
  graph: WalkingGraph,
  { source, targets }: Endpoints,
  getCost: (step: Step) => number,
): number {
  const stops: (EdgeLocation & { vertex: number | string })[] = [
    { ...source, vertex: 'source' },
    ...targets.map((target) => ({ ...target, vertex: 'target' })),
    ...Array.from(graph.edgeStarts, (vertex, edge) => ({ edge, fraction: 0, vertex })),
    ...Array.from(graph.edgeEnds, (vertex, edge) => ({ edge, fraction: 1, vertex })),
  ];
  const openCosts = new Map(stops.map(({ vertex }) => [vertex, Infinity])).set('source', 0);
  for (;;) {
    const [[vertex, cost]] = [...openCosts].sort(([, first], [, second]) => first - second);
    if (vertex === 'target') return cost;
    openCosts.delete(vertex);
    for (const { edge, fraction } of stops.filter((stop) => stop.vertex === vertex)) {
      for (const next of stops.filter((stop) => stop.edge === edge)) {
        const openCost = openCosts.get(next.vertex);
        const stepCost = getCost({ edge, fromFraction: fraction, toFraction: next.fraction });
        if (openCost !== undefined) openCosts.set(next.vertex, Math.min(openCost, cost + stepCost));
      }
    }
  }
}

const getForwardPenalty: StepPenalty = ({ edge, fromFraction, toFraction }) =>
  (edge % 3) * 200 * Math.max(0, toFraction - fromFraction);

test.each([
  ['without a penalty', undefined],
  ['with a one-way penalty', getForwardPenalty],
])('A* costs the same as Dijkstra %s', (_description, getPenalty) => {
  const property = fc.property(problemArbitrary, ({ graph, endpoints }) => {
    const getCost = (step: Step) => getStepCostM(graph, step) + (getPenalty?.(step, 0) ?? 0);

    const path = findPath(graph, endpoints, getPenalty);

    expect(sumBy(path, getCost)).toBeCloseTo(findDijkstraCost(graph, endpoints, getCost), 2);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('each step starts where the previous one ends', () => {
  const property = fc.property(problemArbitrary, ({ graph, endpoints }) => {
    const segments = findPath(graph, endpoints).map((step) => getStepSegment(graph, step));

    const ends = [getEdgePosition(graph, endpoints.source), ...segments.map(({ end }) => end)];
    const expectedStarts = ends
      .slice(0, -1)
      .map(([x, y]) => [expect.closeTo(x), expect.closeTo(y)]);
    expect(segments.map(({ start }) => start)).toEqual(expectedStarts);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an earlier search does not affect a later one', () => {
  const property = fc.property(problemArbitrary, ({ graph, endpoints }) => {
    const expectedPath = findPath(graph, endpoints);
    findPath(graph, { source: endpoints.targets[0], targets: [endpoints.source] });

    expect(findPath(graph, endpoints)).toEqual(expectedPath);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
