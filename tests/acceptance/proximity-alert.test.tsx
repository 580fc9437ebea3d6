import { movePoint } from '@crosspaws/domain/geo/point';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { startWalkWithoutDestination } from '../support/app/walk-actions';
import { createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import { moveWalker, writeDogPresence } from '../support/presence';

async function startWalkTowardsDog() {
  const dogPoint = getIsolatedPoint();
  await writeDogPresence(dogPoint, { name: 'Rex', temperament: ['reactive'] });
  const app = await renderApp({
    owner: await createOwner(),
    position: movePoint(dogPoint, 400, 180),
  });
  await startWalkWithoutDestination();
  await screen.findByRole('button', { name: /^Rex, Reactive, 5 min/ });

  function moveToDistance(distanceM: number) {
    return moveWalker(app, { ...movePoint(dogPoint, distanceM, 180), headingDeg: 0 });
  }
  return { app, moveToDistance };
}

test('does not alert 160 m from a dog', async () => {
  const { app, moveToDistance } = await startWalkTowardsDog();

  await moveToDistance(160);

  await screen.findByRole('button', { name: 'Rex, Reactive, 2 min, 160 m' });
  expect(app.services.system.playWarningVibration).not.toHaveBeenCalled();
});

test('alerts on coming within 150 m of a dog', async () => {
  const { app, moveToDistance } = await startWalkTowardsDog();

  await moveToDistance(140);

  expect(
    await screen.findByRole('alert', { name: /Rex is close, ahead of you/ }),
  ).toHaveTextContent(/Reactive/);
  expect(app.services.system.playWarningVibration).toHaveBeenCalledTimes(1);
});

test('does not repeat the alert when the user meets the dog again', async () => {
  const { app, moveToDistance } = await startWalkTowardsDog();
  await moveToDistance(140);
  await pressButton('Dismiss');

  await moveToDistance(400);
  await moveToDistance(100);

  await screen.findByRole('button', { name: 'Rex, Reactive, 1 min, 100 m' });
  expect(screen.queryByText(/Rex is close/)).toBeNull();
  expect(app.services.system.playWarningVibration).toHaveBeenCalledTimes(1);
});
