import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { sendApplicationForm } from '../support/app/adoption-actions';
import { acceptApplication, createApplication, createListing } from '../support/fixtures/adoption';
import { createOwner } from '../support/owners';

async function openAsAcceptedApplicant(screenName: 'Listing' | 'ApplicationEditor') {
  const [lister, applicant] = await Promise.all([createOwner(), createOwner()]);
  const { id: listingId } = await createListing(lister);
  await createApplication(applicant, listingId);
  await acceptApplication(lister, listingId, applicant);
  const app = await renderApp({ owner: applicant });
  await app.openScreen(screenName, { listingId });
}

test('rejects a second application by the accepted applicant', async () => {
  await openAsAcceptedApplicant('ApplicationEditor');

  await sendApplicationForm('Asking again');

  expect(await screen.findByText("You've already applied for this dog.")).toBeOnTheScreen();
});

test('shows the listing as pending', async () => {
  await openAsAcceptedApplicant('Listing');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('replaces "Apply" with the answer', async () => {
  await openAsAcceptedApplicant('Listing');

  await screen.findByText('Your application was accepted');

  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});
