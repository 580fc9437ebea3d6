import type { Point } from '@crosspaws/domain/geo/point';
import { readFile } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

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
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: OsmTags;
}

export interface OsmExtract {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: Map<number, OsmRelation>;
}

/** What the parser emits, which its own declarations omit. The file header has no `type`. */
type ParsedElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
  | { type?: undefined }
);

function addElement({ nodes, ways, relations }: OsmExtract, element: ParsedElement): void {
  const { id, tags = {} } = element;
  if (element.type === 'node') nodes.set(id, { id, tags, lat: element.lat, lng: element.lon });
  if (element.type === 'way') ways.set(id, { id, tags, nodeIds: element.refs });
  if (element.type === 'relation') relations.set(id, { id, tags, members: element.members });
}

async function parseExtract(contents: Buffer): Promise<OsmExtract> {
  // The parser throws synchronously on malformed input. Behind a pipe, nothing could catch that.
  const batches: AsyncIterable<ParsedElement[]> = new OSMTransform().end(contents);
  const extract: OsmExtract = { nodes: new Map(), ways: new Map(), relations: new Map() };
  for await (const batch of batches) {
    for (const element of batch) addElement(extract, element);
  }
  return extract;
}

/** Reads a whole `.osm.pbf` file into memory. */
export async function readExtract(path: string): Promise<OsmExtract> {
  const contents = await readFile(path);
  try {
    return await parseExtract(contents);
  } catch (cause) {
    throw new Error(`${path} is truncated or is not an OpenStreetMap PBF file`, { cause });
  }
}
