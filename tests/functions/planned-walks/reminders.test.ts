import { HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { getCollection, listData } from '@crosspaws/functions/core/firestore';
import { notificationJobCollection } from '@crosspaws/functions/notifications/notification-job';
import { cancelPlannedWalk } from '@crosspaws/functions/planned-walks/close-walk';
import { updatePlannedWalk } from '@crosspaws/functions/planned-walks/save-planned-walk';
import { sendWalkReminders } from '@crosspaws/functions/planned-walks/walk-reminders';
import { getAdminDb } from '../../support/admin';
import { createPlannedWalk, joinPlannedWalk } from '../../support/fixtures/planned-walks';
import { isolateDatabase } from '../../support/isolated-database';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

isolateDatabase();

let host: TestOwner;
let guest: TestOwner;
let walk: Awaited<ReturnType<typeof createPlannedWalk>>;

/** Runs the job `leadTimeMin` before the original start. Returns the audiences reminded so far. */
async function runReminders(leadTimeMin: number) {
  await sendWalkReminders(createTestContext({ now: walk.startAt - leadTimeMin * MINUTE_MS }));
  const jobs = getCollection(getAdminDb(), notificationJobCollection);
  return listData(await jobs.where('target.id', '==', walk.id).get())
    .filter(({ content }) => content.type === 'walk-reminder')
    .map(({ audience }) => audience.uids);
}

beforeEach(async () => {
  [host, guest] = await Promise.all([createOwner(), createOwner()]);
  walk = await createPlannedWalk(host);
  await joinPlannedWalk(guest, walk.id);
});

test('reminds every participant 30 minutes before the start', async () => {
  expect(await runReminders(30)).toEqual([[host.uid, guest.uid]]);
});

test('reminds nobody earlier', async () => {
  expect(await runReminders(31)).toEqual([]);
});

test('reminds once', async () => {
  await runReminders(30);

  expect(await runReminders(29)).toHaveLength(1);
});

test('skips a cancelled walk', async () => {
  await cancelPlannedWalk(createCallerContext(host.uid), { walkId: walk.id });

  expect(await runReminders(30)).toEqual([]);
});

test('reminds again of a postponed walk', async () => {
  await runReminders(30);
  const changes = { startAt: walk.startAt + HOUR_MS };

  await updatePlannedWalk(createCallerContext(host.uid), { id: walk.id, changes });

  expect(await runReminders(-30)).toHaveLength(2);
});
