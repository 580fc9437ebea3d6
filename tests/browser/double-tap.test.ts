import { circleCollection } from '@crosspaws/domain/circles/circle';
import { z } from 'zod';
import { readDocument } from '../support/admin';
import { launchBrowser } from '../support/browser/launch-browser';
import { closePreview, openPreview, openScreen } from '../support/browser/preview-page';
import { changeMembership, createCircle } from '../support/fixtures/circles';
import { createOwner } from '../support/owners';
import { addTeardown } from '../support/teardown';
import { waitUntil } from '../support/wait-until';

test('approves one of two requests on a double tap', async () => {
  const [admin, ...requesters] = await Promise.all([createOwner(), createOwner(), createOwner()]);
  const circleId = await createCircle(admin);
  for (const requester of requesters)
    await changeMembership(requester, circleId, requester, 'pending');
  const browser = await launchBrowser();
  addTeardown(() => browser.close());
  const { email, password, home: position } = admin;
  const url = z.url().parse(process.env.PREVIEW_URL);
  const page = await openPreview(browser, { url, email, password, position });
  await openScreen(page, 'CircleMembers', { circleId });
  const approveButtons = page.getByRole('button', { name: /^Approve/ });
  await approveButtons.nth(1).waitFor();

  await approveButtons.first().dblclick({ delay: 80 });

  await waitUntil(async () => {
    expect(await readDocument(circleCollection, circleId)).toMatchObject({ memberCount: 2 });
  });
  expect(await approveButtons.count()).toBe(1);
  await closePreview(page);
});
