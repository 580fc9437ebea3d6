import { movePoint } from '@crosspaws/domain/geo/point';
import { screen, waitFor } from '@testing-library/react-native';
import { shareLocation } from '../../apps/mobile/lib/presence/sharing';
import { stopSharing } from '../../apps/mobile/lib/presence/stop-sharing';
import { startWalk } from '../../apps/mobile/lib/walking/start-walk';
import { usePresenceStore } from '../../apps/mobile/stores/presence-store';
import { renderApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { pressButton } from '../support/app/user-actions';
import { slideToEndWalk } from '../support/app/walk-actions';
import { createDog, createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import { readPresence, writeDogPresence } from '../support/presence';
import { waitUntil } from '../support/wait-until';

async function renderWalkingApp() {
  const owner = await createOwner();
  const dog = await createDog(owner);
  const position = getIsolatedPoint();
  const app = await renderApp({ owner, position });
  const session = { uid: owner.uid, services: app.services };
  await runInAct(() => startWalk(session, { destination: null }));

  /** Keeps emitting fixes, as a phone does: alerts pause 30 s after the latest one. */
  function waitWithFixes(check: () => void) {
    return waitUntil(async () => {
      await app.location.emitFix(position);
      check();
    });
  }

  return { app, session, dog, position, waitWithFixes };
}

test('vibrates when a dog comes out close by', async () => {
  const { app, position, waitWithFixes } = await renderWalkingApp();

  await writeDogPresence(movePoint(position, 100, 0));

  await waitWithFixes(() =>
    expect(app.services.system.playWarningVibration).toHaveBeenCalledTimes(1),
  );
});

test('notifies a locked phone when a dog comes out close by', async () => {
  const { app, position, waitWithFixes } = await renderWalkingApp();
  await app.setAppState('background');

  await writeDogPresence(movePoint(position, 100, 0), { name: 'Rex' });

  await waitWithFixes(() =>
    expect(app.notifications.alerts).toMatchObject([{ title: 'Rex is close' }]),
  );
});

test('deletes Presence after a restart for a stop made offline', async () => {
  const { app, session, dog } = await renderWalkingApp();
  await runInAct(() => shareLocation(session, { dogIds: [dog.id], visibility: 'public' }));
  await app.setOnline(false);
  await runInAct(() => stopSharing(session));
  await app.restartApp();
  expect(await readPresence(session)).toBeDefined();

  await app.setOnline(true);

  await waitFor(async () => expect(await readPresence(session)).toBeUndefined());
});

describe('the summary', () => {
  async function endWalkNearDog() {
    const { position, waitWithFixes } = await renderWalkingApp();
    await writeDogPresence(movePoint(position, 400, 0), { name: 'Rex' });
    await waitWithFixes(() => expect(usePresenceStore.getState().presences).toHaveLength(1));
    await slideToEndWalk();
  }

  test('listens to no dogs', async () => {
    await endWalkNearDog();

    await waitFor(() => expect(usePresenceStore.getState().presences).toEqual([]));
  });

  test('returns to a map with the nearby dogs', async () => {
    await endWalkNearDog();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Rex/ })).toBeOnTheScreen();
  });
});

test('says in the summary that a stop has not reached the server', async () => {
  const { app, session, dog } = await renderWalkingApp();
  await runInAct(() => shareLocation(session, { dogIds: [dog.id], visibility: 'public' }));
  await app.setOnline(false);

  await slideToEndWalk();

  expect(
    await screen.findByText(/^Alerts are off\. .*others may see your last position/),
  ).toBeOnTheScreen();
});
