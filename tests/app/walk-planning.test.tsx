import { getPolylineLengthM, listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import { CROSSING_RADIUS_M } from '@crosspaws/domain/walking/crossed-dogs';
import { screen } from '@testing-library/react-native';
import { useHardwareBack } from '../../apps/mobile/hooks/core/use-hardware-back';
import { renderApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { enterText, pressButton } from '../support/app/user-actions';
import {
  findEndWalkControl,
  getLinePoints,
  previewParkRoute,
  renderIsolatedApp,
  slideToEndWalk,
  startFirstWalk,
  startWalkWithoutDestination,
} from '../support/app/walk-actions';
import {
  createParkWalker,
  MID_ROUTE,
  writeDogPresenceBesideRoute,
} from '../support/walking/park-walker';

// This project runs as iOS, where the hook does nothing.
jest.mock('../../apps/mobile/hooks/core/use-hardware-back');

async function pressHardwareBack(): Promise<void> {
  const [onBack, isEnabled] = jest.mocked(useHardwareBack).mock.lastCall ?? [];
  if (onBack && isEnabled) await runInAct(onBack);
}

test('counts the dogs at a park', async () => {
  const walker = await createParkWalker();
  await writeDogPresenceBesideRoute(
    walker,
    { offsetM: walker.route.distanceM - 1, distanceM: 0 },
    {},
  );
  await renderApp(walker);

  await pressButton('Start a walk');
  await enterText('Search parks and places', 'JOSE ENRIQUE rodó');

  expect(await screen.findByText('1 dog there')).toBeOnTheScreen();
});

test('goes back from the preview to the destinations', async () => {
  await renderApp(await createParkWalker());
  await previewParkRoute();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

test("leaves the destinations on Android's back button", async () => {
  await renderIsolatedApp();
  await pressButton('Start a walk');

  await pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Community' })).toBeVisible();
});

test('walks the accepted detour around a reactive dog', async () => {
  const walker = await createParkWalker();
  const rex = await writeDogPresenceBesideRoute(walker, MID_ROUTE, {
    name: 'Rex',
    temperament: ['reactive'],
  });
  const app = await renderApp(walker);
  await previewParkRoute();

  await pressButton(/^Avoid Rex \+\d+ min$/);
  await startFirstWalk();

  const points = getLinePoints(app, 'route-remaining');
  expect(getPolylineLengthM(points)).toBeGreaterThan(walker.route.distanceM);
  expect(listPolylineMatches(points, rex, { radiusM: CROSSING_RADIUS_M })).toEqual([]);
});

test('names a dog that no detour avoids', async () => {
  const walker = await createParkWalker();
  await writeDogPresenceBesideRoute(
    walker,
    { offsetM: 60, distanceM: 0 },
    { name: 'Rex', temperament: ['reactive'] },
  );
  await renderApp(walker);

  await previewParkRoute();

  expect(await screen.findByText('No way around Rex from here.')).toBeOnTheScreen();
});

test('warns offline that the route cannot be loaded', async () => {
  const { app, previewDestination } = await renderIsolatedApp();
  await app.setOnline(false);

  await previewDestination();

  expect(await screen.findByText("The route can't be loaded")).toBeOnTheScreen();
  expect(app.map.getLines()).toEqual([]);
});

test('explains only the first walk', async () => {
  await renderIsolatedApp();
  await startWalkWithoutDestination();
  await slideToEndWalk();
  await pressButton('Done');

  await pressButton('Start a walk');
  await pressButton(/Just walk/);

  expect(await findEndWalkControl()).toBeOnTheScreen();
});

test('says that a locked phone will not alert when notifications are denied', async () => {
  await renderIsolatedApp({ notificationPermission: 'denied' });

  await startWalkWithoutDestination();

  expect(await screen.findByText(/A locked phone won't alert you/)).toBeOnTheScreen();
});
