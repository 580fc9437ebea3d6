import { HOUR_MS } from '@crosspaws/domain/core/time';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { sightingCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { listData, queryByField } from '@crosspaws/functions/core/firestore';
import { abuseReportCollection } from '@crosspaws/functions/moderation/abuse-report';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getAdminDb, readDocument } from '../support/admin';
import { openReport, waitForStoredReport } from '../support/app/lost-dog-actions';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { createLostReport, createSighting } from '../support/fixtures/lost-dogs';
import { createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;

/** The sheet's menu follows the screen's own. */
async function chooseSightingAction(name: string) {
  await pressButton('Sighting 1');
  await screen.findByRole('heading', { name: 'Sighting 1' });
  const [sheetMenu] = screen.getAllByRole('button', { name: 'More options' }).slice(-1);
  await userEvent.press(sheetMenu);
  await pressButton(name);
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

test('lets a reporter edit their sighting', async () => {
  const report = await createLostReport(ana);
  const { id } = await createSighting(bruno, report);
  await openReport(bruno, report);
  await screen.findByText(/^You ·/);

  await chooseSightingAction('Edit sighting');
  await enterText('Note (optional)', 'By the lake');
  await pressButton('Save');

  await waitFor(async () => {
    expect(await readDocument(sightingCollection, id)).toMatchObject({ note: 'By the lake' });
  });
});

test('lets a reporter withdraw their sighting', async () => {
  const report = await createLostReport(ana);
  await createSighting(bruno, report);
  const app = await openReport(bruno, report);
  await screen.findByText(/^You ·/);

  await chooseSightingAction('Withdraw sighting');
  await app.dialogs.confirm();

  await waitForStoredReport(ana, { sightingCount: 0 });
});

test('lets an unrelated owner report a sighting as abuse', async () => {
  const report = await createLostReport(ana);
  const { id } = await createSighting(bruno, report);
  await openReport(await createOwner(), report);

  await chooseSightingAction('Report');
  await userEvent.press(await screen.findByText(/^Spam/));
  await pressButton('Send');

  await waitFor(async () => {
    const abuseReports = queryByField(getAdminDb(), abuseReportCollection, 'documentId', id);
    expect(listData(await abuseReports.get())).toMatchObject([
      { evidence: { authorId: bruno.uid } },
    ]);
  });
});

test('numbers sightings by seenAt rather than by arrival', async () => {
  const report = await createLostReport(ana, { lastSeenAt: Date.now() - 2 * HOUR_MS });
  await createSighting(bruno, report, { note: 'Later' });
  await createSighting(bruno, report, { note: 'Earlier', seenAt: Date.now() - HOUR_MS });

  await openReport(ana, report);

  expect(await screen.findByRole('button', { name: /Earlier/ })).toHaveTextContent(/^1/);
});

test('lets the owner dismiss a sighting', async () => {
  const report = await createLostReport(ana);
  await createSighting(bruno, report);
  const app = await openReport(ana, report);

  await pressButton('Sighting 1');
  await pressButton('Not my dog');
  await app.dialogs.confirm();

  await waitForStoredReport(ana, { sightingCount: 0 });
});

test("opens the owner's chat with a sighting's reporter", async () => {
  const report = await createLostReport(ana);
  await createSighting(bruno, report);
  await openReport(ana, report);

  await pressButton('Sighting 1');
  await pressButton('Message');

  expect(await screen.findByPlaceholderText('Message')).toBeOnTheScreen();
});

test('previews a walk to the latest sighting', async () => {
  const report = await createLostReport(ana);
  const sighting = await createSighting(bruno, report);
  const app = await renderApp({ owner: ana, position: ana.home });
  await app.openScreen('LostReport', { reportId: report.id });
  await screen.findByRole('button', { name: 'Sighting 1' });

  await pressButton('Walk there');
  await screen.findByText(/Where Pepper was seen/);

  await waitFor(() =>
    expect(app.map.getMarkers().map(({ point }) => point)).toContainEqual(
      expect.objectContaining(sighting.point),
    ),
  );
});

test("starts a sighting at the last-seen area when the reporter's position is unknown", async () => {
  const report = await createLostReport(ana);
  const app = await renderApp({ owner: bruno, locationPermission: 'denied' });
  await app.openScreen('SightingEditor', { reportId: report.id });

  await pressButton('Send');

  await waitFor(async () => {
    const sightings = queryByField(getAdminDb(), sightingCollection, 'reportId', report.id);
    expect(listData(await sightings.get())).toMatchObject([snapLastSeenPoint(ana.home)]);
  });
});

test('sends an offline sighting with its photo on reconnection', async () => {
  const app = await openReport(bruno, await createLostReport(ana));
  await pressButton('Report sighting');
  await screen.findByRole('button', { name: /Add photo/ });
  await app.setOnline(false);
  app.pickers.supplyPhotos();
  await pressButton(/Add photo/);
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: /Change photo/ });
  await pressButton('Send');
  await screen.findByText('Waiting for connection');

  await app.setOnline(true);

  await waitForStoredReport(ana, { sightingCount: 1 });
});
