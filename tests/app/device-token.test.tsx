import { listPushTokens } from '@crosspaws/functions/notifications/push-tokens';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { signOutOfDevice } from '../../apps/mobile/lib/account/sign-out';
import * as sessionModule from '../../apps/mobile/lib/offline/session';
import { getAdminDb } from '../support/admin';
import { enterMailedCode } from '../support/app/auth-actions';
import { renderApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { enterText, pressButton } from '../support/app/user-actions';
import { createDog, createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;

function waitForTokenCount(expectedCount: number) {
  return waitFor(async () => {
    expect(await listPushTokens(getAdminDb(), [ana.uid])).toHaveLength(expectedCount);
  });
}

async function renderRegisteredApp() {
  const startSession = jest.spyOn(sessionModule, 'startSession').mockClear();
  const app = await renderApp({ owner: ana, notificationPermission: 'granted' });
  await waitForTokenCount(1);
  const [[session]] = startSession.mock.calls;
  return { app, signOut: () => runInAct(() => signOutOfDevice(session)) };
}

beforeEach(async () => {
  ana = await createOwner();
});

describe('the device token', () => {
  test('is registered once the first friend request has prompted for permission', async () => {
    const bruno = await createOwner({ displayName: 'Bruno' });
    const app = await renderApp({ owner: ana, notificationPermission: 'undetermined' });
    await app.openScreen('OwnerProfile', { ownerId: bruno.uid });
    await screen.findByRole('heading', { name: 'Bruno' });
    expect(app.services.pushSender.register).not.toHaveBeenCalled();

    await pressButton('Add friend');

    await waitForTokenCount(1);
  });

  test('is registered once a lost report has prompted for permission', async () => {
    await createDog(ana);
    const app = await renderApp({ owner: ana, notificationPermission: 'undetermined' });
    await app.openScreen('LostReportEditor', {});

    await pressButton('Post');

    await waitForTokenCount(1);
  });

  test('is registered once a vaccination with a due date has prompted for permission', async () => {
    const dog = await createDog(ana);
    const app = await renderApp({ owner: ana, notificationPermission: 'undetermined' });
    await app.openScreen('VaccinationEditor', { dogId: dog.id });
    await enterText('Vaccine', 'Rabies');
    await userEvent.press(screen.getByRole('radio', { name: '1 year' }));

    await pressButton('Save');

    await waitForTokenCount(1);
  });

  test('is registered when permission was granted in the system settings', async () => {
    const app = await renderApp({ owner: ana, notificationPermission: 'denied' });
    await app.setAppState('background');
    jest.spyOn(app.services.notifications, 'getPermission').mockResolvedValue('granted');

    await app.setAppState('active');

    await waitForTokenCount(1);
  });

  test('is removed from the server at sign-out', async () => {
    const { signOut } = await renderRegisteredApp();

    await signOut();

    await waitForTokenCount(0);
  });

  test('is registered again after a password change', async () => {
    const { app } = await renderRegisteredApp();
    await app.openScreen('ChangePassword');
    await pressButton('Email me a code');
    await enterMailedCode(ana.email);
    await enterText('New password', 'correct horse battery');

    await pressButton('Save password');

    await screen.findByRole('button', { name: 'Community' });
    await waitForTokenCount(1);
  });

  test('is unregistered with the platform during an offline sign-out', async () => {
    const { app, signOut } = await renderRegisteredApp();
    await app.setOnline(false);

    await signOut();

    await waitFor(() => expect(app.services.pushSender.unregisterDevice).toHaveBeenCalled());
  });

  test('is removed from the server at the first connection after an offline sign-out', async () => {
    const { app, signOut } = await renderRegisteredApp();
    await app.setOnline(false);
    await signOut();
    await app.restartApp();

    await app.setOnline(true);

    await waitForTokenCount(0);
  });
});
