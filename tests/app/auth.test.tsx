import { screen } from '@testing-library/react-native';
import { signInWithPassword } from '../../apps/mobile/lib/auth/password-auth';
import { enterMailedCode } from '../support/app/auth-actions';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton, pressTab } from '../support/app/user-actions';
import { createId } from '../support/ids';
import { createDog, createOwner, createOwnerWithoutProof } from '../support/owners';
import { getWrongCode, readSignInCode } from '../support/sign-in-code';

const NEW_PASSWORD = 'correct horse battery';

function findTabs() {
  return screen.findByRole('button', { name: 'Community' });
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

  expect(await findTabs()).toBeOnTheScreen();
});

test('says that a code is wrong', async () => {
  const code = await requestCode(`${createId()}@example.com`);

  await enterText('6-digit code', getWrongCode(code));

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('asks a stored session without a mailbox proof for a code', async () => {
  const { email, password } = await createOwnerWithoutProof();
  const app = await renderApp();
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
  await screen.findByLabelText('6-digit code');
  await app.restartApp();

  await enterMailedCode(email);

  expect(await findTabs()).toBeOnTheScreen();
});

test('keeps the password that is entered at a first code sign-in', async () => {
  const owner = await createOwnerWithoutProof();
  await enterText('6-digit code', await requestCode(owner.email));
  await screen.findByText('This account has a password');
  await enterText('Password', owner.password);

  await pressButton('Continue');

  await findTabs();
  await expect(signInWithPassword(owner.firebase, owner)).resolves.toBeUndefined();
});

test('resets a password by code', async () => {
  const { email, firebase } = await createOwner();
  await renderApp();
  await enterText('Email', email);
  await pressButton('Forgot your password?');
  await pressButton('Email me a code');
  await enterMailedCode(email);
  await enterText('New password', NEW_PASSWORD);

  await pressButton('Save password');

  await findTabs();
  const signIn = signInWithPassword(firebase, { email, password: NEW_PASSWORD });
  await expect(signIn).resolves.toBeUndefined();
});

test('keeps its listeners after it changes the password', async () => {
  const owner = await createOwner();
  await renderApp({ owner });
  await pressTab('Profile');
  await pressButton('Change password');
  await pressButton('Email me a code');
  await enterMailedCode(owner.email);
  await enterText('New password', NEW_PASSWORD);
  await pressButton('Save password');
  await findTabs();

  await createDog(owner, { name: 'Canela' });

  expect(await screen.findByText('Canela')).toBeOnTheScreen();
});
