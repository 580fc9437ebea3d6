import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

const OVERSIZED_FILE_BYTES = 11_000_000;

export const scenarios: Scenario[] = [
  {
    name: 'records',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'VaccinationCard', { dogId: 'biscuit' });
      await getButton(page, t('health:card.share')).waitFor();
      await captureScreen('card');
      await page.getByRole('button', { name: 'Leptospirosis' }).click();
      await getButton(page, t('health:vaccinationEditor.delete')).waitFor();
      await captureScreen('vaccination-editor');
      await getButton(page, t('actions.cancel')).click();

      await openScreen(page, 'WeightHistory', { dogId: 'biscuit' });
      await page.getByRole('img', { name: 'kg' }).waitFor();
      await captureScreen('weight');

      await openScreen(page, 'HealthRecords', { dogId: 'biscuit' });
      await getButton(page, t('health:attachment.open')).waitFor();
      await captureScreen('records');
      await getButton(page, t('health:attachment.open')).click();
      await page.getByRole('dialog').click();
      await captureScreen('attachment');
      await getButton(page, t('actions.close')).click();

      await getButton(page, t('health:records.add')).click();
      await getField(page, t('health:recordEditor.note')).fill('Hip X-ray. All clear.');
      await page.getByText(t('health:attachment.add')).click();
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(page, t('health:attachment.chooseFile')).click();
      const buffer = Buffer.alloc(OVERSIZED_FILE_BYTES);
      await (
        await fileChooser
      ).setFiles({ name: 'x-ray.pdf', mimeType: 'application/pdf', buffer });
      await page.getByText('11 MB').waitFor();
      await captureScreen('oversized-attachment');
    },
  },
  {
    name: 'empty',
    email: 'bruno@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'VaccinationCard', { dogId: 'thor' });
      await page.getByText(t('health:card.emptyTitle')).waitFor();
      await captureScreen('empty-card');

      await openScreen(page, 'HealthRecords', { dogId: 'thor' });
      await page.getByText(t('health:records.emptyTitle')).waitFor();
      await captureScreen('empty-records');

      await openScreen(page, 'WeightHistory', { dogId: 'thor' });
      await page.getByText(t('health:weight.emptyTitle')).waitFor();
      await captureScreen('empty-weight');

      await setOnline(page, false);
      await getButton(page, t('health:weight.add')).first().click();
      await getField(page, t('health:recordEditor.weight', { unit: 'kg' })).fill('34,5 kg');
      await captureScreen('weight-editor');
      await getButton(page, t('actions.save')).click();
      await page.getByText(t('health:weight.chartHint')).waitFor();
      await captureScreen('offline-weight');
    },
  },
];
