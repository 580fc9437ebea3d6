import { getButton } from '../../../tests/support/browser/locators';
import { openScreen, setOnline } from '../../../tests/support/browser/preview-page';
import type { Scenario } from '../scenario';

const COLONIA = { lat: -34.4711, lng: -57.8442 };

export const scenarios: Scenario[] = [
  {
    name: 'agenda',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      async function captureEvent(eventId: string, title: string, name: string) {
        await openScreen(page, 'Event', { eventId });
        await page.getByRole('heading', { name: title }).waitFor();
        await captureScreen(name);
      }

      await openScreen(page, 'Tabs', { screen: 'Events' });
      await page.getByRole('button', { name: 'Puppy playtime' }).waitFor();
      await page.getByRole('button', { name: 'Elena' }).waitFor();
      await captureScreen('nearby');
      await page.getByRole('radio', { name: t('events:agenda.scopes.going') }).click();
      await captureScreen('going');
      await page.getByRole('radio', { name: t('events:agenda.scopes.past') }).click();
      await page.getByRole('button', { name: 'Loose-lead walking' }).waitFor();
      await captureScreen('past');

      await captureEvent('puppy-playtime', 'Puppy playtime', 'open');
      await captureEvent('recall-class', 'Recall for beginners', 'full');
      await captureEvent('rambla-pack', 'Rambla pack walk', 'attendee');
      await captureEvent('agility-taster', 'Agility taster', 'cancelled');
      await captureEvent('retriever-picnic', "Biscuit's birthday picnic", 'host');
      await getButton(page, t('actions.edit')).click();
      await getButton(page, t('actions.save')).waitFor();
      await captureScreen('editor');
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    position: COLONIA,
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'Tabs', { screen: 'Events' });
      await page.getByText(t('events:agenda.emptyTitle.nearby')).waitFor();
      await captureScreen('empty');
      await setOnline(page, false);
      await page.getByRole('radio', { name: t('events:agenda.scopes.past') }).click();
      await getButton(page, t('common:actions.retry')).waitFor();
      await captureScreen('offline');
    },
  },
];
