import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { deleteDogContract, type Dog } from '@crosspaws/domain/dogs/dog';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { getAdminDb } from '../support/admin';
import { renderApp, type TestApp } from '../support/app/render-app';
import { chooseOption, enterText, pressButton, pressTab } from '../support/app/user-actions';
import { uploadTestPhoto } from '../support/dev-server';
import { createHealthRecord, createVaccination } from '../support/fixtures/health';
import { createDog, createOwner, type TestOwner } from '../support/owners';
import { setMiddayTimeZone } from '../support/time-zone';

const NOTE_LABEL = 'Note (optional)';

let app: TestApp;
let owner: TestOwner;
let dog: Dog;

async function listStoredRecords() {
  return listData(
    await queryByField(getAdminDb(), healthRecordCollection, 'ownerId', dog.ownerId).get(),
  );
}

async function composeVisitWithPdf(sizeBytes: number): Promise<void> {
  await app.openScreen('HealthRecords', { dogId: dog.id });
  await app.openScreen('HealthRecordEditor', { dogId: dog.id });
  await enterText(NOTE_LABEL, 'Blood test');
  app.pickers.supplyDocument({ name: 'results.pdf', mimeType: 'application/pdf', sizeBytes });
  await pressButton(/Add a file or photo/);
  await pressButton('Choose a file');
}

async function saveVisitWithPdf(sizeBytes: number): Promise<void> {
  await composeVisitWithPdf(sizeBytes);
  await screen.findByText('results.pdf');
  await pressButton('Save');
}

/** Resolves to the content of the file that the system's viewer received. */
async function openAttachment(): Promise<Uint8Array> {
  const { files, system } = app.services;
  await pressButton('Open attachment');
  await waitFor(() => expect(system.openPdf).toHaveBeenCalled());
  return files.readBytes(system.openPdf.mock.calls[0][0]);
}

beforeEach(async () => {
  setMiddayTimeZone();
  owner = await createOwner();
  dog = await createDog(owner);
  app = await renderApp({ owner });
});

test('saves a weight typed with a decimal comma', async () => {
  await app.openScreen('DogProfile', { dogId: dog.id });
  await app.openScreen('HealthRecordEditor', { dogId: dog.id, kind: 'weight' });

  await enterText('Weight in kg', '12,5');
  await pressButton('Save');

  expect(await screen.findByText('12.5 kg')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listStoredRecords()).toMatchObject([{ kind: 'weight', weightKg: 12.5 }]),
  );
});

