import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache');
export const EXTRACTS_DIRECTORY = join(ROOT_DIRECTORY, 'apps/functions/regions');
