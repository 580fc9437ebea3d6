import { getButton } from '../../support/browser/locators';
import { openScreen } from '../../support/browser/preview-page';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'SavedPlaces');
      const row = getButton(page, t('saved-places:edit', { name: 'The swimming spot' }));
      await row.waitFor();
      await captureScreen('list');

      await row.click();
      await getButton(page, t('saved-places:editor.delete')).waitFor();
      await captureScreen('editor');

      await getButton(page, t('navigation:pointPicker.move')).click();
      await getButton(page, t('navigation:pointPicker.confirm')).click({ trial: true });
      await captureScreen('point-picker');
    },
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'SavedPlaces');
      await page.getByText(t('saved-places:emptyTitle')).waitFor();
      await captureScreen('empty');
    },
  },
];
