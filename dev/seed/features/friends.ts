import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { buildFriendRequest } from '@crosspaws/domain/friends/friendship';
import { getFriendshipRef } from '@crosspaws/functions/friends/friend-queries';
import { setFriendship } from '@crosspaws/functions/friends/set-friendship';
import { setBlock } from '@crosspaws/functions/moderation/set-block';
import type { SeedContext } from '../seed-context';

/** Older than the inbox's retention, so they are written directly and notify nobody. */
const ESTABLISHED_FRIENDSHIPS = [
  { requesterId: 'ana', addresseeId: 'bruno', ageDays: 35 },
  { requesterId: 'diego', addresseeId: 'ana', ageDays: 48 },
  { requesterId: 'ana', addresseeId: 'elena', ageDays: 62 },
  { requesterId: 'facundo', addresseeId: 'ana', ageDays: 71 },
  { requesterId: 'gabriela', addresseeId: 'ana', ageDays: 85 },
  { requesterId: 'bruno', addresseeId: 'diego', ageDays: 40 },
  { requesterId: 'elena', addresseeId: 'gabriela', ageDays: 54 },
];

const RECENT_CHANGES = [
  { uid: 'ana', ownerId: 'hernan', action: 'request', ageHours: 54 },
  { uid: 'hernan', ownerId: 'ana', action: 'accept', ageHours: 50 },
  { uid: 'ana', ownerId: 'lucia', action: 'request', ageHours: 28 },
  { uid: 'joaquin', ownerId: 'ana', action: 'request', ageHours: 20 },
  { uid: 'ines', ownerId: 'ana', action: 'request', ageHours: 2 },
] as const;

export async function seedFeature(seed: SeedContext): Promise<void> {
  for (const { requesterId, addresseeId, ageDays } of ESTABLISHED_FRIENDSHIPS) {
    const request = buildFriendRequest(requesterId, addresseeId, seed.now - ageDays * DAY_MS);
    await getFriendshipRef(seed.db, requesterId, addresseeId).set({
      ...request,
      status: 'accepted',
    });
  }
  for (const { uid, ageHours, ...change } of RECENT_CHANGES) {
    await setFriendship(seed.getCallerContext(uid, seed.now - ageHours * HOUR_MS), change);
  }
  await setBlock(seed.getCallerContext('ana'), { ownerId: 'pablo', isBlocked: true });
}
