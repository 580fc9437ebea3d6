import { basename, dirname, join } from 'node:path';
import { compileRegions } from '@crosspaws/routing/compile-regions';
import { EXTRACTS_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/paths';
import { buildBasemap } from '../basemap/build-basemap';
import { buildIfChanged } from './cached-build';
import { BASEMAP_PATH, REGIONS_DIRECTORY } from './paths';

export function prepareRegions(): Promise<void> {
  const inputDirectories = [EXTRACTS_DIRECTORY, join(ROOT_DIRECTORY, 'packages/routing/src')];
  return buildIfChanged(inputDirectories, REGIONS_DIRECTORY, (directory) =>
    compileRegions(EXTRACTS_DIRECTORY, directory),
  );
}

export function prepareBasemap(): Promise<void> {
  const inputDirectories = [EXTRACTS_DIRECTORY, join(ROOT_DIRECTORY, 'dev/basemap')];
  return buildIfChanged(inputDirectories, dirname(BASEMAP_PATH), (directory) =>
    buildBasemap(EXTRACTS_DIRECTORY, join(directory, basename(BASEMAP_PATH))),
  );
}
