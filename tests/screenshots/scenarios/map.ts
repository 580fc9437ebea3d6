import { randomUUID } from 'node:crypto';
import { setPresence } from '@crosspaws/functions/presence/set-presence';
import type { Locator, Page } from 'playwright-core';
import type { BackendAddresses } from '../../../dev/backend/addresses';
import { DEMO_POSITION } from '../../../dev/seed/logins';
import { SEED_OWNERS } from '../../../dev/seed/owners';
import { createSeedContext } from '../../../dev/seed/seed-context';
import { getButton } from '../../support/browser/locators';
import { configureSimulator, setOnline } from '../../support/browser/preview-page';
import { CROWD_CENTER, runWithCrowd } from '../crowd';
import type { Scenario } from '../scenario';

/** Over 1 km from every simulated walker. */
const EMPTY_AREA_POSITION = { lat: -34.9065, lng: -56.2055 };
/** Inside Ana's privacy zone. */
const HOME_POSITION = { lat: -34.9055, lng: -56.1505 };

function getDogMarker(page: Page): Locator {
  return page.locator('.map [aria-selected]').first();
}

async function shareFromAnotherPhone(addresses: BackendAddresses): Promise<void> {
  const dogs = SEED_OWNERS.filter(({ uid }) => uid === 'ana').flatMap((owner) => owner.dogs);
  await setPresence(createSeedContext(addresses).getCallerContext('ana'), {
    action: 'start',
    sharingId: randomUUID(),
    dogIds: dogs.map(({ id }) => id),
    visibility: 'public',
    fix: { ...DEMO_POSITION, headingDeg: null, timestamp: Date.now() },
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'browse',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      const dogMarker = getDogMarker(page);
      await dogMarker.waitFor();
      await captureScreen('browse');

      await setOnline(page, false);
      await page.getByText(t('presence:notices.offlineMessage')).waitFor();
      await captureScreen('offline');

      await setOnline(page, true);
      await dogMarker.press('Enter');
      await getButton(page, t('presence:card.viewProfile')).click({ trial: true });
      await page
        .getByText(t('friends:owner.unknown'), { exact: true })
        .waitFor({ state: 'detached' });
      await captureScreen('dog-card');
    },
  },
  {
    name: 'sharing',
    email: 'ana@example.com',
    async run({ page, t, captureScreen }) {
      const toggle = page.getByRole('switch', { name: t('presence:sharing.toggle') });
      const startButton = getButton(page, t('presence:sheet.start'));
      await getDogMarker(page).waitFor();
      await toggle.click();
      await startButton.click({ trial: true });
      await captureScreen('sharing-sheet');

      await startButton.click();
      await startButton.waitFor({ state: 'detached' });
      await captureScreen('sharing');
      await toggle.click();
    },
  },
  {
    name: 'second-phone',
    email: 'ana@example.com',
    async run({ page, t, addresses, captureScreen }) {
      await shareFromAnotherPhone(addresses);
      await page.getByText(t('presence:sharing.title.remote')).waitFor();
      await captureScreen('sharing-from-another-phone');

      await page.route('**/setPresence', (route) => route.abort());
      await page.getByRole('switch', { name: t('presence:sharing.toggle') }).click();
      await page.getByText(t('presence:sharing.title.stopping')).waitFor();
      await captureScreen('stopping');

      await page.unroute('**/setPresence');
      await page.getByText(t('presence:sharing.caption.off')).waitFor();
    },
  },
  {
    name: 'near-home',
    email: 'ana@example.com',
    position: HOME_POSITION,
    async run({ page, t, captureScreen }) {
      const toggle = page.getByRole('switch', { name: t('presence:sharing.toggle') });
      await getDogMarker(page).waitFor();
      await toggle.click();
      await getButton(page, t('presence:sheet.start')).click();
      await page.getByText(t('presence:sharing.hiddenUntilUpdate')).waitFor();
      await captureScreen('hidden-near-home');
      await page.evaluate((point) => previewControls.setWalkerPosition(point), DEMO_POSITION);
      await getButton(page, t('presence:sharing.update')).waitFor();
      await captureScreen('position-outdated');
      await toggle.click();
    },
  },
  {
    name: 'radius',
    // The radius is a stored setting, so this is an owner whom no other scenario signs in.
    email: 'julieta@example.com',
    async run({ page, captureScreen }) {
      await page.getByRole('radio', { name: /^5/ }).click();
      await page.getByRole('radio', { name: /^5/, checked: true }).waitFor();
      await getDogMarker(page).waitFor();
      await captureScreen('widest-radius');
    },
  },
  {
    name: 'truncated',
    email: 'ana@example.com',
    position: CROWD_CENTER,
    run: ({ page, t, addresses, captureScreen }) =>
      runWithCrowd(addresses, async () => {
        await page.getByText(t('presence:notices.truncatedTitle')).waitFor();
        await captureScreen('truncated');
      }),
  },
  {
    name: 'empty',
    email: 'carla@example.com',
    position: EMPTY_AREA_POSITION,
    async run({ page, t, captureScreen }) {
      await page.getByText(t('presence:empty.title')).waitFor();
      await captureScreen('empty');
    },
  },
  {
    name: 'denied',
    email: 'ana@example.com',
    simulator: { permission: 'denied' },
    async run({ page, t, captureScreen }) {
      await page.getByText(t('presence:notices.deniedTitle')).waitFor();
      await getDogMarker(page).waitFor();
      await captureScreen('location-denied');

      await configureSimulator(page, { permission: 'approximate' });
      await page.getByText(t('presence:notices.approximateTitle')).waitFor();
      await captureScreen('location-approximate');

      await configureSimulator(page, { permission: 'undetermined' });
      await getButton(page, t('presence:notices.allowLocation')).waitFor();
      await captureScreen('location-undetermined');
    },
  },
];
