import type { SeedContext } from '../seed-context';
import { seedCircles } from './community/circles';
import { seedPosts } from './community/posts';
import { seedSitRequests } from './community/sit-requests';

/** Circles come first: a circle's posts and sitting requests need its memberships. */
export async function seedFeature(seed: SeedContext): Promise<void> {
  await seedCircles(seed);
  await Promise.all([seedPosts(seed), seedSitRequests(seed)]);
}
