import { REMOTE_OWNER } from '../../../dev/seed/owners';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import { captureWithText } from '../capture-with-text';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'agenda',
    email: 'ana@example.com',
    async run(context) {
      const { page, t, captureScreen } = context;

      async function captureEvent(eventId: string, title: string, name: string) {
        await openScreen(page, 'Event', { eventId });
        await page.getByRole('heading', { name: title }).waitFor();
        const unloadedNames = page.getByText(t('friends:owner.unknown'), { exact: true });
        await unloadedNames.first().waitFor({ state: 'hidden' });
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
      await page.getByRole('radio', { name: t('events:agenda.types.meetup') }).click();
      await captureWithText(context, t('events:agenda.emptyTitle.filtered'), 'no-matches');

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
    email: 'irene@example.com',
    position: REMOTE_OWNER.home,
    async run(context) {
      const { page, t, captureScreen } = context;
      await openScreen(page, 'Tabs', { screen: 'Events' });
      await captureWithText(context, t('events:agenda.emptyTitle.nearby'), 'empty');
      await page.getByRole('radio', { name: t('events:agenda.scopes.going') }).click();
      await captureWithText(context, t('events:agenda.emptyTitle.going'), 'going-empty');

      await setOnline(page, false);
      await page.getByRole('radio', { name: t('events:agenda.scopes.past') }).click();
      await getButton(page, t('common:actions.retry')).waitFor();
      await captureScreen('offline');

      await getButton(page, t('events:agenda.add')).click();
      await captureWithText(context, t('events:agenda.createEvent'), 'menu');
      await getButton(page, t('events:agenda.createEvent')).click();
      await getField(page, t('events:editor.capacity')).fill('0');
      await getButton(page, t('actions.save')).click();
      await captureWithText(context, t('common:validation.required'), 'editor-errors');
    },
  },
];
