import type { Point } from '@crosspaws/domain/geo/point';
import { isNotNil } from 'es-toolkit';
import { getBoundingBox } from '../geometry/box';
import { createProjection } from '../geometry/projection';
import { isPark } from '../osm/park-tags';
import type { OsmExtract } from '../osm/read-extract';
import type { OsmTags } from '../osm/tags';
import { isBarrierOrEntrance, isClosedArea, isWalkableWay } from '../osm/walking-access';
import type { Region } from '../region/region';
import { MAX_SNAP_DISTANCE_M } from '../region/snap';
import { buildDistricts, isDistrict } from './build-districts';
import { buildGraph } from './build-graph';
import { buildParks } from './build-parks';
import { buildNetwork, iterateWalkableLines } from './links';
import { indexBarriers } from './park-fences';
import { linkSidewalks } from './sidewalk-links';

const ELEMENT_FILTERS = [isWalkableWay, isBarrierOrEntrance, isClosedArea, isPark, isDistrict];

/** Whether `buildRegion` reads an element with these tags. */
export function isRegionElement(tags: OsmTags): boolean {
  return ELEMENT_FILTERS.some((isMatch) => isMatch(tags));
}

function* iterateWalkablePoints(extract: OsmExtract): Generator<Point> {
  for (const { points } of iterateWalkableLines(extract)) yield* points.filter(isNotNil);
}

/** Returns null when `extract` has no walkable way. */
export function buildRegion(id: string, extract: OsmExtract): Region | null {
  const projection = createProjection(iterateWalkablePoints(extract));
  const network = buildNetwork(extract, projection);
  if (network.links.length === 0) return null;

  linkSidewalks(network, indexBarriers(extract, projection).searchFences);
  const graph = buildGraph(network);
  const { minX, minY, maxX, maxY } = graph.spatialIndex;
  return {
    id,
    projection,
    bounds: getBoundingBox(
      [
        [minX, minY],
        [maxX, maxY],
      ],
      MAX_SNAP_DISTANCE_M,
    ),
    graph,
    parks: buildParks(extract, projection, graph),
    districts: buildDistricts(extract, projection),
  };
}
