import { getNearbyParksContract, type Park } from '@crosspaws/domain/walking/route';
import type { Route } from 'playwright-core';
import { getButton } from '../../support/browser/locators';
import type { Scenario } from '../scenario';

/** The bundled extract maps no dog park, fenced park or lead rule. */
const TAGS_BY_PARK_NAME: Partial<Record<string, Partial<Park>>> = {
  'Parque José Enrique Rodo': { leadRule: 'on-lead' },
  'Parque Batlle': { isDogPark: true, isFenced: true },
  'Plazuela José Pedro Varela': { isDogPark: true, isFenced: true, leadRule: 'off-lead' },
};

async function addParkTags(route: Route): Promise<void> {
  const response = await route.fetch();
  const json: unknown = JSON.parse(await response.text(), (key, value) =>
    key === 'parks'
      ? value.map((park: Park) => ({ ...park, ...TAGS_BY_PARK_NAME[park.name ?? ''] }))
      : value,
  );
  await route.fulfill({ response, json });
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    email: 'ana@example.com',
    simulator: { speedFactor: 0 },
    async run({ page, t, captureScreen }) {
      await page.route(`**/${getNearbyParksContract.name}`, addParkTags);
      await getButton(page, t('walking:startWalk')).click();
      await page.getByRole('searchbox').fill('plaza matriz');
      await page.getByRole('button', { name: 'Plaza de la Constitución' }).waitFor();
      await captureScreen('other-name');

      await page.getByRole('searchbox').fill(t('walking:picker.park'));
      await page.getByText(t('walking:picker.parkTags.on-lead')).waitFor();
      await captureScreen('tags');
      await page.unrouteAll({ behavior: 'wait' });
    },
  },
];
