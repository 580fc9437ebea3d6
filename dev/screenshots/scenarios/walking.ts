import { getButton } from '../../../tests/support/browser/locators';
import { configureSimulator, setOnline } from '../../../tests/support/browser/preview-page';
import { slideControl } from '../../../tests/support/browser/slide-control';
import type { Scenario, ScenarioContext } from '../scenario';

const PARK_NAME = 'Parque José Enrique Rodo';
const FAST_SPEED_FACTOR = 12;

async function capturePlanning({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  await getButton(page, t('walking:startWalk')).click();
  await page.getByRole('heading', { name: t('walking:picker.parks') }).waitFor();
  await captureScreen('destinations');

  await page.getByRole('searchbox').fill('rodo');
  await page.getByRole('button', { name: PARK_NAME }).first().click();
  await page.getByText(t('walking:preview.loading')).waitFor({ state: 'detached' });
  await page.getByText(t('walking:dogs.loading')).waitFor({ state: 'detached' });
  await captureScreen('preview');

  await getButton(page, t('walking:preview.start')).click();
  const continueButton = getButton(page, t('common:actions.continue'));
  await continueButton.click({ trial: true });
  await captureScreen('first-walk');
  await continueButton.click();
}

async function captureWalk({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  // The first alert can come before the first step, and the picture should show some progress.
  await getButton(page, t('common:actions.dismiss')).click();
  await getButton(page, t('common:actions.dismiss')).waitFor();
  await configureSimulator(page, { speedFactor: 0 });
  await captureScreen('alert');

  await getButton(page, t('common:panel.minimize')).click();
  await captureScreen('minimized');
  await getButton(page, t('common:panel.expand')).click();

  await setOnline(page, false);
  await page.getByText(t('walking:dogs.stale')).waitFor();
  await captureScreen('offline');
  await setOnline(page, true);

  await slideControl(page, t('walking:endWalk'));
  await page.getByText(t('walking:summary.title')).waitFor();
  await captureScreen('summary');
}

export const scenarios: Scenario[] = [
  {
    name: 'park',
    email: 'ana@example.com',
    async run(context) {
      await capturePlanning(context);
      await captureWalk(context);
    },
  },
];
