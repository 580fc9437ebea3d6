import { createUploadContract } from '@crosspaws/domain/media/media';
import { drawSeedDog } from '../../../dev/seed/dog-portraits';
import { getButton } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario, ScenarioContext } from '../scenario';

async function addGalleryPhoto({ page, t }: Pick<ScenarioContext, 'page' | 't'>): Promise<void> {
  await getButton(page, t('gallery:add')).first().click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('media:chooseFromLibrary')).click();
  const buffer = await drawSeedDog('thor', 1);
  await (await fileChooser).setFiles({ name: 'thor.jpg', mimeType: 'image/jpeg', buffer });
}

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
      await page.getByRole('button', { name: 'Elena Rodríguez' }).waitFor();
      await firstPhoto.waitFor();
      await captureScreen('other-profile');

      await openScreen(page, 'DogEditor', { dogId: 'biscuit' });
      await getButton(page, t('actions.save')).waitFor();
      await captureScreen('editor');
      await getButton(page, t('dogs:editor.delete', { name: 'Biscuit' })).scrollIntoViewIfNeeded();
      await captureScreen('editor-end');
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
      await addGalleryPhoto({ page, t });
      await getButton(page, t('gallery:photo', { position: 1 })).waitFor();
      await captureScreen('offline-gallery');
    },
  },
  {
    name: 'failed-upload',
    email: 'bruno@example.com',
    async run({ page, t, captureScreen }) {
      // The outbox retries a bare HTTP status, so the rejection carries the server's `errorCode`.
      const error = { status: 'PERMISSION_DENIED', details: { errorCode: 'forbidden' } };
      await page.route(`**/${createUploadContract.name}`, (route) =>
        route.fulfill({ status: 403, json: { error } }),
      );
      await openScreen(page, 'Gallery', { dogId: 'thor' });
      await addGalleryPhoto({ page, t });
      await getButton(page, t('gallery:failedPhoto', { position: 1 })).click();
      await getButton(page, t('actions.retry')).waitFor();
      await captureScreen('failed-upload');
      await getButton(page, t('actions.cancel')).click();

      await openScreen(page, 'Tabs', { screen: 'Profile' });
      await page.getByText('bruno@example.com').waitFor();
      await captureScreen('failed-upload-notice');

      await getButton(page, t('offline:outbox.failedCount', { count: 1 })).click();
      await getButton(page, t('actions.discard')).waitFor();
      await captureScreen('failed-upload-outbox');
    },
  },
];
