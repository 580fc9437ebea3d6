import {
  plannedWalkCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { cancelPlannedWalk } from '@crosspaws/functions/planned-walks/close-walk';
import { createPlannedWalk } from '@crosspaws/functions/planned-walks/save-planned-walk';
import {
  setWalkInvitation,
  setWalkParticipation,
} from '@crosspaws/functions/planned-walks/walk-participation';
import type { SeedContext } from '../seed-context';
import { getAnnouncedAt, toGatheringInput, type SeedGathering } from './gatherings/gathering-input';

interface SeedWalk extends SeedGathering {
  visibility: PlannedWalk['visibility'];
  guestIds: string[];
  inviteeIds?: string[];
  isCancelled?: boolean;
}

export const SEED_PLANNED_WALKS: SeedWalk[] = [
  {
    id: 'rodo-sunset',
    hostId: 'elena',
    place: 'Parque José Enrique Rodo',
    dayOffset: 0,
    hour: 19,
    durationMin: 60,
    visibility: 'public',
    guestIds: ['ana', 'sofia', 'gabriela'],
    note: 'Two easy laps of the lake before sunset. We meet by the pedal boats.',
  },
  {
    id: 'thor-quiet',
    hostId: 'bruno',
    place: 'Plaza Tomas Gomensoro',
    dayOffset: 1,
    hour: 7,
    durationMin: 30,
    visibility: 'private',
    guestIds: [],
    inviteeIds: ['ana'],
    note: 'Thor is learning to walk beside a calm dog. Early, while the plaza is empty.',
  },
  {
    id: 'ana-morning',
    hostId: 'ana',
    place: 'Parque José Enrique Rodo',
    dayOffset: 2,
    hour: 9,
    durationMin: 90,
    visibility: 'friends',
    guestIds: ['diego', 'elena'],
    inviteeIds: ['gabriela'],
    note: 'Through the park and down to the beach. Bring a towel: Biscuit will swim.',
  },
  {
    id: 'varela-coffee',
    hostId: 'emma',
    place: 'Plazuela José Pedro Varela',
    dayOffset: 0,
    hour: 8,
    durationMin: 30,
    visibility: 'public',
    guestIds: ['julieta', 'pablo'],
    note: 'A short loop before work, with a coffee stop on the way back.',
  },
  {
    id: 'mochi-sniff',
    hostId: 'diego',
    place: 'Plaza Anita Garibaldi',
    dayOffset: 3,
    hour: 18,
    durationMin: 45,
    visibility: 'friends',
    guestIds: [],
    note: 'Mochi sets the pace, so expect plenty of sniffing.',
  },
  {
    id: 'lighthouse-loop',
    hostId: 'gabriela',
    place: { lat: -34.9295, lng: -56.1607 },
    dayOffset: 4,
    hour: 17,
    durationMin: 75,
    visibility: 'friends',
    guestIds: ['ana'],
    note: 'Along the rambla to the lighthouse and back.',
    isCancelled: true,
  },
  {
    id: 'biarritz-evening',
    hostId: 'ana',
    place: 'Parque Villa Biarritz',
    dayOffset: -3,
    hour: 18,
    durationMin: 45,
    visibility: 'public',
    guestIds: ['elena', 'rafael'],
    note: '',
  },
];

async function seedWalk(seed: SeedContext, walk: SeedWalk, index: number): Promise<void> {
  const { id: walkId, hostId, visibility, guestIds, inviteeIds = [] } = walk;
  const { exists } = await getDocumentRef(seed.db, plannedWalkCollection, walkId).get();
  if (exists) return;

  const input = toGatheringInput(seed, walk);
  const host = seed.getCallerContext(hostId, getAnnouncedAt(seed, input, index));
  const dogIds = seed.getOwner(hostId).dogs.map((dog) => dog.id);
  await createPlannedWalk(host, { ...input, visibility, dogIds });
  for (const friendId of inviteeIds) {
    await setWalkInvitation(host, { walkId, friendId, isInvited: true });
  }
  for (const guestId of guestIds) {
    await setWalkParticipation(seed.getCallerContext(guestId, host.now), { walkId, isGoing: true });
  }
  if (walk.isCancelled) await cancelPlannedWalk(host, { walkId });
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  for (const [index, walk] of SEED_PLANNED_WALKS.entries()) await seedWalk(seed, walk, index);
}
