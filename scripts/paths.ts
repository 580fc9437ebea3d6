import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '..');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache');
export const RULES_PATH = join(ROOT_DIRECTORY, 'firebase/firestore.rules');
export const FUNCTIONS_DIRECTORY = join(ROOT_DIRECTORY, 'apps/functions');
export const FUNCTIONS_OUTPUT_DIRECTORY = join(FUNCTIONS_DIRECTORY, 'dist');
export const EXTRACTS_DIRECTORY = join(FUNCTIONS_DIRECTORY, 'regions');
