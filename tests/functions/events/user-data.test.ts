import { eventCollection } from '@crosspaws/domain/events/event';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import { eventsUserData } from '@crosspaws/functions/events/user-data';
import { getAdminDb, readDocument } from '../../support/admin';
import { createEventsData } from '../../support/fixtures/events';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

async function createOwnerWithEvents() {
  const [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
  return { owner, otherOwner, ...(await createEventsData(owner, otherOwner)) };
}

it('exports the events of which the user is a member', async () => {
  const { owner, hostedEvent, joinedEvent } = await createOwnerWithEvents();

  const data = await eventsUserData.exportData(createTestContext(), owner.uid);

  expect(data).toMatchObject({
    events: [{ id: hostedEvent.id }],
    joinedEvents: [{ id: joinedEvent.id }],
  });
});

it('leaves a deleted uid in no event', async () => {
  const { owner } = await createOwnerWithEvents();

  await eventsUserData.deleteData(createTestContext(), owner.uid);

  const events = listData(await getCollection(getAdminDb(), eventCollection).get());
  expect(JSON.stringify(events)).not.toContain(owner.uid);
});

it('frees the seat of a deleted user', async () => {
  const { owner, joinedEvent } = await createOwnerWithEvents();

  await eventsUserData.deleteData(createTestContext(), owner.uid);

  expect(await readDocument(eventCollection, joinedEvent.id)).toMatchObject({ status: 'open' });
});

it('notifies the attendees of a deleted host', async () => {
  const { owner, otherOwner, hostedEvent } = await createOwnerWithEvents();

  await eventsUserData.deleteData(createTestContext(), owner.uid);

  expect(await listNotifiedUids(hostedEvent.id, 'event-cancelled')).toEqual([otherOwner.uid]);
});
