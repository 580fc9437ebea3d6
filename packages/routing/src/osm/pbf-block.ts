import Pbf from 'pbf';
import {
  MEMBER_TYPES,
  type ElementVisitors,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './elements';
import {
  BLOCK_FIELDS,
  DEFAULT_GRANULARITY,
  ELEMENT_FIELDS,
  GROUP_FIELDS,
  NANODEGREES_PER_DEGREE,
  NODE_FIELDS,
  RELATION_FIELDS,
  WAY_FIELDS,
} from './pbf-format';
import type { OsmTags } from './tags';

/** Metadata, such as an element's author. */
const INFO_FIELDS = [4, 5];
const SIGNED_NODE_FIELDS = [ELEMENT_FIELDS.id, NODE_FIELDS.lat, NODE_FIELDS.lng];

interface Block {
  strings: string[];
  groups: Uint8Array[];
  granularity: number;
  latOffset: number;
  lngOffset: number;
}

/** Returns the integers in a field of a message. */
type FieldReader = (field: number) => number[];

function readBlockField(field: number, block: Block, pbf: Pbf): void {
  if (field === BLOCK_FIELDS.stringTable) {
    pbf.readMessage((_field, strings) => strings.push(pbf.readString()), block.strings);
  } else if (field === BLOCK_FIELDS.group) block.groups.push(pbf.readBytes());
  else if (field === BLOCK_FIELDS.granularity) block.granularity = pbf.readVarint();
  else if (field === BLOCK_FIELDS.latOffset) block.latOffset = pbf.readVarint(true);
  else if (field === BLOCK_FIELDS.lngOffset) block.lngOffset = pbf.readVarint(true);
}

/** Apart from its metadata, every field of an element is an integer or a list of them. */
function readElementFields(pbf: Pbf, signedFields: number[]): FieldReader {
  const valuesByField: (number[] | undefined)[] = [];
  pbf.readMessage((field) => {
    if (INFO_FIELDS.includes(field)) return;
    valuesByField[field] = signedFields.includes(field)
      ? pbf.readPackedSVarint(valuesByField[field])
      : pbf.readPackedVarint(valuesByField[field], true);
  }, null);
  return (field) => valuesByField[field] ?? [];
}

function decodeDeltas(deltas: number[]): number[] {
  let value = 0;
  return deltas.map((delta) => (value += delta));
}

function decodeTags({ strings }: Block, readField: FieldReader): OsmTags {
  const tags: OsmTags = {};
  const values = readField(ELEMENT_FIELDS.values);
  readField(ELEMENT_FIELDS.keys).forEach((key, index) => {
    tags[strings[key]] = strings[values[index]];
  });
  return tags;
}

/** A single node reads as a dense list of one, whose tags are in other fields. */
function decodeNodes(block: Block, pbf: Pbf, visitNode: (node: OsmNode) => void): void {
  const { strings, granularity } = block;
  const readField = readElementFields(pbf, SIGNED_NODE_FIELDS);
  const [idDeltas, latDeltas, lngDeltas] = SIGNED_NODE_FIELDS.map(readField);
  // Alternating keys and values, with a 0 after each node's.
  const keysAndValues = readField(NODE_FIELDS.keysAndValues);
  let [id, lat, lng, tagOffset] = [0, block.latOffset, block.lngOffset, 0];
  for (let index = 0; index < idDeltas.length; index++) {
    id += idDeltas[index];
    lat += granularity * latDeltas[index];
    lng += granularity * lngDeltas[index];
    const tags = decodeTags(block, readField);
    for (; keysAndValues[tagOffset]; tagOffset += 2) {
      tags[strings[keysAndValues[tagOffset]]] = strings[keysAndValues[tagOffset + 1]];
    }
    tagOffset += 1;
    visitNode({ id, tags, lat: lat / NANODEGREES_PER_DEGREE, lng: lng / NANODEGREES_PER_DEGREE });
  }
}

function decodeWay(block: Block, pbf: Pbf): OsmWay {
  const readField = readElementFields(pbf, [WAY_FIELDS.nodeIds]);
  return {
    id: readField(ELEMENT_FIELDS.id)[0],
    tags: decodeTags(block, readField),
    nodeIds: decodeDeltas(readField(WAY_FIELDS.nodeIds)),
  };
}

function decodeRelation(block: Block, pbf: Pbf): OsmRelation {
  const readField = readElementFields(pbf, [RELATION_FIELDS.memberIds]);
  const members = decodeDeltas(readField(RELATION_FIELDS.memberIds)).map((ref, index) => ({
    ref,
    type: MEMBER_TYPES[readField(RELATION_FIELDS.memberTypes)[index]],
    role: block.strings[readField(RELATION_FIELDS.roles)[index]],
  }));
  return { id: readField(ELEMENT_FIELDS.id)[0], tags: decodeTags(block, readField), members };
}

/**
 * Emits each element as soon as it is decoded. `osm-pbf-parser-node` returns a block's 8,000
 * elements together, which outlive the young generation and fill the heap.
 */
export function decodeBlock(bytes: Uint8Array, visitors: ElementVisitors): void {
  const { visitNode, visitWay, visitRelation } = visitors;
  const block = new Pbf(bytes).readFields(readBlockField, {
    strings: [],
    groups: [],
    granularity: DEFAULT_GRANULARITY,
    latOffset: 0,
    lngOffset: 0,
  });
  for (const group of block.groups) {
    new Pbf(group).readFields((field, _result, pbf) => {
      const isNode = field === GROUP_FIELDS.node || field === GROUP_FIELDS.denseNodes;
      if (isNode && visitNode) decodeNodes(block, pbf, visitNode);
      if (field === GROUP_FIELDS.way) visitWay?.(decodeWay(block, pbf));
      if (field === GROUP_FIELDS.relation) visitRelation?.(decodeRelation(block, pbf));
    }, null);
  }
}
