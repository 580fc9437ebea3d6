import { getButton } from '../../support/browser/locators';
import { openScreen } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'posts',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'FoundDog', { foundDogId: 'found-collie' });
      await getButton(page, t('found-dogs:post.message')).waitFor();
      await captureScreen('visitor');

      await openScreen(page, 'LostDogs');
      await openScreen(page, 'FoundDog', { foundDogId: 'found-terrier' });
      await getButton(page, t('found-dogs:post.close')).waitFor();
      await captureScreen('finder');

      await openScreen(page, 'MissingDogPicker');
      await page.getByText(t('found-dogs:picker.question')).waitFor();
      await captureScreen('picker');

      await getButton(page, t('found-dogs:picker.noMatch')).click();
      await getButton(page, t('lost-dogs:editor.submit')).waitFor();
      await captureScreen('editor');
    },
  },
];
