import { partition } from 'es-toolkit';
import type { BackendAddresses } from '../backend/addresses';
import { listFeatureSeeds, runFeatureSeed } from './feature-seeds';
import { seedAccounts } from './seed-accounts';
import { createSeedContext } from './seed-context';

/** Fills an empty backend. Friendships precede the other features, whose visibility they decide. */
export async function seedBackend(addresses: BackendAddresses): Promise<void> {
  const seed = createSeedContext(addresses);
  await seedAccounts(seed);
  const stages = partition(await listFeatureSeeds(), (feature) => feature === 'friends');
  for (const features of stages) {
    await Promise.all(features.map((feature) => runFeatureSeed(seed, feature)));
  }
}
