import { eventCollection } from '@crosspaws/domain/events/event';
import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { createEvent, joinEvent } from '../support/fixtures/events';
import { createOwner } from '../support/owners';

async function openEventWithCapacityTwo(attendeeCount: number) {
  const host = await createOwner();
  const event = await createEvent(host, { title: 'Recall class', capacity: 2 });
  for (let index = 0; index < attendeeCount; index++)
    await joinEvent(await createOwner(), event.id);
  const owner = await createOwner({ home: host.home });
  const app = await renderApp({ owner, position: owner.home });
  await app.openScreen('Tabs', { screen: 'Events' });
  await pressButton(/Recall class/);
  return { app, owner, event };
}

test('tells a third user who joins that the event is full', async () => {
  const { app } = await openEventWithCapacityTwo(2);

  await pressButton('Join');

  await waitFor(() =>
    expect(app.dialogs.messages).toMatchObject([{ title: 'This event is full.' }]),
  );
  expect(await screen.findByRole('heading', { name: '2 of 2 going' })).toBeOnTheScreen();
});

test('admits a second user', async () => {
  const { owner, event } = await openEventWithCapacityTwo(1);

  await pressButton('Join');

  await screen.findByRole('button', { name: 'Leave', busy: false });
  await waitFor(async () =>
    expect((await readDocument(eventCollection, event.id))?.attendeeIds).toContain(owner.uid),
  );
});
