import { DAY_MS } from '@crosspaws/domain/core/time';
import { movePoint } from '@crosspaws/domain/geo/point';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import { snapLastSeenPoint } from '@crosspaws/domain/lost-dogs/last-seen-area';
import { lostReportCollection } from '@crosspaws/domain/lost-dogs/lost-report';
import { markReunited } from '@crosspaws/functions/lost-dogs/mark-reunited';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { getAdminDb, readDocument } from '../support/admin';
import { openReport, waitForStoredReport } from '../support/app/lost-dog-actions';
import { renderApp } from '../support/app/render-app';
import { chooseOption, enterText, pressButton } from '../support/app/user-actions';
import { startWalkWithoutDestination } from '../support/app/walk-actions';
import { uploadTestPhoto } from '../support/dev-server';
import { createLostReport } from '../support/fixtures/lost-dogs';
import { createDog, createOwner, type TestOwner } from '../support/owners';
import { createCallerContext } from '../support/server-context';

let ana: TestOwner;
let bruno: TestOwner;

async function createReunitedReport(name: string, ageDays: number) {
  const report = await createLostReport(ana, { dogId: (await createDog(ana, { name })).id });
  const context = createCallerContext(ana.uid, { now: Date.now() - ageDays * DAY_MS });
  await markReunited(context, { reportId: report.id });
}

beforeEach(async () => {
  [ana, bruno] = await Promise.all([createOwner(), createOwner({ displayName: 'Bruno' })]);
});

test('posts the prefilled form with one press', async () => {
  await createDog(ana, { name: 'Pepper' });
  const position = movePoint(ana.home, 3000, 0);
  const app = await renderApp({ owner: ana, position });
  await app.openScreen('LostReportEditor', {});

  await pressButton('Post');

  await waitForStoredReport(ana, { dog: { name: 'Pepper' }, ...snapLastSeenPoint(position) });
});

test('posts a dog that has no profile', async () => {
  const app = await renderApp({ owner: ana });
  await app.openScreen('LostReportEditor', {});

  await enterText('Name', 'Sombra');
  await chooseOption('Small');
  await chooseOption('Male');
  await pressButton('Post');

  await waitForStoredReport(ana, { dog: { name: 'Sombra', size: 'small', sex: 'm' } });
});

test('posts the last-seen point of the route params', async () => {
  const { id: dogId } = await createDog(ana);
  const lastSeenPoint = movePoint(ana.home, 900, 0);
  const app = await renderApp({ owner: ana, position: ana.home });
  await app.openScreen('LostReportEditor', { dogId, lastSeenPoint });

  await pressButton('Post');

  await waitForStoredReport(ana, snapLastSeenPoint(lastSeenPoint));
});

