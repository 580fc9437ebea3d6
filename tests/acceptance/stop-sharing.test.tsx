import { presenceCollection } from '@crosspaws/domain/presence/presence';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { readDocument } from '../support/admin';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { createDog, createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';
import { startSharing } from '../support/presence';

const REMOVAL_DEADLINE = { timeout: 5000 };

test('deletes Presence within 5 s of switching sharing off', async () => {
  const owner = await createOwner();
  await createDog(owner, { name: 'Rex' });
  await renderApp({ owner });
  await userEvent.press(
    await screen.findByRole('switch', { name: 'Share my location', disabled: false }),
  );
  await pressButton('Start sharing');
  await screen.findByText('Rex is out');
  expect(await readDocument(presenceCollection, owner.uid)).toBeDefined();

  await userEvent.press(screen.getByRole('switch', { name: 'Share my location', checked: true }));

  await waitFor(async () => {
    expect(await readDocument(presenceCollection, owner.uid)).toBeUndefined();
  }, REMOVAL_DEADLINE);
});

test("removes the marker from another owner's map within 5 s", async () => {
  const sharer = await createOwner();
  const dog = await createDog(sharer, { name: 'Rex', temperament: ['calm'] });
  const position = getIsolatedPoint();
  const { stopSharing } = await startSharing(sharer, [dog], position);
  await renderApp({ owner: await createOwner(), position });
  const marker = await screen.findByRole('button', { name: 'Rex, Calm' });

  await Promise.all([
    stopSharing(),
    waitFor(() => expect(marker).not.toBeOnTheScreen(), REMOVAL_DEADLINE),
  ]);
});
