import { updateCareCard } from '@crosspaws/functions/care/update-care-card';
import { updateCircle } from '@crosspaws/functions/circles/save-circle';
import { screen } from '@testing-library/react-native';
import type { RouteParams } from '../../apps/mobile/navigation/route-params';
import { renderApp } from '../support/app/render-app';
import { pressButton } from '../support/app/user-actions';
import { createApplication, createListing } from '../support/fixtures/adoption';
import { createCircle } from '../support/fixtures/circles';
import { createEvent } from '../support/fixtures/events';
import { createLostReport, createSighting } from '../support/fixtures/lost-dogs';
import { offerSitting, requestSitter } from '../support/fixtures/sit-requests';
import { createDog, createOwner, type TestOwner } from '../support/owners';
import { createCallerContext } from '../support/server-context';

const PHONE_NUMBER = '099 123 456';
const TEXT = `Call me on ${PHONE_NUMBER}`;

let author: TestOwner;
let reader: TestOwner;

async function openAsReader<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]) {
  const app = await renderApp({ owner: reader });
  await app.openScreen(name, params);
}

function findPhoneLink() {
  return screen.findByRole('link', { name: PHONE_NUMBER });
}

beforeEach(async () => {
  [author, reader] = await Promise.all([createOwner(), createOwner()]);
});

test("links a phone number in a sighting's note", async () => {
  const report = await createLostReport(reader);
  await createSighting(author, report, { note: TEXT });
  await openAsReader('LostReport', { reportId: report.id });

  await pressButton('Sighting 1');

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test("links a phone number in a listing's description", async () => {
  const { id: listingId } = await createListing(author, { description: TEXT });

  await openAsReader('Listing', { listingId });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test('links a phone number in an application', async () => {
  const { id: listingId } = await createListing(reader);
  await createApplication(author, listingId, { message: TEXT });

  await openAsReader('ListingApplications', { listingId });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test("links a phone number in a sitting request's note", async () => {
  const { id: requestId } = await requestSitter(author, { note: TEXT });

  await openAsReader('SitRequest', { requestId });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test('links a phone number in a sitting offer', async () => {
  const { id: requestId } = await requestSitter(reader);
  await offerSitting(author, requestId, TEXT);

  await openAsReader('SitRequest', { requestId });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test("links a phone number in a gathering's note", async () => {
  const { id: eventId } = await createEvent(author, { note: TEXT });

  await openAsReader('Event', { eventId });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test("links a phone number in a circle's description", async () => {
  const id = await createCircle(author);
  await updateCircle(createCallerContext(author.uid), { id, changes: { description: TEXT } });

  await openAsReader('Circle', { circleId: id });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

test("links a phone number in a dog's bio", async () => {
  const { id: dogId } = await createDog(author, { bio: TEXT });

  await openAsReader('DogProfile', { dogId });

  expect(await findPhoneLink()).toBeOnTheScreen();
});

describe('a care card', () => {
  async function openCareCard(changes: Parameters<typeof updateCareCard>[1]['changes']) {
    const { id: dogId } = await createDog(reader);
    await updateCareCard(createCallerContext(reader.uid), { dogId, changes });
    await openAsReader('DogCare', { dogId });
  }

  test('links a phone number in its notes', async () => {
    await openCareCard({ notes: TEXT });

    expect(await findPhoneLink()).toBeOnTheScreen();
  });

  test('does not link its microchip number', async () => {
    const microchip = '858000012345678';

    await openCareCard({ microchip });

    await screen.findByText(microchip);
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });
});
