import { DAY_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { eventSummaryCollection } from '@crosspaws/domain/events/event';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import { walkSummaryCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import type { Migration } from '@crosspaws/functions/migrations/migration';
import {
  eventSummaryMigration,
  walkAudienceMigration,
} from '@crosspaws/functions/migrations/version-2/gatherings';
import { getAdminDb, readDocument } from '../../support/admin';
import { dumpDatabase, findMentions, isolateDatabase } from '../../support/isolated-database';
import { createTestContext } from '../../support/server-context';

const START_AT = Date.now() + DAY_MS;
const GATHERING = {
  ...toLocated({ lat: -34.9, lng: -56.16 }),
  hostId: 'host',
  createdAt: 0,
  parkId: null,
  placeName: null,
  startAt: START_AT,
  durationMin: 60,
  endAt: START_AT + 60 * MINUTE_MS,
  note: '',
};
const WALK = {
  ...GATHERING,
  dogIds: [],
  visibility: 'friends',
  status: 'planned',
  participantIds: ['host', 'guest'],
  inviteeIds: ['invitee'],
  viewerIds: ['host', 'guest', 'invitee', 'other-friend'],
};
const EVENT = {
  ...GATHERING,
  type: 'meetup',
  title: 'Picnic',
  capacity: null,
  status: 'open',
  attendeeIds: ['guest'],
  memberIds: ['host', 'guest'],
};

isolateDatabase();

async function runMigration(migration: Migration): Promise<void> {
  const { docs } = await getAdminDb().collection(migration.collectionPath).get();
  for (const snapshot of docs) await migration.migrateDocument(createTestContext(), snapshot);
}

async function migrateGatherings(): Promise<void> {
  await runMigration(walkAudienceMigration);
  await runMigration(eventSummaryMigration);
}

beforeAll(async () => {
  const db = getAdminDb();
  await db.doc('plannedWalks/upcoming').set({ ...WALK, id: 'upcoming' });
  await db.doc('plannedWalks/past').set({ ...WALK, id: 'past', startAt: 1, endAt: 2 });
  await db.doc('events/picnic').set({ ...EVENT, id: 'picnic' });
  await migrateGatherings();
});

test("leaves the host's friend list in no walk", async () => {
  const mentions = findMentions(await dumpDatabase(), 'other-friend');

  expect(mentions.map(({ path }) => path)).toEqual(['agendaRevisions/other-friend']);
});

test('keeps an unanswered invitation', async () => {
  expect(await readDocument(invitationCollection, 'upcoming_invitee')).toBeDefined();
});

test('schedules the reminder of an upcoming walk', async () => {
  const walk = await getAdminDb().doc('plannedWalks/upcoming').get();

  expect(walk.get('remindAt')).toBe(START_AT - 30 * MINUTE_MS);
});

test('publishes the summary of an upcoming walk', async () => {
  expect(await readDocument(walkSummaryCollection, 'upcoming')).toMatchObject({
    participantIds: ['host'],
    unnamedGuestCount: 1,
  });
});

test('publishes no summary of a past walk', async () => {
  expect(await readDocument(walkSummaryCollection, 'past')).toBeUndefined();
});

test('publishes the summary of an upcoming event', async () => {
  expect(await readDocument(eventSummaryCollection, 'picnic')).toMatchObject({
    attendeeIds: [],
    unnamedGuestCount: 1,
  });
});

test('changes nothing when it runs again', async () => {
  const documents = await dumpDatabase();

  await migrateGatherings();

  expect(await dumpDatabase()).toEqual(documents);
});
