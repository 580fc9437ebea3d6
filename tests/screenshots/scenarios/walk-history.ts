import { getButton } from '../../support/browser/locators';
import { openScreen } from '../../support/browser/preview-page';
import { slideControl } from '../../support/browser/slide-control';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'history',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      await getButton(page, t('common:panel.expand')).waitFor();
      await captureScreen('map');
      await getButton(page, t('common:panel.expand')).click();
      await captureScreen('nearby-dogs');

      await openScreen(page, 'OwnerProfile', { ownerId: 'elena' });
      await page.getByRole('switch', { name: t('friends:subscription.title') }).waitFor();
      await captureScreen('friend-subscription');

      await openScreen(page, 'DogProfile', { dogId: 'biscuit' });
      await page.getByRole('heading', { name: t('walk-history:title'), exact: true }).waitFor();
      await captureScreen('profile');

      await openScreen(page, 'WalkHistory', { dogId: 'biscuit' });
      await page.getByText(t('walk-history:week.duration'), { exact: true }).waitFor();
      await captureScreen('list');

      await getButton(page, t('walk-history:goal.edit')).click();
      await getButton(page, t('common:actions.save')).click({ trial: true });
      await captureScreen('goal');
      await getButton(page, t('common:actions.save')).click();
      await getButton(page, t('common:actions.save')).waitFor({ state: 'detached' });

      await openScreen(page, 'RecordedWalk', { recordId: 'morning-walk-1' });
      await page.getByText(t('walk-history:detail.passedDogs'), { exact: true }).waitFor();
      await captureScreen('detail');
    },
  },
  {
    name: 'empty',
    email: 'gabriela@example.com',
    async run({ page, t, captureScreen }) {
      await page.getByText(t('walk-history:today.noWalks')).click();
      await getButton(page, t('walk-history:empty.action')).waitFor();
      await captureScreen('empty');
    },
  },
  {
    name: 'summary',
    email: 'ana@example.com',
    simulator: { speedFactor: 0 },
    async run({ page, t, captureScreen }) {
      await openScreen(page, 'Tabs', { screen: 'Map', params: { loopMinutes: 30 } });
      await getButton(page, t('walking:loop.another')).click({ trial: true });
      await getButton(page, t('walking:preview.startPrivately')).click();
      await page.getByText(t('walking:metrics.toGo'), { exact: true }).waitFor();
      await page
        .getByRole('button', { name: /, .*\smin/ })
        .first()
        .waitFor();
      await page.evaluate(() => previewControls.completeRoute());
      await slideControl(page, t('walking:endWalk'));
      await getButton(page, t('walk-history:summary.addPhoto')).waitFor();
      await getButton(page, t('friends:actions.add')).first().waitFor();
      await captureScreen('summary');
    },
  },
];
