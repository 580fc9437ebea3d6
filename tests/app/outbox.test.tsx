import { listingCollection } from '@crosspaws/domain/adoption/listing';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { sightingReporterCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import { screen, waitFor } from '@testing-library/react-native';
import * as sendOperationModule from '../../apps/mobile/lib/offline/send-operation';
import { getAdminDb } from '../support/admin';
import { renderApp, type TestApp } from '../support/app/render-app';
import { chooseOption, enterText, pressButton } from '../support/app/user-actions';
import { createLostReport } from '../support/fixtures/lost-dogs';
import { createDog, createOwner, type TestOwner } from '../support/owners';

const uploadedUrl = expect.stringMatching(/^http/);

let app: TestApp;
let ana: TestOwner;

/** Waits until Ana has one document in `collection`, with `expectedFields`. */
async function waitForDocument<T extends StoredDocument>(
  collection: Collection<T>,
  ownerField: keyof T & string,
  expectedFields: object,
): Promise<T> {
  return waitFor(async () => {
    const query = getCollection(getAdminDb(), collection).where(ownerField, '==', ana.uid);
    const documents = listData(await query.get());
    expect(documents).toMatchObject([expectedFields]);
    return documents[0];
  });
}

async function choosePhoto(readyButtonName: RegExp): Promise<void> {
  app.pickers.supplyPhotos();
  await pressButton(/Add photo/);
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: readyButtonName });
}

function failUploads(code: ErrorCode) {
  return jest.spyOn(app.services.mediaStore, 'put').mockRejectedValue(new CallableError(code));
}

beforeEach(async () => {
  ana = await createOwner();
  app = await renderApp({ owner: ana });
});

test('a lost report waits for connection while the server is unreachable', async () => {
  await createDog(ana, { name: 'Pepper' });
  await app.openScreen('Tabs', { screen: 'Profile' });
  await screen.findByText('Pepper');
  await app.openScreen('LostReportEditor', {});
  const sendOperation = jest
    .spyOn(sendOperationModule, 'sendOperation')
    .mockRejectedValue(new CallableError('unavailable'));
  await pressButton('Post');
  await screen.findByText('Waiting for connection');
  expect(screen.getByText('Nobody has been alerted yet')).toBeOnTheScreen();

  sendOperation.mockRestore();

  await waitForDocument(lostReportCollection, 'ownerId', { status: 'missing' });
});

test("a new dog's lost report is sent before its photo", async () => {
  const put = failUploads('unavailable');
  await app.openScreen('LostReportEditor', {});
  await enterText('Name', 'Sombra');
  await chooseOption('Medium');
  await chooseOption('Female');
  await choosePhoto(/Change photo/);

  await pressButton('Post');

  await waitForDocument(lostReportCollection, 'ownerId', { dog: { photoUrl: null } });
  put.mockRestore();
  await waitForDocument(lostReportCollection, 'ownerId', { dog: { photoUrl: uploadedUrl } });
});

test('a sighting is sent before its photo', async () => {
  const report = await createLostReport(await createOwner());
  const put = failUploads('unavailable');
  await app.openScreen('SightingEditor', { reportId: report.id });
  await choosePhoto(/Change photo/);

  await pressButton('Send');

  await waitForDocument(sightingReporterCollection, 'reporterId', { photoUrl: null });
  put.mockRestore();
  await waitForDocument(sightingReporterCollection, 'reporterId', { photoUrl: uploadedUrl });
});

test('deleting a new dog whose photo was rejected leaves nothing to try again', async () => {
  failUploads('file-too-large');
  await app.openScreen('DogEditor', {});
  await enterText('Name', 'Sombra');
  await chooseOption('Medium');
  await chooseOption('Female');
  await choosePhoto(/Change photo/);
  await pressButton('Save');
  await screen.findByText("1 change couldn't be sent");
  const dog = await waitForDocument(dogCollection, 'ownerId', { name: 'Sombra' });
  await app.openScreen('DogEditor', { dogId: dog.id });

  await pressButton('Delete Sombra');
  await app.dialogs.confirm();

  await screen.findByRole('button', { name: 'Community' });
  expect(screen.queryByText("1 change couldn't be sent")).not.toBeOnTheScreen();
});

test("an editor that opened an unsent listing saves after the listing's upload", async () => {
  await app.setOnline(false);
  await app.openScreen('MyListings');
  await app.openScreen('ListingEditor', {});
  await choosePhoto(/Remove photo 1/);
  await enterText('Name', 'Sol');
  await enterText('Age', '2');
  await chooseOption('Medium');
  await chooseOption('Female');
  await enterText('Their story', 'Loves the beach');
  await pressButton('Save');
  await pressButton(/Sol/);
  await pressButton('More options');
  await pressButton(/^Edit/);
  await choosePhoto(/Remove photo 2/);
  await app.setOnline(true);
  await waitForDocument(listingCollection, 'listerId', { photoUrls: [uploadedUrl] });

  await pressButton('Save');

  await waitForDocument(listingCollection, 'listerId', { photoUrls: [uploadedUrl, uploadedUrl] });
});

test('a rejected block is shown as not sent', async () => {
  const bruno = await createOwner({ displayName: 'Bruno' });
  await app.openScreen('OwnerProfile', { ownerId: bruno.uid });
  await screen.findByRole('heading', { name: 'Bruno' });
  await pressButton('More options');
  await pressButton('Block Bruno');
  jest
    .spyOn(sendOperationModule, 'sendOperation')
    .mockRejectedValueOnce(new CallableError('forbidden'));
  await app.setOnline(false);
  await app.dialogs.confirm();
  await screen.findByRole('heading', { name: 'Blocking Bruno…' });

  await app.setOnline(true);

  expect(await screen.findByRole('heading', { name: "Bruno isn't blocked" })).toBeOnTheScreen();
});
