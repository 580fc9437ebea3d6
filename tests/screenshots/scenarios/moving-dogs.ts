import type { Dog } from '@crosspaws/domain/dogs/dog';
import { movePoint } from '@crosspaws/domain/geo/point';
import { STATIONARY } from '@crosspaws/domain/walking/motion';
import { getBearingAtOffset, getPointAtOffset } from '@crosspaws/domain/walking/polyline';
import { createRegionCatalog } from '@crosspaws/routing/region-catalog';
import { REGIONS_DIRECTORY } from '../../../dev/backend/paths';
import { getButton } from '../../support/browser/locators';
import { openScreen } from '../../support/browser/preview-page';
import { buildActiveDog, buildMovingDog, buildPresence } from '../../support/walking/builders';
import { runWithPresences } from '../crowd';
import type { Scenario, ScenarioContext } from '../scenario';

/** In Malvín, away from the seeded walkers, whose courses depend on the time. */
const ORIGIN = { lat: -34.8915, lng: -56.109 };
const DESTINATION = { lat: -34.8868, lng: -56.1025, name: 'The meadow', parkId: null };

interface DogPlacement {
  name: string;
  offsetM: number;
  /** To the right of the route. */
  distanceM: number;
  /** Relative to the route's direction; null for a dog that stays put. */
  turnDeg: number | null;
}

function buildPresences(placements: DogPlacement[], seededDogs: Dog[]) {
  const request = { origin: ORIGIN, destination: DESTINATION, parkId: null, avoidedPoints: [] };
  const { polyline } = createRegionCatalog(REGIONS_DIRECTORY).findRoute(request);
  return placements.map(({ name, offsetM, distanceM, turnDeg }) => {
    const seededDog = seededDogs.find((dog) => dog.name === name);
    if (!seededDog) throw new Error(`no seeded dog has the name "${name}"`);
    const bearingDeg = getBearingAtOffset(polyline, offsetM);
    const point = movePoint(getPointAtOffset(polyline, offsetM), distanceM, bearingDeg + 90);
    const dog = {
      ...buildActiveDog(name, point, seededDog.temperament),
      id: `${name}-${offsetM}`,
      photoUrl: seededDog.photoUrl,
      motion: STATIONARY,
    };
    return buildPresence(turnDeg === null ? dog : buildMovingDog(dog, bearingDeg + turnDeg));
  });
}

function runWithDogs(
  { addresses }: ScenarioContext,
  placements: DogPlacement[],
  action: () => Promise<void>,
) {
  return runWithPresences(addresses, (dogs) => buildPresences(placements, dogs), action);
}

async function openPreview({ page, t }: ScenarioContext): Promise<void> {
  await openScreen(page, 'Tabs', { screen: 'Map', params: { destination: DESTINATION } });
  await page.getByText(t('walking:preview.noDogs')).waitFor();
}

async function startWalk({ page, t }: ScenarioContext): Promise<void> {
  await getButton(page, t('walking:preview.startPrivately')).click();
  await getButton(page, t('common:actions.dismiss')).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'fewer-dogs',
    email: 'bruno@example.com',
    position: ORIGIN,
    simulator: { speedFactor: 0 },
    async run(context) {
      const { page, t, captureScreen } = context;
      await openPreview(context);
      const nala = { name: 'Nala', offsetM: 400, distanceM: 20, turnDeg: null };
      await runWithDogs(context, [nala], async () => {
        await page.getByText(t('walking:detour.avoiding', { names: 'Nala' })).waitFor();
        await captureScreen('preview');
        await page.getByText(t('walking:ownDogs.change')).click();
        await getButton(page, t('common:actions.done')).click({ trial: true });
        await captureScreen('own-dogs');
        await getButton(page, t('common:actions.done')).click();
      });

      await page.getByRole('radiogroup').waitFor({ state: 'detached' });
      await startWalk(context);
      await runWithDogs(context, [{ ...nala, offsetM: 120, turnDeg: 180 }], async () => {
        await page.getByText(t('proximity:alert.wayOut.new-route')).waitFor();
        await captureScreen('route-change');
      });
    },
  },
  {
    name: 'oncoming',
    email: 'ana@example.com',
    position: ORIGIN,
    simulator: { speedFactor: 0 },
    async run(context) {
      const { page, t, captureScreen } = context;
      await openPreview(context);
      await startWalk(context);
      const rocco = { name: 'Rocco', offsetM: 230, distanceM: 0, turnDeg: 180 };
      const nala = { name: 'Nala', offsetM: 120, distanceM: -170, turnDeg: 90 };
      await runWithDogs(context, [rocco, nala], async () => {
        const label = t('walking:detour.avoid', { count: 1, name: 'Rocco' });
        await page.getByRole('button', { name: label }).waitFor();
        await captureScreen('oncoming');
      });
      await runWithDogs(context, [{ ...rocco, offsetM: 130 }], async () => {
        await getButton(page, t('proximity:alert.takeDetour')).waitFor();
        await captureScreen('warning');
      });
    },
  },
];
