import { getButton } from '../../../tests/support/browser/locators';
import { openScreen, setOnline } from '../../../tests/support/browser/preview-page';
import type { Scenario } from '../scenario';
import { captureNewAccount } from './auth';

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
    async run(context) {
      const { page, t, captureScreen } = context;
      // Every seeded owner is notified of the seeded walks and lost dogs near their home.
      await captureNewAccount({ ...context, captureScreen: () => Promise.resolve() });
      await getButton(page, t('onboarding:dog.skip')).click();
      await openScreen(page, 'Inbox');
      await page.getByText(t('notifications:inbox.emptyTitle')).waitFor();
      await captureScreen('inbox-empty');
    },
  },
];
