import { checkSessionContract, MIN_API_VERSION } from '@crosspaws/domain/core/protocol';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import { captureWithText } from '../capture-with-text';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'load-states',
    email: 'bruno@example.com',
    async run(context) {
      const { page, t } = context;
      await openScreen(page, 'DogProfile', { dogId: 'deleted-dog' });
      await captureWithText(context, t('offline:load.goneTitle'), 'unavailable');

      // Firestore rejects a document id that contains a slash.
      await openScreen(page, 'DogProfile', { dogId: 'invalid/id' });
      await captureWithText(context, t('offline:load.errorTitle'), 'load-error');

      await setOnline(page, false);
      await captureWithText(context, t('offline:load.offlineMessage'), 'load-offline');
    },
  },
  {
    name: 'crash',
    email: 'bruno@example.com',
    async run(context) {
      const { page, t } = context;
      // Without its route params, the screen throws while it renders.
      await openScreen(page, 'DogProfile');
      await captureWithText(context, t('navigation:crash.title'), 'crash');

      await getButton(page, t('navigation:crash.restart')).click();
      await page.getByRole('tab', { name: t('navigation:tabs.Profile') }).waitFor();
    },
  },
  {
    name: 'update',
    email: 'bruno@example.com',
    async run(context) {
      const { page, t } = context;
      const postData = { data: { apiVersion: MIN_API_VERSION - 1, input: {} } };
      await page.route(`**/${checkSessionContract.name}`, (route) => route.continue({ postData }));
      await page.reload();
      await captureWithText(context, t('navigation:update.title'), 'update');
    },
  },
  {
    name: 'account-load',
    async run(context) {
      const { page, t } = context;
      await page.evaluate(() => previewControls.closeListeners());
      await getField(page, t('auth:email')).fill('bruno@example.com');
      await getField(page, t('auth:password')).fill(TEST_PASSWORD);
      await getButton(page, t('auth:signIn')).click();
      await captureWithText(context, t('account:loadErrorTitle'), 'account-error');

      await setOnline(page, false);
      await captureWithText(context, t('offline:load.offlineMessage'), 'account-offline');
    },
  },
];
