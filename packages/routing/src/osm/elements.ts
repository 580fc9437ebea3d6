import type { Point } from '@crosspaws/domain/geo/point';
import type { OsmTags } from './tags';

/** In the order of their codes in a PBF file. */
export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmNode extends Point {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  /** May refer to nodes that the extract omits. */
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  members: { type: (typeof MEMBER_TYPES)[number]; ref: number; role: string }[];
  tags: OsmTags;
}

/** Elements of a type that has no visitor are not decoded. */
export interface ElementVisitors {
  visitNode?: (node: OsmNode) => void;
  visitWay?: (way: OsmWay) => void;
  visitRelation?: (relation: OsmRelation) => void;
}
