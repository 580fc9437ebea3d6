import { range } from 'es-toolkit';
import sharp from 'sharp';
import { getButton, getField } from '../../support/browser/locators';
import { openScreen, setOnline } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

/** Black text on a transparent background, 1080 × 9000 pixels. */
function drawLabReport(): Promise<Buffer> {
  const lines = range(1, 100).map(
    (line) => `<text x="60" y="${line * 90}">Sample ${line}: within the normal range</text>`,
  );
  const svg = `<svg width="1080" height="9000" font-family="sans-serif" font-size="48">${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export const scenarios: Scenario[] = [
  {
    name: 'offline-attachment',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'HealthRecords', { dogId: 'biscuit' });
      const openButtons = getButton(page, t('health:attachment.open'));
      await openButtons.waitFor();
      await setOnline(page, false);
      await getButton(page, t('health:records.add')).click();
      await getField(page, t('health:recordEditor.note')).fill('Blood test results');
      await page.getByText(t('health:attachment.add')).click();
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(page, t('health:attachment.chooseFile')).click();
      const buffer = await drawLabReport();
      await (await fileChooser).setFiles({ name: 'results.png', mimeType: 'image/png', buffer });
      await getButton(page, t('actions.save')).click();

      await openButtons.nth(1).waitFor();
      await openButtons.first().click();
      const viewer = page.getByRole('dialog');
      await viewer.getByRole('img').last().waitFor();
      await captureScreen('tall-attachment');
      await viewer.dblclick({ delay: 50 });
      await captureScreen('tall-attachment-zoomed');
    },
  },
  {
    name: 'data-download',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'Tabs', { screen: 'Profile' });
      const downloadButton = getButton(page, t('account:links.download'));
      const download = page.waitForEvent('download');
      await downloadButton.click();
      await download;

      // Leaves the second run waiting for its seventh file.
      let readCount = 0;
      await page.route(/signature=/, async (route) => {
        readCount += 1;
        if (readCount < 7) await route.continue();
      });
      await downloadButton.click();
      await page.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
      await getButton(page, t('account:deletion.title')).scrollIntoViewIfNeeded();
      await captureScreen('download-progress');
    },
  },
];
