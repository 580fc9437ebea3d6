import { movePoint } from '@crosspaws/domain/geo/point';
import { createLostReportContract } from '@crosspaws/domain/lost-dogs/lost-report';
import { reportSightingContract } from '@crosspaws/domain/lost-dogs/sighting';
import { registerPushTokenContract } from '@crosspaws/domain/notifications/push-token';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/render-app';
import { enterText, pressButton } from '../support/app/user-actions';
import { listPushes } from '../support/dev-server';
import {
  buildSightingInput,
  prepareReportInput,
  type ReportInput,
} from '../support/fixtures/lost-dogs';
import { createId } from '../support/ids';
import { createOwner, type TestOwner } from '../support/owners';

let ana: TestOwner;
let bruno: TestOwner;
let report: ReportInput;

async function openReport(owner: TestOwner) {
  const app = await renderApp({ owner, position: owner.home });
  await pressButton('Lost: Pepper');
  await screen.findByText('No sightings yet');
  return app;
}

beforeEach(async () => {
  ana = await createOwner();
  bruno = await createOwner({ displayName: 'Bruno', home: movePoint(ana.home, 700, 270) });
  report = await prepareReportInput(ana);
  await ana.call(createLostReportContract, report);
});

test('sends the owner a push when a neighbour reports a sighting', async () => {
  const token = createId();
  await ana.call(registerPushTokenContract, { value: token, platform: 'ios' });
  await openReport(bruno);

  await pressButton('Report sighting');
  await enterText('Note (optional)', 'By the playground');
  await pressButton('Send');

  await waitFor(async () => {
    expect(await listPushes(token)).toMatchObject([{ title: 'New sighting of Pepper' }]);
  });
});

test("shows the sighting's pin on the owner's map", async () => {
  const app = await openReport(ana);
  const sighting = buildSightingInput(report);

  await bruno.call(reportSightingContract, sighting);

  expect(await screen.findByRole('button', { name: 'Sighting 1' })).toBeOnTheScreen();
  expect(app.map.getMarkers().map(({ point }) => point)).toContainEqual(
    expect.objectContaining(sighting.point),
  );
});

test('offers "Mark reunited" to the owner', async () => {
  await openReport(ana);

  expect(screen.getByRole('button', { name: 'Mark reunited' })).toBeOnTheScreen();
});

test('does not offer "Mark reunited" to a neighbour', async () => {
  await openReport(bruno);

  expect(screen.queryByRole('button', { name: 'Mark reunited' })).not.toBeOnTheScreen();
});
