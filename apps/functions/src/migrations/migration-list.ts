import type { Migration } from './migration';

/** In the order in which they run. */
export const MIGRATIONS: Migration[] = [];
