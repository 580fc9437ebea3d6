import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton, pressTab } from '../support/app/user-actions';
import { createEvent, joinEvent } from '../support/fixtures/events';
import { createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';

test('creates an event at a map pin', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await app.openScreen('EventEditor', {});
  await enterText('Title', 'Beach day');
  await enterText('Capacity (optional)', ' 8 ');
  await pressButton('Place, Choose a place');
  await pressButton(/Choose on the map/);
  await app.map.press(getIsolatedPoint());
  await pressButton('Use this spot');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: '0 of 8 going' })).toBeOnTheScreen();
});

test('lists events around a first fix that arrives after leaving the map', async () => {
  const host = await createOwner();
  await createEvent(host, { title: 'Beach day' });
  const owner = await createOwner();
  const app = await renderApp({ owner, position: host.home, locationPermission: 'denied' });
  await pressTab('Events');

  app.location.setPermission('granted');
  await app.setAppState('active');

  expect(await screen.findByRole('button', { name: /Beach day/ })).toBeOnTheScreen();
});

test('lists only joined events under Going', async () => {
  const host = await createOwner();
  const owner = await createOwner({ home: host.home });
  const joinedEvent = await createEvent(host, { title: 'Beach day' });
  await createEvent(host, { title: 'Recall class' });
  await joinEvent(owner, joinedEvent.id);
  await renderApp({ owner, position: owner.home });
  await pressTab('Events');
  await screen.findByRole('button', { name: /Recall class/ });

  await userEvent.press(screen.getByRole('radio', { name: 'Going' }));

  expect(await screen.findByRole('button', { name: /Beach day/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Recall class/ })).not.toBeOnTheScreen();
});

test('lists an event that was joined offline under Going', async () => {
  const host = await createOwner();
  await createEvent(host, { title: 'Beach day' });
  const app = await renderApp({ owner: await createOwner(), position: host.home });
  await pressTab('Events');
  await pressButton(/Beach day/);
  await screen.findByRole('button', { name: 'Join', disabled: false, busy: false });
  await app.setOnline(false);
  await pressButton('Join');
  await pressButton('Back');

  await userEvent.press(await screen.findByRole('radio', { name: 'Going' }));

  expect(await screen.findByRole('button', { name: /Beach day/ })).toBeOnTheScreen();
});

test('cancels an event after confirmation', async () => {
  const host = await createOwner();
  const event = await createEvent(host);
  const app = await renderApp({ owner: host });
  await app.openScreen('Event', { eventId: event.id });

  await pressButton('Cancel event');
  await app.dialogs.confirm();

  expect(await screen.findByText('This event was cancelled.')).toBeOnTheScreen();
});