test('asks for the last-seen point when the position is unknown', async () => {
  await createDog(ana);
  const app = await renderApp({ owner: ana, locationPermission: 'denied' });
  await app.openScreen('LostReportEditor', {});

  await pressButton('Post');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('tells the owner that an alert was withheld', async () => {
  const report = await createLostReport(ana);
  await openReport(ana, report);
  await screen.findByText(/were alerted/);

  await getAdminDb().doc(`lostReports/${report.id}`).update({ alertStatus: 'withheld' });

  expect(await screen.findByText(/daily limit for alerts/)).toBeOnTheScreen();
});

test('deletes a report', async () => {
  const report = await createLostReport(ana);
  const app = await openReport(ana, report);

  await pressButton('More options');
  await pressButton('Delete report');
  await app.dialogs.confirm();

  await waitFor(async () => {
    expect(await readDocument(lostReportCollection, report.id)).toBeUndefined();
  });
});

test('edits a report', async () => {
  await openReport(ana, await createLostReport(ana));

  await pressButton('Edit report');
  await enterText('Description (optional)', 'No collar');
  await pressButton('Save');

  await waitForStoredReport(ana, { description: 'No collar' });
});

test('offers no Message when contact by chat is off', async () => {
  await openReport(bruno, await createLostReport(ana, { isChatEnabled: false }));

  await screen.findByText('Owner');

  expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
});

test('warns the owner against scams', async () => {
  await openReport(ana, await createLostReport(ana));

  expect(await screen.findByText(/asks for money or a sign-in code/)).toBeOnTheScreen();
});

test('removes the map pin when the owner marks the dog reunited', async () => {
  await createLostReport(ana);
  const app = await renderApp({ owner: ana, position: ana.home });
  await pressButton('Lost: Pepper');

  await pressButton('Mark reunited');
  await app.dialogs.confirm();
  await waitForStoredReport(ana, { status: 'reunited' });

  await waitFor(() =>
    expect(
      screen.queryByText('Lost: Pepper', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
});

test('lists a dog near the home area from 9 km away', async () => {
  await createLostReport(ana, { lastSeenPoint: bruno.home });
  const position = movePoint(bruno.home, 9000, 0);
  const app = await renderApp({ owner: bruno, position });
  await app.location.emitFix(position);

  await app.openScreen('LostDogs');

  expect(await screen.findByText('Missing near your home')).toBeOnTheScreen();
});

test('keeps the closest of 66 reports on the map when it is the oldest', async () => {
  const { id } = await createLostReport(ana, { lastSeenPoint: movePoint(bruno.home, 300, 0) });
  const closestReport = await readDocument(lostReportCollection, id);
  const batch = getAdminDb().batch();
  for (const index of range(65)) {
    const reportRef = getAdminDb().collection(lostReportCollection.path).doc();
    batch.create(reportRef, {
      ...closestReport,
      ...toLocated(movePoint(bruno.home, 3000, 5 * index)),
      id: reportRef.id,
      dog: { ...closestReport?.dog, id: reportRef.id, name: 'Distant' },
      createdAt: Date.now(),
    });
  }
  await batch.commit();

  await renderApp({ owner: bruno, position: bruno.home });

  expect(await screen.findByText('66 lost nearby')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Lost: Pepper')).toBeOnTheScreen();
});

test("shows the owner's missing dog on a distant Map tab", async () => {
  await createLostReport(ana, { lastSeenPoint: movePoint(ana.home, 20_000, 0) });

  await renderApp({ owner: ana, position: ana.home });

  expect(await screen.findByText('Pepper is missing')).toBeOnTheScreen();
});

test('shows a missing dog on a walk in its search area', async () => {
  await createLostReport(ana);
  const app = await renderApp({ owner: bruno, position: ana.home });
  await screen.findByText('1 lost nearby');
  await startWalkWithoutDestination();

  await app.location.emitFix(ana.home);

  expect(await screen.findByText('Pepper went missing near here')).toBeOnTheScreen();
});

test('lists a reunited dog for 7 days', async () => {
  await Promise.all([createReunitedReport('Recent', 6), createReunitedReport('Expired', 8)]);
  const app = await renderApp({ owner: bruno, position: ana.home });
  await app.location.emitFix(ana.home);

  await app.openScreen('LostDogs');

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.queryByText('Expired')).not.toBeOnTheScreen();
});

test('shares a poster with the typed phone number', async () => {
  const app = await openReport(ana, await createLostReport(ana));

  await pressButton('Share poster');
  await enterText('Phone number (optional)', ' +598 99 123 456 ');
  await pressButton('Share');

  await waitFor(() => {
    expect(app.services.shareSheet.sharePdf).toHaveBeenCalledWith(
      'Lost dog Pepper.pdf',
      expect.stringContaining('>+598 99 123 456<'),
    );
  });
});

test('omits the photo from a poster that is shared offline', async () => {
  const dog = await createDog(ana, { photoUrl: await uploadTestPhoto(ana) });
  const app = await openReport(ana, await createLostReport(ana, { dogId: dog.id }));
  await pressButton('Share poster');
  await app.setOnline(false);

  await pressButton('Share');

  await waitFor(() => {
    expect(app.services.shareSheet.sharePdf).toHaveBeenCalledWith(
      expect.any(String),
      expect.not.stringContaining('<img'),
    );
  });
});
