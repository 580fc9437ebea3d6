import { getButton } from '../../support/browser/locators';
import { openScreen } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'owner',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'DogProfile', { dogId: 'biscuit' });
      await page.getByText('Leptospirosis').waitFor();
      await page.getByText('Ear drops').waitFor();
      await captureScreen('dog-profile');

      await openScreen(page, 'DogCare', { dogId: 'biscuit' });
      await page.getByText('900 000 000 000 001').waitFor();
      await captureScreen('care');

      await openScreen(page, 'DogCare', { dogId: 'luna' });
      await page.getByText(t('care:card.fillTitle')).waitFor();
      await captureScreen('empty');

      for (const name of ['ear-drops', 'flea-tablet']) {
        await openScreen(page, 'MedicationEditor', {
          dogId: 'biscuit',
          medicationId: `biscuit-${name}`,
        });
        await getButton(page, t('care:medicationEditor.delete')).waitFor();
        await captureScreen(`${name}-editor`);
        await getButton(page, t('actions.cancel')).click();
      }

      await openScreen(page, 'CareCardEditor', { dogId: 'biscuit' });
      await page.getByText(t('care:cardEditor.vetPhone')).waitFor();
      await captureScreen('card-editor');

      await openScreen(page, 'Circles');
      await page.getByText(t('sit-requests:requests.count', { count: 1 })).waitFor();
      await captureScreen('circles');

      await openScreen(page, 'SitRequest', { requestId: 'sit-biscuit-luna' });
      await page.getByText(t('sit-requests:offers.sitter'), { exact: true }).waitFor();
      await captureScreen('sitting');

      await openScreen(page, 'SitRequestEditor', { requestId: 'sit-biscuit-luna' });
      await page.getByText(t('sit-requests:editor.datesHint')).waitFor();
      await captureScreen('sitting-editor');
    },
  },
  {
    name: 'sitter',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'SitRequest', { requestId: 'sit-pipa' });
      await page.getByText(t('care:summary')).waitFor();
      await captureScreen('sitter-request');

      await openScreen(page, 'DogCare', { dogId: 'pipa' });
      await page.getByText('Dra. Pereira').waitFor();
      await captureScreen('sitter-care');

      await openScreen(page, 'DogCare', { dogId: 'kira' });
      await page.getByText(t('care:access.endedTitle')).waitFor();
      await captureScreen('sitter-ended');
    },
  },
];
