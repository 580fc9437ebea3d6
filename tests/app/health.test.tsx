import type { Dog } from '@crosspaws/domain/dogs/dog';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getAdminDb } from '../support/admin';
import { renderApp, type TestApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { createHealthRecord, createVaccination } from '../support/fixtures/health';
import { createDog, createOwner } from '../support/owners';

const NOTE_LABEL = 'Note (optional)';

let app: TestApp;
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

beforeEach(async () => {
  const owner = await createOwner();
  dog = await createDog(owner);
  app = await renderApp({ owner });
});

test('saves a weight typed with a decimal comma', async () => {
  await app.openScreen('DogProfile', { dogId: dog.id });
  await app.openScreen('HealthRecordEditor', { dogId: dog.id, kind: 'weight' });

  await enterText('Weight in kg', '12,5');
  await pressButton('Save');

  expect(await screen.findByText('12.5 kg')).toBeOnTheScreen();
  expect(await listStoredRecords()).toMatchObject([{ kind: 'weight', weightKg: 12.5 }]);
});

test("rejects an 11 MB attachment without losing the form's text", async () => {
  await composeVisitWithPdf(11_000_000);

  expect(await screen.findByText('That file is 11 MB. The limit is 10 MB.')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Blood test');
  expect(screen.queryByText('results.pdf')).not.toBeOnTheScreen();
});

test('opens a saved 10 MB attachment', async () => {
  await saveVisitWithPdf(10_000_000);

  await pressButton('Open attachment');

  const [[url]] = jest.mocked(app.services.system.openUrl).mock.calls;
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect((await response.arrayBuffer()).byteLength).toBe(10_000_000);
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
  expect(await listStoredRecords()).toEqual([]);
});

test('shares the vaccination card as a PDF', async () => {
  await createVaccination(dog, { vaccine: 'Rabies' });
  await app.openScreen('VaccinationCard', { dogId: dog.id });

  await pressButton('Share as PDF');

  expect(app.services.shareSheet.sharePdf).toHaveBeenCalledWith(
    'Vaccination card - Biscuit.pdf',
    expect.stringContaining('Rabies'),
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
