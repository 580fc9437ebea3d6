// Field numbers of the messages in https://wiki.openstreetmap.org/wiki/PBF_Format.

export const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
export const BLOB_FIELDS = { raw: 1, rawSize: 2, zlibData: 3 };
export const BLOCK_FIELDS = {
  stringTable: 1,
  group: 2,
  granularity: 17,
  latOffset: 19,
  lngOffset: 20,
};
export const STRING_TABLE_FIELDS = { string: 1 };
export const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };
/** Shared by nodes, ways and relations. */
export const ELEMENT_FIELDS = { id: 1, keys: 2, values: 3 };
/** Also those of dense nodes, which alone have `keysAndValues`. */
export const NODE_FIELDS = { lat: 8, lng: 9, keysAndValues: 10 };
export const WAY_FIELDS = { nodeIds: 8 };
export const RELATION_FIELDS = { roles: 8, memberIds: 9, memberTypes: 10 };

export const NANODEGREES_PER_DEGREE = 1e9;
/** Nanodegrees per unit of a coordinate. */
export const DEFAULT_GRANULARITY = 100;
