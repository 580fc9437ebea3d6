import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { getButton } from '../../support/browser/locators';
import { configureSimulator, openScreen, setOnline } from '../../support/browser/preview-page';
import { slideControl } from '../../support/browser/slide-control';
import type { Scenario, ScenarioContext } from '../scenario';

const PARK_NAME = 'Parque José Enrique Rodo';
const PLACE_NAME = 'The swimming spot';
const FAST_SPEED_FACTOR = 25;
/** Covers a simulated walk to the park on a slow machine. */
const TEXT_TIMEOUT_MS = 2 * MINUTE_MS;
/** On Pocitos beach, off the streets. */
const BEACH_DESTINATION = { lat: -34.9134, lng: -56.14563, name: 'The shore', parkId: null };
const PROMENADE_POSITION = { lat: -34.91274, lng: -56.14658 };
/** In Punta del Este, which no bundled region covers. */
const UNMAPPED_POSITION = { lat: -34.9626, lng: -54.9451 };
const UNMAPPED_DESTINATION = { lat: -34.9688, lng: -54.9516, name: 'Lighthouse', parkId: null };

async function captureText(context: ScenarioContext, name: string, text: string): Promise<void> {
  await context.page.getByText(text, { exact: true }).waitFor({ timeout: TEXT_TIMEOUT_MS });
  await configureSimulator(context.page, { speedFactor: 0 });
  await context.captureScreen(name);
}

