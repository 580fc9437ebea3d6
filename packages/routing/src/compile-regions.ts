import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buildRegion, isRegionElement } from './importer/build-region';
import { readExtract } from './osm/read-extract';
import type { Region } from './region/region';
import { writeManifest, writeRegion, type RegionSummary } from './region/region-files';

const EXTRACT_SUFFIX = '.osm.pbf';

export async function importRegion(extractPath: string): Promise<Region> {
  const extract = await readExtract(extractPath, isRegionElement);
  const region = buildRegion(basename(extractPath, EXTRACT_SUFFIX), extract);
  if (!region) throw new Error(`${extractPath} is truncated or contains no walkable way`);
  return region;
}

/** Compiles every `.osm.pbf` file of `inputDirectory` for `createRegionCatalog(outputDirectory)`. */
export async function compileRegions(
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const fileNames = await readdir(inputDirectory);
  const extractNames = fileNames.filter((fileName) => fileName.endsWith(EXTRACT_SUFFIX)).sort();
  const summaries: RegionSummary[] = [];
  for (const extractName of extractNames) {
    const region = await importRegion(join(inputDirectory, extractName));
    summaries.push(await writeRegion(outputDirectory, region));
  }
  await writeManifest(outputDirectory, summaries);
}
