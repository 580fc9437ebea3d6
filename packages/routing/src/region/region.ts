import type { Point } from '@crosspaws/domain/geo/point';
import type { Park } from '@crosspaws/domain/walking/route';
import type { Box } from '../geometry/box';
import type { Polygon } from '../geometry/polygon';
import type { Position, Projection } from '../geometry/projection';
import type { Segment } from '../geometry/segment';
import type { WalkingGraph } from './graph';

/** Where a park with a fence or a wall can be entered. */
export interface ParkAccess {
  /** The parts of its outline that have no fence. */
  openSides: Segment[];
  gates: Position[];
}

/** Its `id` is the OpenStreetMap type and id, such as `way-123`, which outlive a new extract. */
export interface RegionPark extends Omit<Park, 'lat' | 'lng' | 'outline'> {
  center: Position;
  /** Has no rings for a park that is mapped as a node. */
  polygon: Polygon;
  /** Null when the park is open on every side. */
  access: ParkAccess | null;
}

/** Extends over its outline or, when none is mapped, `radiusM` around its centre. */
export type RegionDistrict = ({ polygon: Polygon } | { radiusM: number }) & {
  name: string;
  center: Point;
  /** A whole city or town, which names only the points that have no smaller district nearby. */
  isMunicipality: boolean;
};

export interface Region {
  id: string;
  projection: Projection;
  /** The graph's bounding box, padded by the snap distance. */
  bounds: Box;
  graph: WalkingGraph;
  parks: RegionPark[];
  districts: RegionDistrict[];
}
