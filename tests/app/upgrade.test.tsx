import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { z } from 'zod';
import { getUserStorageKey, listStorageKeys } from '../../apps/mobile/lib/offline/storage-keys';
import { useUpgradeStore } from '../../apps/mobile/stores/upgrade-store';
import { DEMO_POSITION } from '../../dev/seed/logins';
import { enterMailedCode } from '../support/app/auth-actions';
import { renderApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { enterText, pressButton } from '../support/app/user-actions';
import { findEndWalkControl, getLinePoints } from '../support/app/walk-actions';
import {
  getVersion1Credentials,
  migrateVersion1Server,
  readVersion1Fixture,
  restoreVersion1Server,
} from '../support/format-versions/version-1';
import { dumpDatabase, findMentions } from '../support/isolated-database';
import { createOwner } from '../support/owners';

const REFUSED_TEXT = 'Comment on a deleted post';
const DELIVERY_TIMEOUT_MS = 120_000;

const entrySchema = z.object({
  errorCode: z.string().nullable(),
  write: z.object({ text: z.string() }),
});

function isOutboxKey(key: string): boolean {
  return key.includes('/outbox/');
}

async function readOutboxEntries(uid: string) {
  const pairs = await AsyncStorage.multiGet(
    await listStorageKeys(getUserStorageKey(uid, 'outbox/')),
  );
  return pairs.map(([, json]) => entrySchema.parse(JSON.parse(json ?? '')));
}

/** A migrated server and a signed-in phone with the version 1 values that `includesKey` selects. */
async function restoreVersion1(includesKey: (key: string) => boolean) {
  const fixture = readVersion1Fixture();
  await restoreVersion1Server(fixture);
  await migrateVersion1Server(fixture);
  const { email, password } = getVersion1Credentials(fixture, fixture.ownerId);
  const app = await renderApp({ position: DEMO_POSITION, files: fixture.phoneFiles });
  await signInWithEmailAndPassword(app.services.firebase.auth, email, password);
  await screen.findByLabelText('6-digit code');
  await AsyncStorage.multiSet(
    Object.entries(fixture.phoneStorage).filter(([key]) => includesKey(key)),
  );

  async function openUpdatedApp(): Promise<void> {
    await app.restartApp();
    await enterMailedCode(email);
  }
  return { app, uid: fixture.ownerId, idSuffix: fixture.idSuffix, openUpdatedApp };
}

describe('after an update from version 1', () => {
  test('delivers every unsent write that the server had not refused', async () => {
    const { uid, idSuffix, openUpdatedApp } = await restoreVersion1(isOutboxKey);
    const texts = (await readOutboxEntries(uid)).map(({ write }) => write.text);

    await openUpdatedApp();

    await waitFor(
      async () =>
        expect(
          (await readOutboxEntries(uid)).filter(({ errorCode }) => errorCode === null),
        ).toEqual([]),
      { timeout: DELIVERY_TIMEOUT_MS },
    );
    expect(await readOutboxEntries(uid)).toEqual([
      { errorCode: 'not-found', write: { text: REFUSED_TEXT } },
    ]);
    const documents = findMentions(await dumpDatabase(), idSuffix);
    expect(texts.filter((text) => findMentions(documents, text).length === 0)).toEqual([
      REFUSED_TEXT,
    ]);
  });

  test('continues the running walk on its route', async () => {
    const { app, openUpdatedApp } = await restoreVersion1((key) => !isOutboxKey(key));

    await openUpdatedApp();

    await findEndWalkControl();
    expect(getLinePoints(app, 'route-remaining').length).toBeGreaterThan(2);
    expect(app.services.errorReporter.report).not.toHaveBeenCalled();
  });

  test('keeps the preferences', async () => {
    const { app, openUpdatedApp } = await restoreVersion1((key) => key === 'preferences');
    await openUpdatedApp();

    await app.openScreen('Preferences');

    expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
  });
});

test('keeps its unsent writes while the server requires an update', async () => {
  const owner = await createOwner();
  const app = await renderApp({ owner });
  await app.setOnline(false);
  await app.openScreen('ProfileEditor');
  await enterText('Display name', 'Ana María');
  await pressButton('Save');
  await waitFor(async () => expect(await readOutboxEntries(owner.uid)).toHaveLength(1));

  await runInAct(() => useUpgradeStore.setState({ isUpdateRequired: true }));
  await app.setOnline(true);
  await pressButton('Get the update');

  expect(app.services.system.openUrl).toHaveBeenCalledWith(app.services.links.storeUrl);
  expect(await readOutboxEntries(owner.uid)).toEqual([
    { errorCode: null, write: { text: 'Ana María' } },
  ]);
});
