import { SECOND_MS } from '@crosspaws/domain/core/time';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { getSharingToggle, startSharingOnMap } from '../support/app/sharing-actions';
import { createDog, createOwner } from '../support/owners';
import { getIsolatedPoint } from '../support/points';

const REMOVAL_DEADLINE_MS = 5 * SECOND_MS;

test("removes the marker from another owner's map within 5 s of the toggle", async () => {
  const sharer = await createOwner();
  await createDog(sharer, { name: 'Rex', temperament: ['calm'] });
  const position = getIsolatedPoint();
  await renderApp({ owner: await createOwner(), position });
  const viewerScreen = within(screen.UNSAFE_root);
  await renderApp({ owner: sharer, position, isSecondPhone: true });
  await startSharingOnMap();
  await viewerScreen.findByRole('button', { name: 'Rex, Calm' });

  await Promise.all([
    waitFor(() => expect(viewerScreen.queryAllByLabelText('Rex, Calm').length).toBe(0), {
      timeout: REMOVAL_DEADLINE_MS,
    }),
    userEvent.press(getSharingToggle()),
  ]);
});
