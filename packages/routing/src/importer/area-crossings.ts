import { combinations, uniq } from 'es-toolkit';
import { isInPolygon, listIntersectionFractions, listPolygonSides } from '../geometry/polygon';
import { createProjection, projectPoint } from '../geometry/projection';
import { interpolateSegment, type Segment } from '../geometry/segment';
import type { OsmArea } from '../osm/areas';
import type { OsmNode } from '../osm/read-extract';
import { projectArea } from './features';

/** Crossings grow with the square of the entrances; an area with more keeps only its rings. */
const MAX_ENTRANCE_COUNT = 50;
/** A crossing touches the boundary at both ends, so intersection tests leave those out. */
const END_FRACTION = 0.01;

function trimSegment(segment: Segment): Segment {
  return {
    start: interpolateSegment(segment, END_FRACTION),
    end: interpolateSegment(segment, 1 - END_FRACTION),
  };
}

/** The pairs of a pedestrian area's entrances that a straight line inside the area joins. */
export function listAreaCrossings(area: OsmArea, entranceIds: Set<number>): OsmNode[][] {
  const boundaryNodes = uniq([...area.outerRings, ...area.innerRings].flat());
  const entrances = boundaryNodes.filter(({ id }) => entranceIds.has(id));
  if (entrances.length > MAX_ENTRANCE_COUNT) return [];

  const projection = createProjection(boundaryNodes);
  const polygon = projectArea(projection, area);
  const sides = listPolygonSides(polygon);
  return combinations(entrances, 2).filter((pair) => {
    const [start, end] = pair.map((node) => projectPoint(projection, node));
    const crossing = trimSegment({ start, end });
    return (
      isInPolygon(polygon, crossing.start) &&
      listIntersectionFractions(crossing, sides).length === 0
    );
  });
}
