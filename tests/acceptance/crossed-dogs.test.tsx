import { getPolylineLengthM } from '@crosspaws/domain/walking/polyline';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../support/app/render-app';
import { getLinePoints, previewParkRoute, startPreviewedWalk } from '../support/app/walk-actions';
import { writeDogPresence } from '../support/presence';
import { createParkWalker, getPointBesideRoute } from '../support/walking/park-walker';

/** Keeps the public dog off the streets that concurrent tests walk. */
const DISTANT_ORIGIN = { lat: -34.872, lng: -56.166 };

test('draws the route to the park', async () => {
  const walker = await createParkWalker();
  const app = await renderApp(walker);
  await previewParkRoute();

  await startPreviewedWalk();

  const points = getLinePoints(app, 'route-remaining');
  expect(points.at(-1)).toEqual(walker.route.polyline.at(-1));
  expect(getPolylineLengthM(points)).toBeCloseTo(walker.route.distanceM, -1);
});

test('lists a public dog 50 m off the route with its minutes to reach', async () => {
  const walker = await createParkWalker(DISTANT_ORIGIN);
  // Too far from the walker for any search but the one along the route.
  const point = getPointBesideRoute(walker.route, { offsetM: 1670, distanceM: 50 });
  const name = `Miso ${Platform.OS}`;
  await writeDogPresence(point, { name, temperament: ['friendly'] });
  await renderApp(walker);
  await previewParkRoute();

  await startPreviewedWalk();

  expect(
    await screen.findByRole('button', { name: new RegExp(`^${name}, Friendly, 20 min`) }),
  ).toBeOnTheScreen();
});
