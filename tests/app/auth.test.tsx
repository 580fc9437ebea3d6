import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { backendAddresses } from '../support/backend-addresses';
import { createId } from '../support/ids';
import { createOwner } from '../support/owners';
import { getWrongCode, readSignInCode } from '../support/sign-in-code';
import { waitUntil } from '../support/wait-until';

const sentLinksSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), requestType: z.string() })),
});

/** The kinds of email that Firebase Authentication itself sent to `email`. */
async function listSentLinkTypes(email: string): Promise<string[]> {
  const { host, ports, projectId } = backendAddresses;
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  const { oobCodes } = sentLinksSchema.parse(await response.json());
  return oobCodes.filter((link) => link.email === email).map((link) => link.requestType);
}

async function requestCode(email: string): Promise<string> {
  await renderApp();
  await enterText('Email', email);
  await pressButton('Email me a code');
  return readSignInCode(email);
}

test('signs in as soon as a whole code is pasted', async () => {
  const owner = await createOwner();
  const code = await requestCode(owner.email);

  await enterText('6-digit code', `Your Crosspaws code is ${code}.`);

  expect(await screen.findByRole('button', { name: 'Community' })).toBeOnTheScreen();
});

test('says that a code is wrong', async () => {
  const code = await requestCode(`${createId()}@example.com`);

  await enterText('6-digit code', getWrongCode(code));

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('sends a verification email at password sign-up', async () => {
  const email = `${createId()}@example.com`;
  await renderApp();
  await pressButton('Create an account');
  await enterText('Email', email);
  await enterText('Password', 'correct horse battery');

  await pressButton('Sign up');

  await screen.findByLabelText('Display name');
  await waitUntil(async () => expect(await listSentLinkTypes(email)).toEqual(['VERIFY_EMAIL']));
});

test('sends a password reset email', async () => {
  const { email } = await createOwner();
  await renderApp();
  await enterText('Email', email);
  await pressButton('Forgot your password?');

  await pressButton('Send reset link');

  await screen.findByText('Check your email');
  expect(await listSentLinkTypes(email)).toEqual(['PASSWORD_RESET']);
});
