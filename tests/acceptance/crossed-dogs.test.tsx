import { getPolylineLengthM } from '@crosspaws/domain/walking/polyline';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { getLinePoints, previewParkRoute, startFirstWalk } from '../support/app/walk-actions';
import { createParkWalker, writeDogPresenceBesideRoute } from '../support/walking/park-walker';

test('draws the route to the park', async () => {
  const walker = await createParkWalker();
  const app = await renderApp(walker);
  await previewParkRoute();

  await startFirstWalk();

  const points = getLinePoints(app, 'route-remaining');
  expect(points.at(-1)).toEqual(walker.route.polyline.at(-1));
  expect(getPolylineLengthM(points)).toBeCloseTo(walker.route.distanceM, -1);
});

test('lists a dog 50 m off the route with its minutes to reach', async () => {
  const walker = await createParkWalker();
  await writeDogPresenceBesideRoute(
    walker,
    { offsetM: 420, distanceM: 50 },
    { name: 'Miso', temperament: ['friendly'] },
  );
  await renderApp(walker);
  await previewParkRoute();

  await startFirstWalk();

  expect(await screen.findByRole('button', { name: /^Miso, Friendly, 5 min/ })).toBeOnTheScreen();
});
