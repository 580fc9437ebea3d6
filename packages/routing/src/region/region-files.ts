import Flatbush from 'flatbush';
import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { WalkingGraph } from './graph';
import type { Region } from './region';

// These files are build output, deployed with the code that reads them, so they carry no version.
const MANIFEST_FILE_NAME = 'manifest.json';
const METADATA_FILE_NAME = 'metadata.json';

/** Enough to choose a region without loading it. */
export interface RegionSummary extends Pick<Region, 'id' | 'projection' | 'bounds'> {
  parkIds: string[];
}

type RegionMetadata = Omit<Region, 'graph'> & Pick<WalkingGraph, 'streetNames'>;

export async function writeManifest(directory: string, summaries: RegionSummary[]): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, MANIFEST_FILE_NAME), JSON.stringify(summaries));
}

export function readManifest(directory: string): RegionSummary[] {
  return JSON.parse(readFileSync(join(directory, MANIFEST_FILE_NAME), 'utf8'));
}

/** Writes each typed array as raw bytes, so that loading the graph needs no parsing. */
export async function writeRegion(directory: string, region: Region): Promise<RegionSummary> {
  const { id, projection, bounds, parks, districts } = region;
  const { streetNames, spatialIndex, ...graphArrays } = region.graph;
  const metadata: RegionMetadata = { id, projection, bounds, parks, districts, streetNames };
  const arrays = { ...graphArrays, spatialIndex: new Uint8Array(spatialIndex.data) };

  await mkdir(join(directory, id), { recursive: true });
  await writeFile(join(directory, id, METADATA_FILE_NAME), JSON.stringify(metadata));
  for (const [name, array] of Object.entries(arrays)) {
    await writeFile(join(directory, id, `${name}.bin`), array);
  }
  return { id, projection, bounds, parkIds: parks.map((park) => park.id) };
}

export function readRegion(directory: string, id: string): Region {
  // Copying gives each array a buffer of its own: Node reads small files into a shared pool.
  const readBuffer = (name: keyof WalkingGraph) =>
    new Uint8Array(readFileSync(join(directory, id, `${name}.bin`))).buffer;
  const { streetNames, ...metadata }: RegionMetadata = JSON.parse(
    readFileSync(join(directory, id, METADATA_FILE_NAME), 'utf8'),
  );
  const graph = {
    nodeXs: new Float64Array(readBuffer('nodeXs')),
    nodeYs: new Float64Array(readBuffer('nodeYs')),
    adjacencyOffsets: new Uint32Array(readBuffer('adjacencyOffsets')),
    adjacentEdges: new Uint32Array(readBuffer('adjacentEdges')),
    edgeStarts: new Uint32Array(readBuffer('edgeStarts')),
    edgeEnds: new Uint32Array(readBuffer('edgeEnds')),
    edgeLengthsM: new Float32Array(readBuffer('edgeLengthsM')),
    edgeLevels: new Uint8Array(readBuffer('edgeLevels')),
    edgeComponents: new Uint32Array(readBuffer('edgeComponents')),
    edgeNameIndexes: new Uint32Array(readBuffer('edgeNameIndexes')),
    streetNames,
    spatialIndex: Flatbush.from(readBuffer('spatialIndex')),
  };
  return { ...metadata, graph };
}