async function capturePlanning({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  await getButton(page, t('walking:startWalk')).click();
  await page.getByRole('heading', { name: t('walking:picker.parks') }).waitFor();
  await page.getByRole('heading', { name: t('saved-places:title') }).waitFor();
  await captureScreen('destinations');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(t('walking:picker.noMatchTitle')).waitFor();
  await captureScreen('destinations-no-match');

  await page.getByRole('searchbox').fill('rodo');
  await page.getByRole('button', { name: PARK_NAME }).first().click();
  await page.getByRole('button', { name: /^Rocco, .*\smin/ }).waitFor();
  await captureScreen('preview');

  await getButton(page, t('walking:preview.startShared')).click();
  await page.getByText(t('walking:intro.title')).waitFor();
  await page.getByText(t('presence:sharing.caption.starting')).waitFor({ state: 'detached' });
  await captureScreen('first-walk');
  await getButton(page, t('common:actions.dismiss')).click();
}

async function captureDogs({ page, t, captureScreen }: ScenarioContext): Promise<void> {
  const dismissButton = getButton(page, t('common:actions.dismiss'));
  await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  await dismissButton.waitFor();
  // The camera points along the route only after the first turn.
  await page.getByText(t('walking:turn.right'), { exact: true }).waitFor({ state: 'detached' });
  await configureSimulator(page, { speedFactor: 0 });
  await captureScreen('alert');

  await page.getByRole('button', { name: /^Rocco, .*\smin/ }).click();
  await getButton(page, t('presence:card.message')).click({ trial: true });
  await page.getByText('Facundo Suárez').waitFor();
  await captureScreen('dog-card');
  await getButton(page, t('presence:card.message')).click();
  await page.getByText(t('chat:thread.emptyTitle')).waitFor();
  await captureScreen('message');
  await openScreen(page, 'Tabs', { screen: 'Map' });

  await getButton(page, t('common:panel.minimize')).click();
  await captureScreen('minimized');
  await getButton(page, t('common:panel.expand')).click();
}

async function captureRerouteToArrival(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await setOnline(page, false);
  await captureText(context, 'offline', t('walking:dogs.stale'));

  await page.evaluate(() => previewControls.takeWrongTurn());
  await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  await captureText(context, 'off-route', t('walking:route.offRoute'));

  await setOnline(page, true);
  await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  await page.getByText(t('walking:route.offRoute')).waitFor({ state: 'detached' });
  await configureSimulator(page, { speedFactor: 0 });
  await context.captureScreen('rerouted');

  await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  await captureText(context, 'arrival', t('proximity:arrival.title', { name: PARK_NAME }));

  await getButton(page, t('walking:legs.headBack')).click();
  await captureText(context, 'head-back', t('walking:metrics.toGo'));

  await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
  await captureText(context, 'back-at-start', t('walking:legs.arrived'));

  await page.evaluate(() => previewControls.completeRoute());
  await slideControl(page, t('walking:endWalk'));
  await captureText(context, 'summary', t('walking:summary.title'));

  await getButton(page, t('common:actions.done')).click();
  await getButton(page, t('walking:startWalk')).click();
  await captureText(context, 'destinations-recent', t('walking:picker.recent'));
}

async function captureLocationProblems(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await configureSimulator(page, { isGpsLost: true, permission: 'approximate' });
  await captureText(context, 'approximate', t('walking:notices.approximateTitle'));

  await configureSimulator(page, { permission: 'granted' });
  await captureText(context, 'gps-lost', t('walking:notices.lostTitle'));

  await configureSimulator(page, { permission: 'denied' });
  await captureText(context, 'permission-revoked', t('walking:notices.deniedTitle'));
}

export const scenarios: Scenario[] = [
  {
    name: 'park',
    email: 'ana@example.com',
    simulator: { speedFactor: 0 },
    async run(context) {
      await capturePlanning(context);
      await captureDogs(context);
      await captureRerouteToArrival(context);
    },
  },
  {
    name: 'loop',
    email: 'ana@example.com',
    simulator: { speedFactor: 0 },
    async run(context) {
      const { page, t, captureScreen } = context;
      await getButton(page, t('walking:startWalk')).click();
      await getButton(page, t('walking:loop.name', { minutes: 15 })).click();
      await page.getByText(/\skm · /).waitFor();
      await captureScreen('loop-preview');

      await page.getByText(t('walking:ownDogs.change'), { exact: true }).click();
      await page.getByRole('radio', { name: t('presence:sheet.nobody') }).click();
      await captureScreen('walk-options');
      await getButton(page, t('common:actions.done')).click();

      await getButton(page, t('walking:preview.start')).click();
      await getButton(page, t('common:actions.more')).click();
      await captureText(context, 'menu', t('walking:menu.ranOff'));
      await getButton(page, t('common:actions.cancel')).click();

      await configureSimulator(page, { speedFactor: FAST_SPEED_FACTOR });
      await captureText(context, 'loop-end', t('walking:legs.arrived'));
    },
  },
  {
    name: 'last-stretch',
    email: 'ana@example.com',
    position: PROMENADE_POSITION,
    simulator: { speedFactor: 0 },
    async run(context) {
      const { page, t } = context;
      await openScreen(page, 'Tabs', { screen: 'Map', params: { destination: BEACH_DESTINATION } });
      await page.getByText(/\sm · /).waitFor();
      await getButton(page, t('walking:preview.startShared')).click();
      await page
        .getByRole('switch', { name: t('presence:sharing.toggle'), checked: true })
        .waitFor();
      await page.getByText(t('presence:sharing.caption.starting')).waitFor({ state: 'detached' });
      await captureText(
        context,
        'last-stretch',
        t('walking:guidance.lastStretch', { name: BEACH_DESTINATION.name }),
      );

      await configureSimulator(page, { permission: 'denied' });
      await page.getByText(t('presence:ended.permission.title'), { exact: true }).waitFor();
      await configureSimulator(page, { permission: 'granted' });
      await captureText(context, 'sharing-ended', t('presence:ended.action'));
    },
  },
  {
    name: 'just-walk',
    email: 'ana@example.com',
    simulator: { speedFactor: 0 },
    async run(context) {
      const { page, t, captureScreen } = context;
      await getButton(page, t('walking:startWalk')).click();
      await page.getByRole('button', { name: t('walking:picker.justWalk') }).click();
      await getButton(page, t('walking:preview.startPrivately')).click();
      await page.getByRole('button', { name: /^Nala, .*\smin/ }).waitFor();
      await captureScreen('just-walk');
      await captureLocationProblems(context);
    },
  },
  {
    name: 'offline-planning',
    email: 'ana@example.com',
    async run(context) {
      const { page, t } = context;
      await getButton(page, t('saved-places:walkTo', { name: PLACE_NAME })).waitFor();
      await setOnline(page, false);
      await getButton(page, t('walking:startWalk')).click();
      await captureText(context, 'destinations-offline', PLACE_NAME);

      await page.getByText(PLACE_NAME, { exact: true }).click();
      await captureText(context, 'preview-offline', t('walking:route.errorTitle'));

      await setOnline(page, true);
      await page
        .getByRole('button', { name: /, \d+\smin, / })
        .first()
        .waitFor();
      await context.captureScreen('preview-saved-place');
    },
  },
  {
    name: 'no-region',
    email: 'ana@example.com',
    position: UNMAPPED_POSITION,
    simulator: { speedFactor: 0 },
    async run(context) {
      const { page, t } = context;
      await getButton(page, t('walking:startWalk')).click();
      await page.getByRole('searchbox').fill('plaza');
      await captureText(context, 'no-region-destinations', t('walking:picker.noParksTitle'));

      const params = { destination: UNMAPPED_DESTINATION };
      await openScreen(page, 'Tabs', { screen: 'Map', params });
      await captureText(context, 'no-region-preview', t('walking:route.errorTitle'));

      await getButton(page, t('walking:preview.startPrivately')).click();
      await captureText(context, 'no-region', t('walking:dogs.noneNearby'));
    },
  },
];
