import { listingCollection } from '@crosspaws/domain/adoption/listing';
import { movePoint } from '@crosspaws/domain/geo/point';
import {
  listData,
  queryByField,
  getDocumentRef,
  requireData,
} from '@crosspaws/functions/core/firestore';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getAdminDb } from '../support/admin';
import { sendApplicationForm } from '../support/app/adoption-actions';
import { renderApp } from '../support/app/render-app';
import { chooseOption, enterText, pressButton } from '../support/app/user-actions';
import { acceptApplication, createApplication, createListing } from '../support/fixtures/adoption';
import { createOwner, type TestOwner } from '../support/owners';

let lister: TestOwner;
let visitor: TestOwner;

function waitForStoredListing(expectedFields: object) {
  return waitFor(async () => {
    expect(
      listData(await queryByField(getAdminDb(), listingCollection, 'listerId', lister.uid).get()),
    ).toMatchObject([expectedFields]);
  });
}

beforeEach(async () => {
  lister = await createOwner();
  visitor = await createOwner({ displayName: 'Bruno', home: lister.home });
});

test.each(['10 km', 'Small', '1–2 years'])('filters listings by "%s"', async (filterName) => {
  const distantLister = await createOwner({ home: movePoint(lister.home, 17_000, 0) });
  await createListing(lister, { name: 'Nube', size: 'small', ageMonths: 24 });
  await createListing(distantLister, { name: 'Gaucho', size: 'large', ageMonths: 100 });
  const app = await renderApp({ owner: visitor, position: visitor.home });
  await app.openScreen('Adoption');
  await screen.findByText('Gaucho');

  await pressButton('Filters');
  await chooseOption(filterName);
  await pressButton('Show 1 dog');

  expect(screen.queryByText('Gaucho')).not.toBeOnTheScreen();
  expect(screen.getByText('Nube')).toBeOnTheScreen();
});

test('finds the only match of a filter among 100 newer listings', async () => {
  const db = getAdminDb();
  const { id: listingId } = await createListing(lister, { name: 'Gaucho', size: 'large' });
  const listing = requireData(await getDocumentRef(db, listingCollection, listingId).get());
  const batch = db.batch();
  for (const index of range(100)) {
    const id = `${listingId}-${index}`;
    batch.create(getDocumentRef(db, listingCollection, id), {
      ...listing,
      id,
      name: 'Nube',
      size: 'small',
      createdAt: listing.createdAt + 1,
    });
  }
  await batch.commit();
  const app = await renderApp({ owner: visitor, position: visitor.home });
  await app.openScreen('Adoption');

  await pressButton('Filters');
  await screen.findByText('Show 40+ dogs');
  await chooseOption('Large');

  expect(await screen.findByText('Gaucho')).toBeOnTheScreen();
});

test('shows an unanswered attribute as unknown', async () => {
  const { id: listingId } = await createListing(lister, { breed: 'Poodle', neutered: 'yes' });
  const app = await renderApp({ owner: visitor });

  await app.openScreen('Listing', { listingId });

  expect(await screen.findAllByText('Unknown')).toHaveLength(3);
});

test('offers "Apply" again after a withdrawal', async () => {
  const { id: listingId } = await createListing(lister);
  await createApplication(visitor, listingId);
  const app = await renderApp({ owner: visitor });
  await app.openScreen('Listing', { listingId });

  await pressButton('Withdraw application');
  await app.dialogs.confirm();

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeOnTheScreen();
});

test('opens a chat with an applicant before the answer', async () => {
  const { id: listingId } = await createListing(lister);
  await createApplication(visitor, listingId);
  const app = await renderApp({ owner: lister });
  await app.openScreen('ListingApplications', { listingId });

  await pressButton('Message');

  expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
});

test('creates a listing with several photos', async () => {
  const app = await renderApp({ owner: lister });
  await app.openScreen('ListingEditor', {});

  app.pickers.supplyPhotos(2);
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await enterText('Name', 'Sol');
  await enterText('Age', '1,5');
  await chooseOption('Small');
  await chooseOption('Female');
  await enterText('Their story', 'Loves the beach');
  await pressButton('Save');

  const uploadedUrl = expect.stringContaining(lister.uid);
  await waitForStoredListing({ name: 'Sol', ageMonths: 18, photoUrls: [uploadedUrl, uploadedUrl] });
});

test('shows a sent application in "My applications"', async () => {
  const { id: listingId } = await createListing(lister);
  const app = await renderApp({ owner: visitor });
  await app.openScreen('Listing', { listingId });

  await pressButton('Apply');
  await sendApplicationForm('I work from home');
  await waitFor(() => expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen());
  await app.openScreen('MyApplications');

  expect(await screen.findByText('Awaiting answer')).toBeOnTheScreen();
});

test('shows the applicant what they wrote', async () => {
  const { id: listingId } = await createListing(lister);
  const { message } = await createApplication(visitor, listingId);
  const app = await renderApp({ owner: visitor });

  await app.openScreen('Listing', { listingId });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('opens a chat when the lister accepts an application', async () => {
  const { id: listingId } = await createListing(lister);
  await createApplication(visitor, listingId);
  const app = await renderApp({ owner: lister });
  await app.openScreen('Listing', { listingId });

  await pressButton(/1 application to answer/);
  await pressButton('Accept');
  await app.dialogs.confirm();

  expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
});

test.each([
  { buttonName: 'Confirm adopted', status: 'adopted' },
  { buttonName: 'Reopen', status: 'available' },
])('sets a pending listing to $status with "$buttonName"', async ({ buttonName, status }) => {
  const { id: listingId } = await createListing(lister);
  await createApplication(visitor, listingId);
  await acceptApplication(lister, listingId, visitor);
  const app = await renderApp({ owner: lister });
  await app.openScreen('Listing', { listingId });

  await pressButton(buttonName);
  await app.dialogs.confirm();

  await waitForStoredListing({ status });
});
