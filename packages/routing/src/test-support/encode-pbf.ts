import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { MEMBER_TYPES, type OsmNode, type OsmRelation, type OsmWay } from '../osm/elements';
import {
  BLOB_FIELDS,
  BLOB_HEADER_FIELDS,
  BLOCK_FIELDS,
  DEFAULT_GRANULARITY,
  ELEMENT_FIELDS,
  GROUP_FIELDS,
  NANODEGREES_PER_DEGREE,
  NODE_FIELDS,
  RELATION_FIELDS,
  STRING_TABLE_FIELDS,
  WAY_FIELDS,
} from '../osm/pbf-format';

// A `.osm.pbf` file is `encodeHeader()` followed by any of the other blobs.

const UNITS_PER_DEGREE = NANODEGREES_PER_DEGREE / DEFAULT_GRANULARITY;
const REQUIRED_FEATURES_FIELD = 4;

type StringIndexer = (text: string | undefined) => number;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlob(type: string, data: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(BLOB_FIELDS.rawSize, data.length);
    pbf.writeBytesField(BLOB_FIELDS.zlibData, deflateSync(data));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(BLOB_HEADER_FIELDS.type, type);
    pbf.writeVarintField(BLOB_HEADER_FIELDS.dataSize, blob.length);
  });
  const headerSize = Buffer.alloc(4);
  headerSize.writeUInt32BE(header.length);
  return Buffer.concat([headerSize, header, blob]);
}

function encodeGroup(writeGroup: (pbf: Pbf, indexString: StringIndexer) => void): Buffer {
  const indexByString = new Map<string, number>();
  function indexString(text = ''): number {
    // Index 0 is the delimiter of dense tags.
    const index = indexByString.get(text) ?? indexByString.size + 1;
    indexByString.set(text, index);
    return index;
  }
  const group = encodeMessage((pbf) => writeGroup(pbf, indexString));
  const stringTable = encodeMessage((pbf) => {
    for (const text of ['', ...indexByString.keys()]) {
      pbf.writeStringField(STRING_TABLE_FIELDS.string, text);
    }
  });
  const block = encodeMessage((pbf) => {
    pbf.writeBytesField(BLOCK_FIELDS.stringTable, stringTable);
    pbf.writeBytesField(BLOCK_FIELDS.group, group);
  });
  return encodeBlob('OSMData', block);
}

function writeIdAndTags(pbf: Pbf, { id, tags }: OsmWay | OsmRelation, indexString: StringIndexer) {
  pbf.writeVarintField(ELEMENT_FIELDS.id, id);
  pbf.writePackedVarint(ELEMENT_FIELDS.keys, Object.keys(tags).map(indexString));
  pbf.writePackedVarint(ELEMENT_FIELDS.values, Object.values(tags).map(indexString));
}

export function encodeHeader(): Buffer {
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(REQUIRED_FEATURES_FIELD, 'OsmSchema-V0.6');
    pbf.writeStringField(REQUIRED_FEATURES_FIELD, 'DenseNodes');
  });
  return encodeBlob('OSMHeader', header);
}

export function encodeNodes(nodes: OsmNode[]): Buffer {
  return encodeGroup((groupPbf, indexString) => {
    const denseNodes = encodeMessage((pbf) => {
      pbf.writePackedSVarint(ELEMENT_FIELDS.id, encodeDeltas(nodes.map(({ id }) => id)));
      for (const axis of ['lat', 'lng'] as const) {
        const coordinates = nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE));
        pbf.writePackedSVarint(NODE_FIELDS[axis], encodeDeltas(coordinates));
      }
      pbf.writePackedVarint(
        NODE_FIELDS.keysAndValues,
        nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(indexString), 0]),
      );
    });
    groupPbf.writeBytesField(GROUP_FIELDS.denseNodes, denseNodes);
  });
}

export function encodeWays(ways: OsmWay[]): Buffer {
  return encodeGroup((groupPbf, indexString) => {
    function writeWay(way: OsmWay, pbf: Pbf): void {
      writeIdAndTags(pbf, way, indexString);
      pbf.writePackedSVarint(WAY_FIELDS.nodeIds, encodeDeltas(way.nodeIds));
    }
    for (const way of ways) groupPbf.writeMessage(GROUP_FIELDS.way, writeWay, way);
  });
}

export function encodeRelations(relations: OsmRelation[]): Buffer {
  return encodeGroup((groupPbf, indexString) => {
    function writeRelation(relation: OsmRelation, pbf: Pbf): void {
      const roles = relation.members.map(({ role }) => indexString(role));
      const memberIds = relation.members.map(({ ref }) => ref);
      const memberTypes = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
      writeIdAndTags(pbf, relation, indexString);
      pbf.writePackedVarint(RELATION_FIELDS.roles, roles);
      pbf.writePackedSVarint(RELATION_FIELDS.memberIds, encodeDeltas(memberIds));
      pbf.writePackedVarint(RELATION_FIELDS.memberTypes, memberTypes);
    }
    for (const relation of relations) {
      groupPbf.writeMessage(GROUP_FIELDS.relation, writeRelation, relation);
    }
  });
}
