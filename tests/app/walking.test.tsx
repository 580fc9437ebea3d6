import { CallableError } from '@crosspaws/domain/core/errors';
import { movePoint } from '@crosspaws/domain/geo/point';
import {
  getPointAtOffset,
  getPolylineLengthM,
  listPolylineMatches,
} from '@crosspaws/domain/walking/polyline';
import { CROSSING_RADIUS_M } from '@crosspaws/domain/walking/crossed-dogs';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import {
  findEndWalkControl,
  getLinePoints,
  previewParkRoute,
  renderIsolatedApp,
  slideToEndWalk,
  startPreviewedWalk,
  startWalkWithoutDestination,
} from '../support/app/walk-actions';
import { moveWalker, writeDogPresence } from '../support/presence';
import {
  createParkWalker,
  MID_ROUTE,
  writeDogPresenceBesideRoute,
} from '../support/walking/park-walker';

test('detours around a dog that the user marks', async () => {
  const walker = await createParkWalker();
  const miso = await writeDogPresenceBesideRoute(walker, MID_ROUTE, {
    name: 'Miso',
    temperament: ['friendly'],
  });
  const app = await renderApp(walker);
  await previewParkRoute();
  await startPreviewedWalk();

  await pressButton(/^Miso, Friendly, \d min/);
  await userEvent.press(await screen.findByRole('switch', { name: 'Avoid Miso' }));
  await pressButton(/^Avoid Miso/);

  const points = getLinePoints(app, 'route-remaining');
  expect(listPolylineMatches(points, miso, { radiusM: CROSSING_RADIUS_M })).toEqual([]);
});

test('draws the walked part as its own line', async () => {
  const walker = await createParkWalker();
  const app = await renderApp(walker);
  await previewParkRoute();
  await startPreviewedWalk();

  for (const offsetM of [20, 40, 60, 80]) {
    await moveWalker(app, getPointAtOffset(walker.route.polyline, offsetM));
  }

  const walkedPoints = getLinePoints(app, 'route-walked');
  expect(getPolylineLengthM(walkedPoints)).toBeGreaterThan(50);
  expect(walkedPoints.at(-1)).toEqual(getLinePoints(app, 'route-remaining')[0]);
});

test('hides the tab bar', async () => {
  await renderIsolatedApp();

  await startWalkWithoutDestination();

  expect(screen.queryByRole('button', { name: 'Community' })).toBeNull();
});

test('suspends the camera after a pan', async () => {
  const { app } = await renderIsolatedApp();
  await startWalkWithoutDestination();

  await app.map.startGesture();

  expect(app.map.getCamera()).toBeNull();
});

test('follows the walker again after "Centre the map"', async () => {
  const { app, position } = await renderIsolatedApp();
  await startWalkWithoutDestination();
  await app.map.startGesture();
  const center = movePoint(position, 200, 90);

  await pressButton('Centre the map');
  await moveWalker(app, { ...center, headingDeg: 90 });

  expect(app.map.getCamera()).toMatchObject({ center, headingDeg: 90 });
});

