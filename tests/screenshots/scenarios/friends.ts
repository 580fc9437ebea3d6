import { getButton } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'friends',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      async function captureProfile(ownerId: string, buttonName: string, screenName: string) {
        await openScreen(page, 'OwnerProfile', { ownerId });
        await getButton(page, buttonName).waitFor();
        await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
        await captureScreen(screenName);
      }

      await openScreen(page, 'Friends');
      await getButton(page, t('friends:actions.acceptNamed', { name: 'Inés Olivera' })).waitFor();
      await page.getByRole('button', { name: 'Gabriela Costa' }).waitFor();
      await captureScreen('list');

      await captureProfile('elena', t('friends:actions.friends'), 'profile-friend');
      await captureProfile('ines', t('friends:actions.accept'), 'profile-incoming');
      await captureProfile('ana', t('friends:share.action'), 'profile-own');
      await captureProfile('nicolas', t('friends:actions.add'), 'profile-unrelatedOwner');

      // The page closes while offline, so the request never reaches the seeded data.
      await setOnline(page, false);
      await getButton(page, t('friends:actions.add')).click();
      await getButton(page, t('friends:actions.requested')).waitFor();
      await captureScreen('profile-offline');
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'Friends');
      await page.getByText(t('friends:empty.title')).waitFor();
      await captureScreen('empty');

      await openScreen(page, 'OwnerProfile', { ownerId: 'deleted-owner' });
      await page.getByText(t('offline:load.goneTitle')).waitFor();
      await captureScreen('profile-deleted');
    },
  },
];
