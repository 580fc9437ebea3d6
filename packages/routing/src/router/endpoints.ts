import { CallableError } from '@crosspaws/domain/core/errors';
import { isInPolygon } from '../geometry/polygon';
import type { Position } from '../geometry/projection';
import { getEdgePosition, type EdgeLocation, type WalkingGraph } from '../region/graph';
import type { Region, RegionPark } from '../region/region';
import { snapToGraph } from '../region/snap';
import { isAtPark, listParkEntrances } from './park-entrances';

const LONGEST_COMPONENT = 0;

/** A path runs from `source` to any one of `targets`. All lie in one connected component. */
export interface Endpoints {
  source: EdgeLocation;
  targets: EdgeLocation[];
}

type EdgeFilter = (edge: number) => boolean;

function listTargets(
  graph: WalkingGraph,
  destination: Position,
  entrances: EdgeLocation[],
  isAccepted: EdgeFilter,
): EdgeLocation[] {
  const acceptedEntrances = entrances.filter(({ edge }) => isAccepted(edge));
  if (acceptedEntrances.length > 0) return acceptedEntrances;
  const snap = snapToGraph(graph, destination, isAccepted);
  return snap ? [snap] : [];
}

/** The fenced park around `destination`, when the nearest way is on the other side of its fence. */
export function findEnclosingPark(
  { graph, parks }: Region,
  destination: Position,
): RegionPark | undefined {
  return parks.find(({ isFenced, polygon }) => {
    if (!isFenced || !isInPolygon(polygon, destination)) return false;
    const snap = snapToGraph(graph, destination);
    return snap !== null && !isInPolygon(polygon, getEdgePosition(graph, snap));
  });
}

/** Snaps both ends to one connected component. Throws `no-nearby-street` or `no-route`. */
export function snapEndpoints(
  graph: WalkingGraph,
  origin: Position,
  destination: Position,
  park?: RegionPark,
): Endpoints {
  const source = snapToGraph(graph, origin);
  const entrances = park ? listParkEntrances(graph, park) : [];
  const targets = listTargets(graph, destination, entrances, () => true);
  if (!source || targets.length === 0) throw new CallableError('no-nearby-street');
  if (park && (isInPolygon(park.polygon, origin) || isAtPark(graph, source, park))) {
    return { source, targets: [source] };
  }

  const { edgeComponents } = graph;
  const sourceComponent = edgeComponents[source.edge];
  const connectedTargets = targets.filter(({ edge }) => edgeComponents[edge] === sourceComponent);
  if (connectedTargets.length > 0) return { source, targets: connectedTargets };

  // The longer of two components is more likely to be the street network, so it is tried first.
  const nearestComponents = [source, ...targets]
    .map(({ edge }) => edgeComponents[edge])
    .sort((first, second) => first - second);
  for (const component of new Set([...nearestComponents, LONGEST_COMPONENT])) {
    const isInComponent: EdgeFilter = (edge) => edgeComponents[edge] === component;
    const componentSource = snapToGraph(graph, origin, isInComponent);
    const componentTargets = listTargets(graph, destination, entrances, isInComponent);
    if (componentSource && componentTargets.length > 0) {
      return { source: componentSource, targets: componentTargets };
    }
  }
  throw new CallableError('no-route');
}
