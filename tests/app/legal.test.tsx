import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { pressButton, pressTab } from '../support/app/user-actions';
import { createOwner } from '../support/owners';

function findPolicy() {
  return screen.findByRole('heading', { name: 'How long we keep it' });
}

async function openHelpFromSignIn() {
  const { services } = await renderApp();
  await pressButton('Help');
  return services;
}

test('the privacy policy opens from sign-in', async () => {
  await renderApp();

  await pressButton('Privacy policy');

  expect(await findPolicy()).toBeOnTheScreen();
});

test('the privacy policy opens from the profile', async () => {
  await renderApp({ owner: await createOwner() });
  await pressTab('Profile');

  await pressButton('Privacy policy');

  expect(await findPolicy()).toBeOnTheScreen();
});

test('a deletion request opens the configured page', async () => {
  const { system, links } = await openHelpFromSignIn();

  await pressButton(/Request account deletion/);

  expect(system.openUrl).toHaveBeenCalledWith(links.deletionUrl);
});

test('a support message goes to the configured address', async () => {
  const { system, links } = await openHelpFromSignIn();

  await pressButton(/Write to support/);

  expect(system.openUrl).toHaveBeenCalledWith(`mailto:${links.supportEmail}`);
});

test('the support address is copied on a phone with no mail app', async () => {
  const { system, links } = await openHelpFromSignIn();
  jest.mocked(system.openUrl).mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressButton(/Write to support/);

  await waitFor(() => expect(system.copyText).toHaveBeenCalledWith(links.supportEmail));
});
