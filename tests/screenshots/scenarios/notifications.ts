import { REMOTE_OWNER } from '../../../dev/seed/owners';
import { getButton } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import { captureWithText } from '../capture-with-text';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'inbox',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'Inbox');
      await getButton(page, t('notifications:inbox.markAllRead')).waitFor();
      await captureScreen('inbox');

      await getButton(page, t('notifications:preferences.open')).click();
      await page.getByText(t('notifications:permission.grantedTitle')).waitFor();
      await captureScreen('preferences');

      // The page closes while offline, so the seeded notifications stay unread.
      await getButton(page, t('common:actions.back')).click();
      await setOnline(page, false);
      await getButton(page, t('notifications:inbox.markAllRead')).click();
      await page.getByText(t('notifications:inbox.allRead')).waitFor();
      await captureScreen('inbox-offline');
    },
  },
  {
    name: 'empty',
    email: 'irene@example.com',
    position: REMOTE_OWNER.home,
    async run(context) {
      const { page, t } = context;
      await openScreen(page, 'Inbox');
      await captureWithText(context, t('notifications:inbox.emptyTitle'), 'inbox-empty');
    },
  },
];
