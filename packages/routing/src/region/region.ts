import type { Point } from '@crosspaws/domain/geo/point';
import type { Box } from '../geometry/box';
import type { Polygon } from '../geometry/polygon';
import type { Position, Projection } from '../geometry/projection';
import type { WalkingGraph } from './graph';

export interface RegionPark {
  /** The OpenStreetMap type and id, such as `way-123`, which outlive an update of the extract. */
  id: string;
  name: string | null;
  isDogPark: boolean;
  center: Position;
  /** Has no rings for a park that is mapped as a node. */
  polygon: Polygon;
}

export interface RegionDistrict {
  name: string;
  center: Point;
  /** A whole city or town, which names only the points that have no smaller district nearby. */
  isMunicipality: boolean;
}

export interface Region {
  id: string;
  projection: Projection;
  /** The graph's bounding box, padded by the snap distance. */
  bounds: Box;
  graph: WalkingGraph;
  parks: RegionPark[];
  districts: RegionDistrict[];
}
