import { getSeedEmail } from '../../../dev/seed/logins';
import { REMOTE_OWNER } from '../../../dev/seed/owners';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'reports',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      async function captureReport(reportId: string, loadedText: string, screenName: string) {
        await openScreen(page, 'LostDogs');
        await openScreen(page, 'LostReport', { reportId });
        await page.getByText(loadedText).filter({ visible: true }).waitFor();
        await captureScreen(screenName);
      }

      await page.getByText(t('lost-dogs:map.ownMissing', { name: 'Luna', count: 1 })).waitFor();
      await captureScreen('map');

      await openScreen(page, 'LostDogs');
      await page.getByText(t('lost-dogs:list.sections.own')).waitFor();
      await captureScreen('list');

      await captureReport('lost-pimienta', 'Sniffing around the bakery', 'visitor');
      await captureReport('lost-chicho', t('lost-dogs:sightings.emptyTitle'), 'no-sightings');
      await getButton(page, t('lost-dogs:poster.share')).click();
      await getField(page, t('lost-dogs:poster.phone')).fill('099 123 456');
      await captureScreen('poster');
      await getField(page, t('lost-dogs:poster.phone')).clear();
      await getButton(page, t('actions.cancel')).click();

      await captureReport('lost-milo', 'Waiting outside', 'reunited');
      await captureReport('lost-luna', 'Valentina Rossi', 'owner');

      await page.getByRole('button', { name: 'By the playground' }).scrollIntoViewIfNeeded();
      await captureScreen('sightings-map');
      await page.getByRole('button', { name: 'By the playground' }).click();
      await getButton(page, t('lost-dogs:sightings.dismiss')).waitFor();
      await captureScreen('sighting');
    },
  },
  {
    name: 'first-hour',
    email: getSeedEmail('santiago'),
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'LostReport', { reportId: 'lost-chicho' });
      await page.getByText(t('found-dogs:nearReport', { name: 'Chicho' })).waitFor();
      await captureScreen('first-hour');
    },
  },
  {
    name: 'search-area',
    email: 'ana@example.com',
    position: { lat: -34.9038, lng: -56.1629 },
    async run({ page, t, captureScreen }) {
      await getButton(page, t('walking:startWalk')).click();
      await page.getByRole('button', { name: t('walking:picker.justWalk') }).click();
      await getButton(page, t('walking:preview.startPrivately')).click();
      await page
        .getByText(t('lost-dogs:searchArea.title', { name: 'Pimienta', count: 1 }))
        .waitFor();
      await captureScreen('search-area');
    },
  },
  {
    name: 'forms',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'LostReportEditor', {});
      await getButton(page, t('lost-dogs:editor.addDog')).waitFor();
      await captureScreen('editor');
      await getButton(page, t('actions.cancel')).click();

      await openScreen(page, 'LostReportEditor', { reportId: 'lost-luna' });
      await getButton(page, t('actions.save')).waitFor();
      await captureScreen('report-editor');
      await getButton(page, t('actions.cancel')).click();

      await openScreen(page, 'LostReport', { reportId: 'lost-chicho' });
      await page.getByText(t('lost-dogs:sightings.emptyTitle')).waitFor();
      await getButton(page, t('lost-dogs:sightings.report')).click();
      await getField(page, t('lost-dogs:sightingEditor.note')).fill('Crossing the avenue');
      await captureScreen('sighting-editor');

      // The page closes while offline, so the sighting never reaches the seeded data.
      await setOnline(page, false);
      await getButton(page, t('actions.send')).click();
      await page.getByText(t('status.waitingForConnection')).last().scrollIntoViewIfNeeded();
      await captureScreen('offline');

      await getButton(page, t('lost-dogs:poster.share')).click();
      await getField(page, t('lost-dogs:poster.phone')).fill('099 123 456');
      await captureScreen('poster-offline');
    },
  },
  {
    name: 'empty',
    email: getSeedEmail(REMOTE_OWNER.uid),
    position: REMOTE_OWNER.home,
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'LostDogs');
      await page.getByText(t('lost-dogs:list.emptyTitle')).waitFor();
      await captureScreen('empty');

      await getButton(page, t('lost-dogs:list.post')).click();
      await getField(page, t('dogs:fields.name')).waitFor();
      await captureScreen('editor-new-dog');
    },
  },
];