test('points to a destination outside every region', async () => {
  const { previewDestination } = await renderIsolatedApp();
  await previewDestination();

  await startPreviewedWalk('Start without a route');

  expect(screen.getByText(/Routes aren't available here/)).toBeOnTheScreen();
  expect(screen.getByText('500 m east of you')).toBeOnTheScreen();
});

test('announces the arrival', async () => {
  const { app, destination, previewDestination } = await renderIsolatedApp();
  await previewDestination();
  await startPreviewedWalk('Start without a route');

  await moveWalker(app, destination);

  expect(await screen.findByText("You've arrived at The pond")).toBeOnTheScreen();
});

test('says offline that the dog list is out of date', async () => {
  const { app } = await renderIsolatedApp();
  await startWalkWithoutDestination();

  await app.setOnline(false);

  expect(await screen.findByText(/This list is out of date/)).toBeOnTheScreen();
});

test('warns offline that alerts are not working', async () => {
  const { app } = await renderIsolatedApp();
  await startWalkWithoutDestination();
  await screen.findByText('No dogs near you right now.');

  await app.setOnline(false);

  expect(await screen.findByText("Dog alerts aren't working")).toBeOnTheScreen();
  expect(screen.queryByText('No dogs near you right now.')).toBeNull();
});

test('reports an outage within the banner of a close dog', async () => {
  const { app, position } = await renderIsolatedApp();
  await writeDogPresence(movePoint(position, 100, 0), { name: 'Rex' });
  await startWalkWithoutDestination();
  await screen.findByText('Rex is close');

  await app.setOnline(false);

  expect(await screen.findByText(/\. Dog alerts aren't working\.$/)).toBeOnTheScreen();
  expect(screen.queryByText("Dog alerts aren't working")).toBeNull();
});

test.each([
  ['denied', 'Location access was turned off'],
  ['approximate', 'Your location is only approximate'],
] as const)('reports a permission that becomes %s', async (permission, title) => {
  const { app } = await renderIsolatedApp();
  await startWalkWithoutDestination();
  await app.setAppState('background');

  app.location.setPermission(permission);
  await app.setAppState('active');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('keeps the sharing toggle in the minimised panel', async () => {
  await renderIsolatedApp();
  await startWalkWithoutDestination();

  await pressButton('Minimise panel');

  await screen.findByRole('button', { name: 'Expand panel' });
  expect(screen.getByRole('switch', { name: 'Share my location' })).toBeOnTheScreen();
});

test('keeps its alert cooldowns when it takes a new destination', async () => {
  const { app, position, previewDestination } = await renderIsolatedApp();
  await writeDogPresence(movePoint(position, 100, 0), { name: 'Rex' });
  await startWalkWithoutDestination();
  await screen.findByText('Rex is close');

  await previewDestination();
  await pressButton('Go here instead');
  await findEndWalkControl();
  await moveWalker(app, position);

  expect(screen.getByText('The pond')).toBeOnTheScreen();
  expect(app.services.system.playWarningVibration).toHaveBeenCalledTimes(1);
});

test('ends with a summary of the dogs passed', async () => {
  const { app, position } = await renderIsolatedApp();
  await writeDogPresence(movePoint(position, 100, 0), { name: 'Rex' });
  await startWalkWithoutDestination();
  await screen.findByText('Rex is close');

  await slideToEndWalk();

  expect(await screen.findByText('Dog passed')).toBeOnTheScreen();
  await waitFor(() => expect(app.location.isTracking()).toBe(false));
});

test('resumes on its route after a restart', async () => {
  const app = await renderApp(await createParkWalker());
  await previewParkRoute();
  await startPreviewedWalk();
  const routeEnd = getLinePoints(app, 'route-remaining').at(-1);

  await app.restartApp();

  await findEndWalkControl();
  expect(getLinePoints(app, 'route-remaining')).toContainEqual(routeEnd);
});

test('alerts with a notification while another screen covers the map', async () => {
  const { app, position } = await renderIsolatedApp();
  await writeDogPresence(movePoint(position, 300, 0), { name: 'Rex' });
  await startWalkWithoutDestination();
  await screen.findByRole('button', { name: /^Rex, .*4 min/ });
  await app.openScreen('SavedPlaces');

  await moveWalker(app, movePoint(position, 200, 0));

  expect(app.notifications.alerts).toMatchObject([{ title: 'Rex is close' }]);
});

test('keeps the camera on the walk when the permission is revoked', async () => {
  const { app, position } = await renderIsolatedApp();
  await startWalkWithoutDestination();
  await moveWalker(app, position);

  app.location.setPermission('denied');
  await app.location.emitError(new CallableError('location-unavailable'));

  await screen.findByText('Location access was turned off');
  expect(app.map.getCamera()).toMatchObject({ center: position });
});
