import { movePoint } from '@crosspaws/domain/geo/point';
import type { Page } from 'playwright-core';
import { z } from 'zod';
import { launchBrowser } from '../support/browser/launch-browser';
import { getButton, getField } from '../support/browser/locators';
import { closePreview, openPreview, openScreen } from '../support/browser/preview-page';
import { createSavedPlace } from '../support/fixtures/saved-places';
import { createOwner } from '../support/owners';
import { addTeardown } from '../support/teardown';

async function planPublicWalk(page: Page, placeName: string): Promise<void> {
  await openScreen(page, 'Tabs', { screen: 'Events' });
  await getButton(page, 'Plan a walk').click();
  await getButton(page, 'Place, Choose a place').click();
  await page.getByRole('button', { name: placeName }).click();
  await page.getByRole('radio', { name: 'Public' }).click();
  await getButton(page, 'Save').click();
}

async function joinWalk(page: Page, title: string): Promise<void> {
  await openScreen(page, 'Tabs', { screen: 'Events' });
  await page.getByRole('button', { name: title }).click();
  await getButton(page, 'Join').click();
}

test('delivers a message from an owner who joined a walk to the owner who planned it', async () => {
  const host = await createOwner({ displayName: 'Ana' });
  const guest = await createOwner({ displayName: 'Bruno', home: host.home });
  const place = await createSavedPlace(host, movePoint(host.home, 800, 0));
  const browser = await launchBrowser();
  addTeardown(() => browser.close());
  const url = z.url().parse(process.env.PREVIEW_URL);
  const [hostPage, guestPage] = await Promise.all(
    [host, guest].map(({ email, password, home }) =>
      openPreview(browser, { url, email, password, position: home }),
    ),
  );

  await planPublicWalk(hostPage, place.name);
  await joinWalk(guestPage, 'Walk with Ana');
  await getButton(guestPage, 'Chat').click();
  await getField(guestPage, 'Message').fill('See you at the gate');
  await getButton(guestPage, 'Send').click();
  await getButton(hostPage, 'Chat').click();

  const message = hostPage
    .getByText('See you at the gate', { exact: true })
    .filter({ visible: true });
  await expect(message.waitFor()).resolves.toBeUndefined();
  await Promise.all([hostPage, guestPage].map(closePreview));
});
