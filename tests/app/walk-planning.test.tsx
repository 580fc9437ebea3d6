import type { Dog } from '@crosspaws/domain/dogs/dog';
import type { Temperament } from '@crosspaws/domain/dogs/temperament';
import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import { listPolylineMatches } from '@crosspaws/domain/walking/polyline';
import { CROSSING_RADIUS_M } from '@crosspaws/domain/walking/crossed-dogs';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useHardwareBack } from '../../apps/mobile/hooks/core/use-hardware-back';
import { renderApp } from '../support/app/render-app';
import { runInAct } from '../support/app/run-in-act';
import { enterText, pressButton } from '../support/app/user-actions';
import {
  getLinePoints,
  previewParkRoute,
  renderIsolatedApp,
  slideToEndWalk,
  startPreviewedWalk,
  startWalkWithoutDestination,
} from '../support/app/walk-actions';
import { createDog } from '../support/owners';
import { moveWalker, writePresences } from '../support/presence';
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

async function previewWithDog(
  routePosition: Parameters<typeof writeDogPresenceBesideRoute>[1],
  temperament: Temperament,
  ownDogs: Partial<Dog>[] = [],
) {
  const walker = await createParkWalker();
  for (const ownDog of ownDogs) await createDog(walker.owner, ownDog);
  const rex = await writeDogPresenceBesideRoute(walker, routePosition, {
    name: 'Rex',
    temperament: [temperament],
  });
  const app = await renderApp(walker);
  await previewParkRoute();
  return { ...walker, app, rex };
}

async function chooseFewerDogs(): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: /^Fewer dogs/ }));
  await screen.findByText('Keeps clear of Rex');
}

test('walks the chosen detour around a reactive dog', async () => {
  const { app, rex } = await previewWithDog(MID_ROUTE, 'reactive');

  await chooseFewerDogs();
  await startPreviewedWalk();

  const points = getLinePoints(app, 'route-remaining');
  expect(listPolylineMatches(points, rex, { radiusM: CROSSING_RADIUS_M })).toEqual([]);
});

test('keeps the chosen detour across a query step', async () => {
  const { app, position } = await previewWithDog(MID_ROUTE, 'reactive');
  await chooseFewerDogs();
  const nextPosition = movePoint(position, 260, 0);

  await moveWalker(app, nextPosition);

  await waitFor(() =>
    expect(getDistanceM(getLinePoints(app, 'route-remaining')[0], nextPosition)).toBeLessThan(100),
  );
  expect(screen.getByRole('radio', { name: /^Fewer dogs/ })).toBeChecked();
});

test('replaces a detour that the dog moves onto', async () => {
  const { app, rex } = await previewWithDog(MID_ROUTE, 'reactive');
  await chooseFewerDogs();
  const movedRex = { ...rex, ...getLinePoints(app, 'route-remaining').at(-1) };

  await writePresences([{ ...movedRex, updatedAt: Date.now() }]);

  await waitFor(() => {
    const points = getLinePoints(app, 'route-remaining');
    expect(listPolylineMatches(points, movedRex, { radiusM: CROSSING_RADIUS_M })).toEqual([]);
  });
});

test("stops claiming to avoid a dog that moves to the detour's start", async () => {
  const { app, rex } = await previewWithDog(MID_ROUTE, 'reactive');
  await chooseFewerDogs();
  const [start] = getLinePoints(app, 'route-remaining');

  await writePresences([{ ...rex, ...start, updatedAt: Date.now() }]);

  await screen.findByRole('button', { name: /^Rex, Reactive, 1 min, Close by/ });
  expect(screen.queryByText('Keeps clear of Rex')).toBeNull();
});

describe('for the owner of a reactive dog', () => {
  const ownDogs: Partial<Dog>[] = [
    { name: 'Thor', temperament: ['reactive'] },
    { name: 'Biscuit', temperament: ['calm'] },
  ];

  test('preselects the route with fewer dogs', async () => {
    await previewWithDog(MID_ROUTE, 'friendly', ownDogs);

    expect(
      await screen.findByRole('radio', { name: /^Fewer dogs/, checked: true }),
    ).toBeOnTheScreen();
  });

  test('takes the direct route when that dog stays at home', async () => {
    await previewWithDog(MID_ROUTE, 'reactive', ownDogs);

    await pressButton(/With /);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Thor' }));
    await pressButton('Done');

    expect(await screen.findByRole('radio', { name: /^Direct/, checked: true })).toBeOnTheScreen();
  });
});

test('says when an oncoming dog will be met', async () => {
  await previewWithDog({ ...MID_ROUTE, turnDeg: 180 }, 'friendly');

  expect(await screen.findByText(/^Coming your way · meet in [234] min$/)).toBeOnTheScreen();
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
  await screen.findByText('You only see dogs that are shared');
  await pressButton('Dismiss');
  await slideToEndWalk();
  await pressButton('Done');

  await startWalkWithoutDestination();

  await screen.findByText('No dogs near you right now.');
  expect(screen.queryByText('You only see dogs that are shared')).toBeNull();
});

test('says that a locked phone will not alert when notifications are denied', async () => {
  await renderIsolatedApp({ notificationPermission: 'denied' });

  await startWalkWithoutDestination();

  expect(await screen.findByText(/A locked phone won't alert you/)).toBeOnTheScreen();
});
