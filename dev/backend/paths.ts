import { join } from 'node:path';
import { CACHE_DIRECTORY } from '../../scripts/paths';

export const REGIONS_DIRECTORY = join(CACHE_DIRECTORY, 'regions');
export const BASEMAP_PATH = join(CACHE_DIRECTORY, 'basemap/basemap.json');
