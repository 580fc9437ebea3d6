import { savedPlaceCollection } from '@crosspaws/domain/saved-places/saved-place';
import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { createSavedPlace } from '../support/fixtures/saved-places';
import { createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';

test('pins a named place where the map was long-pressed', async () => {
  const point = getIsolatedPoint();
  const app = await renderApp({ owner: await createOwner() });

  await app.map.longPress(point);
  await enterText('Name', ' Beach ');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Walk to Beach' });
  expect(app.map.getMarkers().map((marker) => marker.point)).toContainEqual(
    expect.objectContaining(point),
  );
});

test('offers to save a long-pressed point while the picker is open', async () => {
  const app = await renderApp({ owner: await createOwner() });
  await pressButton('Start a walk');
  await screen.findByText('A loop from here');

  await app.map.longPress(getIsolatedPoint());

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('lists a place renamed offline as waiting', async () => {
  const owner = await createOwner();
  await createSavedPlace(owner, { name: 'Beach' });
  const app = await renderApp({ owner });
  await app.openScreen('SavedPlaces');
  await pressButton('Edit Beach');
  await app.setOnline(false);

  await enterText('Name', 'Playa Ramírez');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit Playa Ramírez' })).toHaveTextContent(
    /Waiting for connection/,
  );
});

test('deletes a place after confirmation', async () => {
  const owner = await createOwner();
  const place = await createSavedPlace(owner, { name: 'Beach' });
  const app = await renderApp({ owner });
  await app.openScreen('SavedPlaces');
  await pressButton('Edit Beach');

  await pressButton('Delete place');
  await app.dialogs.confirm();

  await screen.findByRole('heading', { name: 'No saved places yet' });
  await waitFor(async () =>
    expect(await readDocument(savedPlaceCollection, place.id)).toBeUndefined(),
  );
});
