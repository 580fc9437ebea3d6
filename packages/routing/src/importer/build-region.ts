import { getBoundingBox } from '../geometry/box';
import { createProjection, projectPoint } from '../geometry/projection';
import type { OsmExtract } from '../osm/read-extract';
import type { Region } from '../region/region';
import { MAX_SNAP_DISTANCE_M } from '../region/snap';
import { buildDistricts } from './build-districts';
import { buildGraph } from './build-graph';
import { buildParks } from './build-parks';
import { listRoutableComponents } from './components';
import { listWalkableLinks } from './links';

/** Returns null when `extract` has no walkable way. */
export function buildRegion(id: string, extract: OsmExtract): Region | null {
  const components = listRoutableComponents(listWalkableLinks(extract));
  if (components.length === 0) return null;

  const nodes = components.flat().flatMap(({ start, end }) => [start, end]);
  const projection = createProjection(nodes);
  const positions = nodes.map((node) => projectPoint(projection, node));
  return {
    id,
    projection,
    bounds: getBoundingBox(positions, MAX_SNAP_DISTANCE_M),
    graph: buildGraph(components, projection),
    parks: buildParks(extract, projection),
    districts: buildDistricts(extract, projection),
  };
}
