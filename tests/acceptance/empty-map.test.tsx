import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { createOwner } from '../support/owners';

beforeEach(async () => {
  await renderApp({ owner: await createOwner() });
});

test('says that no dogs are out', async () => {
  expect(await screen.findByText('No dogs out nearby right now.')).toBeOnTheScreen();
});

test('leads a new account from "Add your first dog" to the dog editor', async () => {
  await pressButton(/Add your first dog/);

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
