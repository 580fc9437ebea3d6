import { DAY_MS } from '@crosspaws/domain/core/time';
import { eventCollection, setEventAttendanceContract } from '@crosspaws/domain/events/event';
import { setBlockContract } from '@crosspaws/domain/moderation/block';
import { readDocument } from '../../support/admin';
import { createEvent, joinEvent } from '../../support/fixtures/events';
import { blockOwner } from '../../support/fixtures/moderation';
import { listNotifiedUids } from '../../support/fixtures/notifications';
import { createBlock, createOwner, type TestOwner } from '../../support/owners';

let host: TestOwner;
let guest: TestOwner;

beforeEach(async () => {
  [host, guest] = await Promise.all([createOwner(), createOwner()]);
});

test('admits exactly 2 of 20 simultaneous joins on capacity 2', async () => {
  const { id: eventId } = await createEvent(host, { capacity: 2 });
  const owners = await Promise.all(Array.from({ length: 20 }, () => createOwner()));

  const results = await Promise.allSettled(
    owners.map((owner) => owner.call(setEventAttendanceContract, { eventId, isGoing: true })),
  );

  const admittedOwners = owners.filter((_owner, index) => results[index].status === 'fulfilled');
  const rejections = results.filter((result) => result.status === 'rejected');
  const event = await readDocument(eventCollection, eventId);
  expect(rejections.map(({ reason }) => reason.message)).toEqual(
    Array(18).fill('This event is full.'),
  );
  expect(event?.attendeeIds.sort()).toEqual(admittedOwners.map(({ uid }) => uid).sort());
});

test('accepts a retry of the join that filled the event', async () => {
  const event = await createEvent(host, { capacity: 1 });
  await joinEvent(guest, event.id);

  await joinEvent(guest, event.id);

  expect(await readDocument(eventCollection, event.id)).toMatchObject({
    status: 'full',
    attendeeIds: [guest.uid],
  });
});

test('reopens a full event when an attendee leaves', async () => {
  const { id: eventId } = await createEvent(host, { capacity: 1 });
  await joinEvent(guest, eventId);

  await guest.call(setEventAttendanceContract, { eventId, isGoing: false });

  expect(await readDocument(eventCollection, eventId)).toMatchObject({
    status: 'open',
    memberIds: [host.uid],
  });
});

test('notifies the host of a join', async () => {
  const event = await createEvent(host);

  await joinEvent(guest, event.id);

  expect(await listNotifiedUids(event.id, 'event-joined')).toEqual([host.uid]);
});

test('rejects a join after the event has ended', async () => {
  const event = await createEvent(host, { startAt: Date.now() - DAY_MS });

  await expect(joinEvent(guest, event.id)).rejects.toMatchObject({ code: 'event-closed' });
});

test('rejects a join by a blocked owner', async () => {
  const event = await createEvent(host);
  await createBlock(host, guest);

  await expect(joinEvent(guest, event.id)).rejects.toMatchObject({ code: 'blocked' });
});

test('removes an attendee who blocks the host', async () => {
  const event = await createEvent(host, { capacity: 1 });
  await joinEvent(guest, event.id);

  await guest.call(setBlockContract, { ownerId: host.uid, isBlocked: true });

  expect(await readDocument(eventCollection, event.id)).toMatchObject({
    status: 'open',
    attendeeIds: [],
  });
});

test('keeps no attendee whose join raced a block', async () => {
  const event = await createEvent(host);

  await Promise.allSettled([joinEvent(guest, event.id), blockOwner(host, guest)]);

  expect(await readDocument(eventCollection, event.id)).toMatchObject({ attendeeIds: [] });
});

test('does not let the host leave', async () => {
  const { id: eventId } = await createEvent(host);

  await expect(
    host.call(setEventAttendanceContract, { eventId, isGoing: false }),
  ).rejects.toMatchObject({ code: 'host-cannot-leave' });
});
