import { HOME_AREA_STEP_DEG, setHomeAreaContract } from '@crosspaws/domain/account/home-area';
import { profileCollection } from '@crosspaws/domain/account/profile';
import { settingsCollection } from '@crosspaws/domain/account/settings';
import { getDistanceM, roundPoint } from '@crosspaws/domain/geo/point';
import { screen, waitFor } from '@testing-library/react-native';
import { getAdminAuth, getAdminDb, readDocument, writeDocument } from '../support/admin';
import { enterMailedCode } from '../support/app/auth-actions';
import { renderApp } from '../support/app/render-app';
import { chooseOption, enterText, pressButton } from '../support/app/user-actions';
import { buildProfile } from '../support/documents';
import { createId } from '../support/ids';
import { getIsolatedPoint } from '../support/points';
import { waitUntil } from '../support/wait-until';

/** Signs up and completes the name step. Returns the new uid. */
async function signUp(displayName = 'Ana'): Promise<string> {
  const email = `${createId()}@example.com`;
  await pressButton('Create an account');
  await enterText('Email', email);
  await enterText('Password', 'correct horse battery');
  await pressButton('Sign up');
  await enterMailedCode(email);
  await enterText('Display name', displayName);
  await pressButton('Continue');
  const { uid } = await getAdminAuth().getUserByEmail(email);
  return uid;
}

function findLocationStep() {
  return screen.findByRole('heading', { name: "See who's out nearby" });
}

async function continueToPrompt(): Promise<void> {
  await findLocationStep();
  await pressButton('Continue');
}

async function setHomeAtCurrentPosition(): Promise<void> {
  await continueToPrompt();
  await pressButton('Set home area');
}

function findDogStep() {
  return screen.findByRole('heading', { name: 'Add your first dog' });
}

test('opens the tabs after a new user skips the first dog', async () => {
  await renderApp({ locationPermission: 'undetermined' });
  await signUp();
  await setHomeAtCurrentPosition();

  await pressButton('Skip for now');

  expect(await screen.findByRole('button', { name: 'Community' })).toBeOnTheScreen();
});

test('stores the display name without surrounding spaces', async () => {
  await renderApp();

  const uid = await signUp('  María José ');

  await findLocationStep();
  await waitFor(async () =>
    expect(await readDocument(profileCollection, uid)).toMatchObject({ displayName: 'María José' }),
  );
});

test('offers only Continue before the location prompt', async () => {
  await renderApp({ locationPermission: 'undetermined' });
  await signUp();

  await findLocationStep();

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

test("starts the home pin at the user's position", async () => {
  const position = getIsolatedPoint();
  const app = await renderApp({ position, locationPermission: 'undetermined' });
  await signUp();

  await continueToPrompt();

  await screen.findByRole('heading', { name: 'Where is home?' });
  await waitFor(() =>
    expect(app.map.getCircles()).toEqual([expect.objectContaining({ center: position })]),
  );
});

test('saves the home under the pin while the camera has not come to rest', async () => {
  const home = getIsolatedPoint();
  const app = await renderApp();
  const uid = await signUp();
  await continueToPrompt();
  await screen.findByRole('heading', { name: 'Where is home?' });

  await app.map.startGesture();
  await app.map.moveCamera({ center: home, zoom: 16 });
  await pressButton('Set home area');

  await findDogStep();
  await waitFor(async () => {
    const settings = await readDocument(settingsCollection, uid);
    expect(settings?.homeArea).toEqual(roundPoint(home, HOME_AREA_STEP_DEG));
  });
});

describe('after a refusal of location', () => {
  const MONTEVIDEO = { lat: -34.9, lng: -56.16 };

  async function refuseLocation(position = getIsolatedPoint()) {
    const app = await renderApp({ position, locationPermission: 'undetermined' });
    app.location.setPromptResult('denied');
    const uid = await signUp();
    await continueToPrompt();
    await screen.findByRole('button', { name: 'Set home area', disabled: true });
    return { app, uid };
  }

  test('the map starts at the bundled city', async () => {
    const { app } = await refuseLocation();

    expect(getDistanceM(app.map.getCircles()[0].center, MONTEVIDEO)).toBeLessThan(2000);
  });

  test('the user chooses the home area on the map', async () => {
    const home = getIsolatedPoint();
    const { app, uid } = await refuseLocation();

    await app.map.changeViewport({ center: home, zoom: 16 });
    await pressButton('Set home area');

    await findDogStep();
    await waitFor(async () => {
      const settings = await readDocument(settingsCollection, uid);
      expect(settings?.homeArea).toEqual(roundPoint(home, HOME_AREA_STEP_DEG));
    });
  });

  test('Back returns to the explanation', async () => {
    await refuseLocation();

    await pressButton('Back');

    expect(await findLocationStep()).toBeOnTheScreen();
  });

  test('"Use my location" moves the pin once it is allowed', async () => {
    const position = getIsolatedPoint();
    const { app } = await refuseLocation(position);
    app.location.setPromptResult('granted');

    await pressButton('Use my location');

    await screen.findByRole('button', { name: 'Set home area', disabled: false });
    expect(app.map.getCamera()).toMatchObject({ center: position });
  });

  test('"Use my location" offers the settings while it is denied', async () => {
    const { app } = await refuseLocation();

    await pressButton('Use my location');
    await app.dialogs.confirm();

    expect(app.services.system.openSettings).toHaveBeenCalled();
  });
});

test('finishes when the reply to setHomeArea is lost', async () => {
  const app = await renderApp();
  await signUp();
  app.loseNextReply(setHomeAreaContract);

  await setHomeAtCurrentPosition();
  await pressButton('Skip for now');

  expect(await screen.findByRole('button', { name: 'Community' })).toBeOnTheScreen();
});

test('finishes after a retry of a home area that failed in the outbox', async () => {
  const app = await renderApp();
  const uid = await signUp();
  await continueToPrompt();
  await app.setOnline(false);
  await pressButton('Set home area');
  await findDogStep();
  await getAdminDb().collection(profileCollection.path).doc(uid).delete();
  await app.setOnline(true);
  await screen.findByRole('alert');
  await writeDocument(profileCollection, buildProfile(uid));

  await pressButton('Try again');
  await pressButton('Skip for now');

  expect(await screen.findByRole('button', { name: 'Community' })).toBeOnTheScreen();
});

test('saves the first dog', async () => {
  const app = await renderApp();
  const uid = await signUp();
  await setHomeAtCurrentPosition();

  await pressButton('Add a dog');
  await enterText('Name', 'Luna');
  await chooseOption('Medium');
  await chooseOption('Female');
  await pressButton(/^Birth date/);
  await app.datePicker.pickDate(new Date(2021, 2, 14));
  await pressButton('Save');

  await waitUntil(async () => {
    const dogs = await getAdminDb().collection('dogs').where('ownerId', '==', uid).get();
    expect(dogs.docs.map((dog) => dog.data())).toMatchObject([
      { name: 'Luna', birthDate: '2021-03-14' },
    ]);
  });
});

test('keeps the display name when the app restarts during onboarding', async () => {
  const app = await renderApp();
  await signUp('Bruno');
  await findLocationStep();

  await app.restartApp();

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Bruno');
});
