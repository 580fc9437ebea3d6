import { circleCollection } from '@crosspaws/domain/circles/circle';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { createCircle } from '@crosspaws/functions/circles/save-circle';
import { setCircleMembership } from '@crosspaws/functions/circles/set-membership';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import type { SeedContext } from '../../seed-context';

interface SeedCircle {
  id: string;
  name: string;
  description: string;
  adminId: string;
  memberIds: string[];
  requesterIds?: string[];
}

const CIRCLE_AGE_MS = 20 * DAY_MS;
const REQUEST_AGE_MS = 5 * HOUR_MS;

const SEED_CIRCLES: SeedCircle[] = [
  {
    id: 'circle-early-walkers',
    name: 'Rambla early walkers',
    description: 'Out by seven, whatever the wind does. We swap tips and cover each other’s walks.',
    adminId: 'ana',
    memberIds: ['bruno', 'elena', 'gabriela', 'valentina'],
    requesterIds: ['emma', 'rafael'],
  },
  {
    id: 'circle-shy-dogs',
    name: 'Shy dogs club',
    description: 'Calm walks with plenty of space, for dogs who need time to say hello.',
    adminId: 'diego',
    memberIds: ['ana', 'sofia', 'lucia', 'oscar', 'julieta'],
  },
  {
    id: 'circle-puppies',
    name: 'Pocitos puppy parents',
    description: 'Play dates, teething survival and vets we trust.',
    adminId: 'tomas',
    memberIds: ['paula', 'camila', 'joaquin'],
    requesterIds: ['ana'],
  },
  {
    id: 'circle-villa-biarritz',
    name: 'Villa Biarritz regulars',
    description: 'The evening crowd on the big lawn. Bring a ball and your mate.',
    adminId: 'florencia',
    memberIds: ['mateo', 'rafael', 'joaquin', 'gabriela', 'hernan', 'emma', 'julieta'],
  },
  {
    id: 'circle-instituto',
    name: 'Friends of Espacio Libre Instituto Interamericano Del Niño',
    description: 'We keep the water bowl full and the bag dispenser stocked.',
    adminId: 'natalia',
    memberIds: ['andres', 'nicolas'],
  },
];

async function seedCircle(
  seed: SeedContext,
  { adminId, memberIds, requesterIds = [], ...circle }: SeedCircle,
): Promise<void> {
  const circleId = circle.id;
  if ((await getDocumentRef(seed.db, circleCollection, circleId).get()).exists) return;
  const createdAt = seed.now - CIRCLE_AGE_MS;

  await createCircle(seed.getCallerContext(adminId, createdAt), circle);
  for (const [index, userId] of memberIds.entries()) {
    const joinedAt = createdAt + (index + 1) * DAY_MS;
    await setCircleMembership(seed.getCallerContext(userId, joinedAt), {
      circleId,
      userId,
      status: 'pending',
    });
    await setCircleMembership(seed.getCallerContext(adminId, joinedAt), {
      circleId,
      userId,
      status: 'member',
    });
  }
  for (const userId of requesterIds) {
    await setCircleMembership(seed.getCallerContext(userId, seed.now - REQUEST_AGE_MS), {
      circleId,
      userId,
      status: 'pending',
    });
  }
}

export async function seedCircles(seed: SeedContext): Promise<void> {
  await Promise.all(SEED_CIRCLES.map((circle) => seedCircle(seed, circle)));
}