test("rejects an 11 MB attachment without losing the form's text", async () => {
  await composeVisitWithPdf(11_000_000);

  expect(await screen.findByText('That file is 11 MB. The limit is 10 MB.')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Blood test');
  expect(screen.queryByText('results.pdf')).not.toBeOnTheScreen();
});

test('opens a saved 10 MB attachment', async () => {
  await saveVisitWithPdf(10_000_000);

  expect(await openAttachment()).toHaveLength(10_000_000);
});

test('opens an attachment that waits for its upload', async () => {
  await app.openScreen('DogProfile', { dogId: dog.id });
  await screen.findByRole('heading', { name: dog.name });
  await app.setOnline(false);

  await saveVisitWithPdf(2000);

  expect(await openAttachment()).toHaveLength(2000);
});

describe("an attachment from the owner's other phone", () => {
  function waitForOfflineFileCount(expectedCount: number) {
    const { persistentCache } = app.services.files;
    return waitFor(async () =>
      expect(await persistentCache.listNames()).toHaveLength(expectedCount),
    );
  }

  beforeEach(async () => {
    await createHealthRecord(dog, { attachmentUrl: await uploadTestPhoto(owner, 'attachment') });
    await waitForOfflineFileCount(1);
  });

  test('opens offline without having been opened before', async () => {
    await app.setOnline(false);
    await app.openScreen('HealthRecords', { dogId: dog.id });

    await pressButton('Open attachment');

    expect(await screen.findByLabelText('Photo 1 of 1')).toHaveProp('source', [
      { uri: expect.stringContaining('file:///documents/') },
    ]);
  });

  test('leaves the phone with its dog', async () => {
    await owner.call(deleteDogContract, { dogId: dog.id });

    await waitForOfflineFileCount(0);

    expect(await app.services.files.temporaryCache.listNames()).toEqual([]);
  });

  test('leaves the phone at sign-out', async () => {
    await pressTab('Profile');
    await pressButton('Sign out');
    await app.dialogs.confirm();

    await screen.findByRole('button', { name: 'Sign in' });

    expect(await app.services.files.persistentCache.listNames()).toEqual([]);
  });
});

test('saves an attachment that is still being prepared', async () => {
  const finishPreparation = jest.fn<void, [sizeBytes: number]>();
  jest
    .spyOn(app.services.files, 'getSizeBytes')
    .mockReturnValueOnce(new Promise((resolve) => finishPreparation.mockImplementation(resolve)));
  await composeVisitWithPdf(2000);
  await screen.findByText('Preparing…');

  await pressButton('Save');
  finishPreparation(2000);

  await waitFor(async () =>
    expect(await listStoredRecords()).toMatchObject([
      { attachmentUrl: expect.stringMatching(/\/private\/.+\.pdf$/) },
    ]),
  );
});

test('keeps the attachment of a record that is edited before it is sent', async () => {
  await app.openScreen('DogProfile', { dogId: dog.id });
  await screen.findByRole('heading', { name: dog.name });
  await app.setOnline(false);
  await saveVisitWithPdf(2000);
  await pressButton(/Waiting for connection/);
  await enterText(NOTE_LABEL, 'Blood test: all clear');
  await pressButton('Save');
  await screen.findByText('Blood test: all clear');

  await app.setOnline(true);

  await waitFor(async () =>
    expect(await listStoredRecords()).toMatchObject([
      { note: 'Blood test: all clear', attachmentUrl: expect.stringMatching(/^http.+\.pdf$/) },
    ]),
  );
});

test('deletes a record after a confirmation', async () => {
  await createHealthRecord(dog, { note: 'Sore paw' });
  await app.openScreen('HealthRecords', { dogId: dog.id });
  await pressButton(/Sore paw/);

  await pressButton('Delete record');
  await app.dialogs.confirm();

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await listStoredRecords()).toEqual([]));
});

test('shares the vaccination card as a PDF', async () => {
  await createVaccination(dog, { vaccine: 'Rabies' });
  await app.openScreen('VaccinationCard', { dogId: dog.id });

  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(app.services.shareSheet.sharePdf).toHaveBeenCalledWith(
      'Vaccination card - Biscuit.pdf',
      expect.stringContaining('Rabies'),
    ),
  );
});

test.each([
  { screenName: 'HealthRecords', text: 'Sore paw' },
  { screenName: 'VaccinationCard', text: 'Giardia' },
] as const)(
  'opens $screenName for the first time after a cold start offline',
  async ({ screenName, text }) => {
    await createHealthRecord(dog, { note: 'Sore paw' });
    await createVaccination(dog, { vaccine: 'Giardia' });
    await waitFor(async () => {
      const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
      expect(storedText).toContain(text);
    });

    await app.setOnline(false);
    await app.restartApp();
    await app.openScreen(screenName, { dogId: dog.id });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('moves a due date that was chosen as an interval with the date given', async () => {
  await app.openScreen('VaccinationEditor', { dogId: dog.id });
  await chooseOption('1 year');

  await pressButton(/^Date given/);
  await app.datePicker.pickDate(new Date(2024, 2, 1));

  expect(await screen.findByRole('button', { name: /1 Mar 2025$/ })).toBeOnTheScreen();
});

test("shows a due vaccine beside an overdue one on the dog's profile", async () => {
  const dueAt = toCalendarDate(addDays(Date.now(), 7));
  await createVaccination(dog, { vaccine: 'Kennel cough', dueAt: '2025-03-01' });
  await createVaccination(dog, { vaccine: 'Rabies', dueAt });

  await app.openScreen('DogProfile', { dogId: dog.id });

  expect(await screen.findByText('Rabies · Due in 7 days')).toBeOnTheScreen();
  expect(screen.getByText('Kennel cough · Overdue')).toBeOnTheScreen();
});
