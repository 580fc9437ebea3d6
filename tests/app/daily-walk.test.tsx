import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { getPolylineLengthM } from '@crosspaws/domain/walking/polyline';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getAdminDb } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import {
  findEndWalkControl,
  getLinePoints,
  previewParkRoute,
  slideToEndWalk,
  startPreviewedWalk,
  startWalkWithoutDestination,
} from '../support/app/walk-actions';
import { createLostReport } from '../support/fixtures/lost-dogs';
import { createDog, createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import { moveWalker, readPresence } from '../support/presence';
import { createParkWalker, PARK_NAME } from '../support/walking/park-walker';

/** On a country road in the west of Montevideo. */
const RURAL_POSITION = { lat: -34.82, lng: -56.33 };

async function renderDogOwner() {
  const walker = await createParkWalker();
  await createDog(walker.owner, { name: 'Biscuit' });
  return { ...walker, app: await renderApp(walker) };
}

async function previewLoop(): Promise<void> {
  await pressButton('Start a walk');
  await pressButton('30-minute loop');
  await screen.findByText(/ · arrive /);
}

test('a new user starts a 30-minute loop in three taps', async () => {
  const { app, position } = await renderDogOwner();

  await previewLoop();
  await startPreviewedWalk('Start privately');

  const points = getLinePoints(app, 'route-remaining');
  expect(getPolylineLengthM(points)).toBeCloseTo(2500, -3);
  expect(getDistanceM(points[points.length - 1], position)).toBeLessThan(60);
});

test('"Another loop" previews a different one', async () => {
  const { app } = await renderDogOwner();
  await previewLoop();
  const firstPoints = getLinePoints(app, 'route-remaining');

  await pressButton('Another loop');

  await screen.findByText(/ · arrive /);
  expect(getLinePoints(app, 'route-remaining')).not.toEqual(firstPoints);
});

test('previews a route there and back where the streets allow no loop', async () => {
  await renderApp({ owner: await createOwner(), position: RURAL_POSITION });

  await previewLoop();

  expect(screen.getByRole('heading', { name: 'There and back' })).toBeOnTheScreen();
  expect(screen.getByText(/The streets here allow no loop/)).toBeOnTheScreen();
});

test('a shared walk to the park and back takes five actions', async () => {
  const { app, owner, position, route } = await renderDogOwner();
  // Friends only, because concurrent tests walk the same streets.
  await previewParkRoute();
  await pressButton(/With Biscuit/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Friends only' }));
  await pressButton('Done');
  await startPreviewedWalk();
  await slideToEndWalk();
  await pressButton('Done');

  await pressButton('Start a walk');
  await screen.findByRole('heading', { name: 'Recent' });
  await pressButton(new RegExp(PARK_NAME));
  await screen.findByText(/ · arrive /);
  await startPreviewedWalk();
  await screen.findByText('Friends only');
  await moveWalker(app, route.polyline[route.polyline.length - 1]);
  await screen.findByText(`You've arrived at ${PARK_NAME}`);
  await pressButton('Head back');
  await screen.findByText('To go');
  await moveWalker(app, position);
  await screen.findByText("You're back where you started");
  const presence = await readPresence(owner);
  await slideToEndWalk();

  expect(presence).toMatchObject({ isPublic: false, dogs: [{ name: 'Biscuit' }] });
  await waitFor(async () => expect(await readPresence(owner)).toBeUndefined());
});

test('"Start and share" publishes the first walk', async () => {
  const owner = await createOwner();
  await createDog(owner);
  await renderApp({ owner, position: getIsolatedPoint() });

  await startWalkWithoutDestination('Start and share');

  await screen.findByText('Sharing');
  expect(await readPresence(owner)).toMatchObject({ isPublic: true });
});

test('a missing dog is not preselected', async () => {
  const owner = await createOwner();
  await createDog(owner, { name: 'Luna' });
  await createLostReport(owner);
  await renderApp({ owner });

  await pressButton('Start a walk');
  await pressButton(/Just walk/);

  expect(await screen.findByText('With Luna')).toBeOnTheScreen();
});

test(`the preview of the park that the user is in says "You're here"`, async () => {
  const { owner, route } = await createParkWalker();
  await renderApp({ owner, position: route.polyline[route.polyline.length - 1] });

  await pressButton('Start a walk');
  await pressButton(new RegExp(PARK_NAME));

  await screen.findByRole('heading', { name: PARK_NAME });
  expect(await screen.findByText("You're here")).toBeOnTheScreen();
});

describe("the walk's menu", () => {
  async function startWalkWithLuna() {
    const walker = await createParkWalker();
    await createDog(walker.owner, { name: 'Biscuit' });
    await createDog(walker.owner, { name: 'Luna' });
    const app = await renderApp(walker);
    await pressButton('Start a walk');
    await pressButton(/Just walk/);
    await pressButton(/With /);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Biscuit' }));
    await pressButton('Done');
    await startPreviewedWalk('Start privately');
    return { ...walker, app };
  }

  async function chooseMenuItem(name: string): Promise<void> {
    await pressButton('More options');
    await pressButton(name);
  }

  test('gives the running walk a destination', async () => {
    const { app } = await startWalkWithLuna();

    await chooseMenuItem('Choose a destination');
    await pressButton(new RegExp(PARK_NAME));
    await screen.findByText(/ · arrive /);
    await pressButton('Go here instead');

    await findEndWalkControl();
    expect(getLinePoints(app, 'route-remaining').length).toBeGreaterThan(2);
  });

  test('opens Chats without ending the walk', async () => {
    const { app } = await startWalkWithLuna();

    await chooseMenuItem('Chats');

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
    expect(app.location.isTracking()).toBe(true);
  });

  test("prefills a lost report with the walker's position", async () => {
    const { app, owner, position } = await startWalkWithLuna();
    const lastSeenPoint = movePoint(position, 800, 0);
    await moveWalker(app, lastSeenPoint);

    await chooseMenuItem('My dog ran off');
    await pressButton('Post');

    const query = queryByField(getAdminDb(), lostReportCollection, 'ownerId', owner.uid);
    await waitFor(async () => {
      expect(listData(await query.get())).toMatchObject([snapLastSeenPoint(lastSeenPoint)]);
    });
  });

  test("reports the walk's dog as lost", async () => {
    await startWalkWithLuna();

    await chooseMenuItem('My dog ran off');

    expect(await screen.findByRole('radio', { name: 'Luna' })).toBeChecked();
  });
});
