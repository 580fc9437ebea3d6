import { difference } from 'es-toolkit';
import type { BackendAddresses } from '../backend/addresses';
import { listFeatureSeeds, runFeatureSeed } from './feature-seeds';
import { seedAccounts } from './seed-accounts';
import { createSeedContext } from './seed-context';

/** Seeded first, in this order: friendships decide visibility, and walks create group chats. */
const PREREQUISITE_FEATURES = ['friends', 'planned-walks'];
/** Seeded last, because it updates the notifications that the other features cause. */
const FINAL_FEATURE = 'notifications';

/** Fills an empty backend. */
export async function seedBackend(addresses: BackendAddresses): Promise<void> {
  const seed = createSeedContext(addresses);
  await seedAccounts(seed);
  for (const feature of PREREQUISITE_FEATURES) await runFeatureSeed(seed, feature);
  const otherFeatures = difference(listFeatureSeeds(), [...PREREQUISITE_FEATURES, FINAL_FEATURE]);
  await Promise.all(otherFeatures.map((feature) => runFeatureSeed(seed, feature)));
  await runFeatureSeed(seed, FINAL_FEATURE);
}
