import { DAY_MS } from '@crosspaws/domain/core/time';
import {
  cancelEventContract,
  eventCollection,
  updateEventContract,
} from '@crosspaws/domain/events/event';
import { closeEndedEvents } from '@crosspaws/functions/events/close-event';
import { readDocument } from '../../support/admin';
import { createEvent, joinEvent } from '../../support/fixtures/events';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let host: TestOwner;
let guest: TestOwner;

beforeAll(async () => {
  [host, guest] = await Promise.all([createOwner(), createOwner()]);
});

async function createAttendedEvent(capacity: number | null = null) {
  const event = await createEvent(host, { capacity });
  await joinEvent(guest, event.id);
  return event;
}

describe('updateEvent', () => {
  test('reopens a full event when its capacity grows', async () => {
    const event = await createAttendedEvent(1);

    await host.call(updateEventContract, { id: event.id, changes: { capacity: 2 } });

    expect(await readDocument(eventCollection, event.id)).toMatchObject({
      status: 'open',
      attendeeIds: [guest.uid],
    });
  });

  test('rejects a capacity below the attendee count', async () => {
    const event = await createAttendedEvent();
    await joinEvent(await createOwner(), event.id);

    await expect(
      host.call(updateEventContract, { id: event.id, changes: { capacity: 1 } }),
    ).rejects.toMatchObject({
      code: 'capacity-below-attendance',
    });
  });

  test('notifies an attendee once of a retried edit', async () => {
    const edit = { id: (await createAttendedEvent()).id, changes: { title: 'Beach day' } };

    await host.call(updateEventContract, edit);
    await host.call(updateEventContract, edit);

    expect(await listNotifiedUids(edit.id, 'event-edited')).toEqual([guest.uid]);
  });

  test('rejects an edit of a cancelled event', async () => {
    const event = await createEvent(host);
    await host.call(cancelEventContract, { eventId: event.id });

    await expect(
      host.call(updateEventContract, { id: event.id, changes: { title: 'Beach day' } }),
    ).rejects.toMatchObject({ code: 'event-closed' });
  });
});

describe('cancelEvent', () => {
  test('notifies an attendee once when it is retried', async () => {
    const { id: eventId } = await createAttendedEvent();

    await host.call(cancelEventContract, { eventId });
    await host.call(cancelEventContract, { eventId });

    expect(await listNotifiedUids(eventId, 'event-cancelled')).toEqual([guest.uid]);
  });

  test('rejects a caller who is not the host', async () => {
    const { id: eventId } = await createAttendedEvent();

    await expect(guest.call(cancelEventContract, { eventId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test('marks an ended event as past', async () => {
  const event = await createEvent(host, { startAt: Date.now() - DAY_MS });

  await closeEndedEvents(createTestContext());

  expect(await readDocument(eventCollection, event.id)).toMatchObject({ status: 'past' });
});
