import { eventCollection, type EventRecord } from '@crosspaws/domain/events/event';
import { getDocumentRef } from '@crosspaws/functions/core/firestore';
import { cancelEvent } from '@crosspaws/functions/events/close-event';
import { setEventAttendance } from '@crosspaws/functions/events/event-attendance';
import { createEvent } from '@crosspaws/functions/events/save-event';
import type { SeedContext } from '../seed-context';
import { getAnnouncedAt, toGatheringInput, type SeedGathering } from './gatherings/gathering-input';

interface SeedEvent
  extends SeedGathering, Pick<EventRecord, 'type' | 'title' | 'capacity' | 'attendeeIds'> {
  isCancelled?: boolean;
}

export const SEED_EVENTS: SeedEvent[] = [
  {
    id: 'puppy-playtime',
    hostId: 'valentina',
    type: 'meetup',
    title: 'Puppy playtime',
    place: 'Instituto Interamericano',
    dayOffset: 0,
    hour: 17,
    durationMin: 60,
    capacity: 10,
    attendeeIds: ['paula', 'mateo', 'camila', 'tomas'],
    note: 'For young dogs with their first vaccinations, and patient older ones. Bring water.',
  },
  {
    id: 'recall-class',
    hostId: 'facundo',
    type: 'training',
    title: 'Recall for beginners',
    place: 'Parque General Líber Seregni',
    dayOffset: 1,
    hour: 10,
    durationMin: 60,
    capacity: 4,
    attendeeIds: ['nicolas', 'oscar', 'ines', 'lucia'],
    note: 'A small group, so that every dog gets a turn. Bring a long lead and soft treats.',
  },
  {
    id: 'rambla-pack',
    hostId: 'hernan',
    type: 'walk',
    title: 'Rambla pack walk',
    place: { lat: -34.9126, lng: -56.1464 },
    dayOffset: 1,
    hour: 18,
    durationMin: 90,
    capacity: null,
    attendeeIds: ['ana', 'diego', 'camila', 'santiago', 'rafael', 'florencia', 'julieta'],
    note: 'From Pocitos beach to the port of Buceo, about 5 km there and back. Leads on, please.',
  },
  {
    id: 'retriever-picnic',
    hostId: 'ana',
    type: 'meetup',
    title: "Biscuit's birthday picnic",
    place: 'Parque Villa Biarritz',
    dayOffset: 8,
    hour: 16,
    durationMin: 120,
    capacity: 12,
    attendeeIds: ['elena', 'gabriela'],
    note: 'There will be a cake for the dogs and another for us. Look for the yellow blanket.',
  },
  {
    id: 'agility-taster',
    hostId: 'martin',
    type: 'training',
    title: 'Agility taster',
    place: 'Parque José Enrique Rodo',
    dayOffset: 5,
    hour: 11,
    durationMin: 75,
    capacity: 6,
    attendeeIds: ['ana', 'natalia'],
    note: 'Low jumps and a tunnel. No experience needed.',
    isCancelled: true,
  },
  {
    id: 'loose-lead',
    hostId: 'facundo',
    type: 'training',
    title: 'Loose-lead walking',
    place: 'Parque General Líber Seregni',
    dayOffset: -6,
    hour: 10,
    durationMin: 60,
    capacity: 4,
    attendeeIds: ['ana', 'bruno', 'sofia'],
    note: 'Bring a harness and a hungry dog.',
  },
];

async function seedEvent(seed: SeedContext, event: SeedEvent, index: number): Promise<void> {
  const { id: eventId, hostId, type, title, capacity } = event;
  const { exists } = await getDocumentRef(seed.db, eventCollection, eventId).get();
  if (exists) return;

  const input = toGatheringInput(seed, event);
  const host = seed.getCallerContext(hostId, getAnnouncedAt(seed, input, index));
  await createEvent(host, { ...input, type, title, capacity });
  for (const attendeeId of event.attendeeIds) {
    await setEventAttendance(seed.getCallerContext(attendeeId, host.now), {
      eventId,
      isGoing: true,
    });
  }
  if (event.isCancelled) await cancelEvent(host, { eventId });
}

export async function seedFeature(seed: SeedContext): Promise<void> {
  for (const [index, event] of SEED_EVENTS.entries()) await seedEvent(seed, event, index);
}
