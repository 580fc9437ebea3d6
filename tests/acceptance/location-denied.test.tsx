import { roundPoint } from '@crosspaws/domain/geo/point';
import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { createDog, createOwner, type TestOwner } from '../support/owners';

let owner: TestOwner;
let app: TestApp;

beforeEach(async () => {
  owner = await createOwner();
  await createDog(owner);
  app = await renderApp({ owner, locationPermission: 'denied' });
  await screen.findByRole('alert', { name: /Location is off/ });
});

test('centres the map on the home area', () => {
  expect(app.map.getCamera()).toMatchObject({ center: roundPoint(owner.home, 0.01) });
});

test('disables everything that needs a position', async () => {
  expect(await screen.findByRole('switch', { name: 'Share my location' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Start a walk' })).toBeDisabled();
});

test('links to the system settings', async () => {
  await pressButton('Open settings');

  expect(app.services.system.openSettings).toHaveBeenCalledTimes(1);
});
