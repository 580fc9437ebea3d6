import { buildMembership } from '@crosspaws/domain/circles/membership';
import type { setUpRulesEnvironment } from '../support/rules';

/** Seeds the circle `walkers` with the users `admin`, `member` and `requester`. */
export async function seedCircleRoles(
  rules: ReturnType<typeof setUpRulesEnvironment>,
): Promise<void> {
  const memberships = [
    buildMembership('walkers', 'admin', 'member', 1),
    buildMembership('walkers', 'member', 'member', 2),
    buildMembership('walkers', 'requester', 'pending', 3),
  ];
  await rules.seedDocument('circles/walkers', { id: 'walkers', adminId: 'admin', memberCount: 2 });
  for (const membership of memberships) {
    await rules.seedDocument(`circleMemberships/${membership.id}`, membership);
  }
}
