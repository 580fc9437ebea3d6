import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

const PAGES = [
  ['Preferences', 'preferences'],
  ['Privacy', 'privacy'],
  ['Credits', 'credits'],
  ['DeleteAccount', 'delete'],
  ['HomeArea', 'home-area'],
  ['Outbox', 'outbox-empty'],
  ['ProfileEditor', 'editor'],
] as const;

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'Tabs', { screen: 'Profile' });
      await page.getByText('ana@example.com').waitFor();
      await captureScreen('profile');
      await getButton(page, t('account:deletion.title')).scrollIntoViewIfNeeded();
      await captureScreen('profile-end');

      for (const [routeName, name] of PAGES) {
        await openScreen(page, routeName, undefined);
        await captureScreen(name);
      }

      await setOnline(page, false);
      await getField(page, t('onboarding:name.label')).fill('Ana y Biscuit');
      await getButton(page, t('common:actions.save')).click();
      await page.getByText(t('account:writes.profile')).waitFor();
      await captureScreen('outbox-offline');
    },
  },
];
