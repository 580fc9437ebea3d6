import { getDistanceM, movePoint } from '@crosspaws/domain/geo/point';
import { getSizedPath } from '@crosspaws/domain/media/media-url';
import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { uploadTestPhoto } from '../support/dev-server';
import { createDog, createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import { startSharing } from '../support/presence';

async function openMapNearSharedDog() {
  const sharer = await createOwner();
  const photoUrl = await uploadTestPhoto(sharer);
  const dog = await createDog(sharer, { name: 'Rex', temperament: ['playful'], photoUrl });
  const truePoint = getIsolatedPoint();
  await startSharing(sharer, [dog], truePoint);
  const app = await renderApp({
    owner: await createOwner(),
    position: movePoint(truePoint, 500, 90),
  });
  const marker = await screen.findByRole('button', { name: 'Rex, Playful' });
  return { app, marker, photoUrl, truePoint };
}

test('identifies a dog that is out 500 m away', async () => {
  const { marker, photoUrl } = await openMapNearSharedDog();

  expect(within(marker).getByLabelText('Rex')).toHaveProp('source', [
    { uri: getSizedPath(photoUrl, 'small') },
  ]);
  expect(screen.getByText('Rex Playful', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('draws the dog 30–80 m from its true position', async () => {
  const { app, truePoint } = await openMapNearSharedDog();

  const offsetM = Math.min(
    ...app.map.getMarkers().map(({ point }) => getDistanceM(truePoint, point)),
  );

  expect(offsetM).toBeGreaterThanOrEqual(30);
  expect(offsetM).toBeLessThanOrEqual(80);
});
