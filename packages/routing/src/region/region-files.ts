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

interface TypedArrayConstructor<T> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): T;
  BYTES_PER_ELEMENT: number;
}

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

function createView<T>(TypedArray: TypedArrayConstructor<T>, bytes: Buffer<ArrayBuffer>): T {
  const length = bytes.length / TypedArray.BYTES_PER_ELEMENT;
  return new TypedArray(bytes.buffer, bytes.byteOffset, length);
}

export function readRegion(directory: string, id: string): Region {
  const readBytes = (name: keyof WalkingGraph) => readFileSync(join(directory, id, `${name}.bin`));
  const indexBytes = readBytes('spatialIndex');
  const { streetNames, ...metadata }: RegionMetadata = JSON.parse(
    readFileSync(join(directory, id, METADATA_FILE_NAME), 'utf8'),
  );
  const graph = {
    nodeXs: createView(Float64Array, readBytes('nodeXs')),
    nodeYs: createView(Float64Array, readBytes('nodeYs')),
    adjacencyOffsets: createView(Uint32Array, readBytes('adjacencyOffsets')),
    adjacentEdges: createView(Uint32Array, readBytes('adjacentEdges')),
    edgeStarts: createView(Uint32Array, readBytes('edgeStarts')),
    edgeEnds: createView(Uint32Array, readBytes('edgeEnds')),
    edgeLengthsM: createView(Float32Array, readBytes('edgeLengthsM')),
    edgeCostsM: createView(Float32Array, readBytes('edgeCostsM')),
    edgeClasses: createView(Uint8Array, readBytes('edgeClasses')),
    edgeLevels: createView(Uint8Array, readBytes('edgeLevels')),
    edgeComponents: createView(Uint32Array, readBytes('edgeComponents')),
    edgeNameIndexes: createView(Uint32Array, readBytes('edgeNameIndexes')),
    streetNames,
    spatialIndex: Flatbush.from(indexBytes.buffer, indexBytes.byteOffset),
  };
  return { ...metadata, graph };
}
