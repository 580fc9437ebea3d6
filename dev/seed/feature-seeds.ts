import { join } from 'node:path';
import { listModuleNames } from '../../scripts/select-names';
import type { SeedContext } from './seed-context';

const FEATURES_DIRECTORY = join(__dirname, 'features');

/** What every file directly in `features/` exports. Supporting data goes in a subdirectory. */
interface FeatureSeedModule {
  seedFeature(seed: SeedContext): Promise<void>;
}

export function listFeatureSeeds(): string[] {
  return listModuleNames(FEATURES_DIRECTORY);
}

export async function runFeatureSeed(seed: SeedContext, feature: string): Promise<void> {
  try {
    const seedModule: FeatureSeedModule = await import(join(FEATURES_DIRECTORY, `${feature}.ts`));
    await seedModule.seedFeature(seed);
  } catch (cause) {
    throw new Error(`The seed of feature "${feature}" failed`, { cause });
  }
}
