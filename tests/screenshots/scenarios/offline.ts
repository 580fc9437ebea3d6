import { getButton } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'unsent',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'OwnerProfile', { ownerId: 'santiago' });
      await getButton(page, t('friends:actions.add')).waitFor();
      await setOnline(page, false);
      await getButton(page, t('common:actions.more')).click();
      await page
        .getByRole('button', { name: t('moderation:block.action', { name: 'Santiago Morales' }) })
        .click();
      await getButton(page, t('moderation:block.confirm')).click();
      await page.getByText(t('moderation:blocked.pendingMessage')).waitFor();
      await captureScreen('block');

      await openScreen(page, 'LostReportEditor', {});
      await getButton(page, t('lost-dogs:editor.submit')).click();
      await page.getByText(t('lost-dogs:report.unsentTitle')).last().waitFor();
      await captureScreen('lost-report');

      await openScreen(page, 'Tabs', { screen: 'Map' });
      await getButton(page, t('offline:outbox.waitingCount', { count: 2 })).waitFor();
      await captureScreen('notice');

      await getButton(page, t('offline:outbox.waitingCount', { count: 2 })).click();
      await getButton(page, t('common:actions.discard')).first().waitFor();
      await captureScreen('outbox');

      await openScreen(page, 'BlockedOwners', undefined);
      await captureScreen('blocked-owners');
    },
  },
];
