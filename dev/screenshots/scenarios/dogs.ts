import { getButton } from '../../../tests/support/browser/locators';
import { openScreen, setOnline } from '../../../tests/support/browser/preview-page';
import { drawSeedDog } from '../../seed/dog-portraits';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'profiles',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      const firstPhoto = getButton(page, t('gallery:photo', { position: 1 }));

      await openScreen(page, 'Tabs', { screen: 'Profile' });
      const dogRow = page.getByRole('button', { name: 'Leptospirosis' });
      await dogRow.waitFor();
      await captureScreen('my-dogs');

      await dogRow.click();
      await firstPhoto.waitFor();
      await captureScreen('own-profile');
      await page.getByText(t('dogs:profile.reportLost')).scrollIntoViewIfNeeded();
      await captureScreen('own-profile-end');

      await getButton(page, t('actions.seeAll')).click();
      await getButton(page, t('gallery:photo', { position: 7 })).waitFor();
      await captureScreen('gallery');
      await firstPhoto.click();
      await getButton(page, t('gallery:delete')).waitFor();
      await captureScreen('viewer');
      await getButton(page, t('actions.close')).click();

      await openScreen(page, 'DogProfile', { dogId: 'nala' });
      await getButton(page, t('common:actions.message')).waitFor();
      await firstPhoto.waitFor();
      await captureScreen('other-profile');

      await openScreen(page, 'DogEditor', { dogId: 'biscuit' });
      await getButton(page, t('actions.save')).waitFor();
      await captureScreen('editor');
    },
  },
  {
    name: 'empty',
    email: 'bruno@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'DogProfile', { dogId: 'thor' });
      await page.getByText(t('gallery:add')).waitFor();
      await captureScreen('empty-profile');

      await openScreen(page, 'Gallery', { dogId: 'thor' });
      await page.getByText(t('gallery:emptyTitle')).waitFor();
      await captureScreen('empty-gallery');

      await setOnline(page, false);
      await getButton(page, t('gallery:add')).first().click();
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(page, t('media:chooseFromLibrary')).click();
      const buffer = await drawSeedDog('thor', 1);
      await (await fileChooser).setFiles({ name: 'thor.jpg', mimeType: 'image/jpeg', buffer });
      await getButton(page, t('gallery:photo', { position: 1 })).waitFor();
      await captureScreen('offline-gallery');
    },
  },
];
