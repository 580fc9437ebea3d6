import { z } from 'zod';
import { launchBrowser } from '../support/browser/launch-browser';
import { getButton } from '../support/browser/locators';
import { closePreview, openPreview } from '../support/browser/preview-page';
import { slideControl } from '../support/browser/slide-control';
import { addTeardown } from '../support/teardown';
import {
  createParkWalker,
  PARK_NAME,
  writeDogPresenceBesideRoute,
} from '../support/walking/park-walker';

test('a new user walks past a dog on the way to a park', async () => {
  const walker = await createParkWalker();
  await writeDogPresenceBesideRoute(
    walker,
    { offsetM: 250, distanceM: 20 },
    { name: 'Miso', temperament: ['friendly'] },
  );
  const browser = await launchBrowser();
  addTeardown(() => browser.close());
  const page = await openPreview(browser, {
    url: z.url().parse(process.env.PREVIEW_URL),
    email: walker.owner.email,
    password: walker.owner.password,
    position: walker.position,
    simulator: { speedFactor: 10 },
  });

  await getButton(page, 'Start a walk').click();
  await page.getByRole('searchbox').fill('rodo');
  await page.getByRole('button', { name: PARK_NAME }).first().click();
  await page.getByRole('button', { name: 'Miso, Friendly, 3 min' }).waitFor();
  await getButton(page, 'Start').click();
  await page.getByText('Miso is close, ahead of you', { exact: true }).waitFor();
  await slideControl(page, 'End walk');
  await page.getByRole('heading', { name: 'Nice walk!' }).waitFor();

  expect(await getButton(page, 'Miso').isVisible()).toBe(true);
  await closePreview(page);
});
