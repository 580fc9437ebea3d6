import { circleCollection } from '@crosspaws/domain/circles/circle';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crosspaws/domain/core/time';
import { eventCollection } from '@crosspaws/domain/events/event';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { postCollection } from '@crosspaws/domain/posts/post';
import { hasAuthUser } from '@crosspaws/functions/account/account-queries';
import { deleteAccount, runAccountDeletions } from '@crosspaws/functions/account/delete-account';
import { WriteBatch } from 'firebase-admin/firestore';
import { getAdminAuth, getAdminDb, readDocument } from '../../support/admin';
import {
  createFullAccount,
  fanOutQueuedNotifications,
  type FullAccount,
} from '../../support/fixtures/full-account';
import {
  dumpDatabase,
  findFileUrls,
  findMentions,
  isolateDatabase,
  type DumpedDocument,
} from '../../support/isolated-database';
import { createDog, createOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

const INTERRUPTED_RUN_COUNT = 8;

isolateDatabase();

function runJobAfter(delayMs: number): Promise<void> {
  return runAccountDeletions(createTestContext({ now: Date.now() + delayMs }));
}

/** Makes every batch and transaction fail once `allowedCount` of them have started. */
function limitCommits(allowedCount: number): void {
  const db = getAdminDb();
  const { commit } = WriteBatch.prototype;
  const runTransaction = db.runTransaction.bind(db);
  let startedCount = 0;
  function countCommit(): void {
    startedCount += 1;
    if (startedCount > allowedCount) throw new Error('Interrupted');
  }
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (this: WriteBatch) {
    countCommit();
    return commit.call(this);
  });
  jest.spyOn(db, 'runTransaction').mockImplementation(async (update) => {
    countCommit();
    return runTransaction(update);
  });
}

async function runWithoutInterruption(): Promise<void> {
  await runJobAfter(0);
  await runJobAfter(HOUR_MS);
}

/** Each run gets one commit further than the last, so the interruptions fall in different steps. */
async function runWithInterruptions(): Promise<void> {
  for (let runIndex = 0; runIndex < INTERRUPTED_RUN_COUNT; runIndex += 1) {
    limitCommits(runIndex + 3);
    await expect(runJobAfter(runIndex * HOUR_MS)).rejects.toMatchObject({
      errors: [{ message: 'Interrupted' }],
    });
    jest.restoreAllMocks();
  }
  await runJobAfter(INTERRUPTED_RUN_COUNT * HOUR_MS);
}

async function fetchStatus(url: string): Promise<number> {
  return (await fetch(url, { method: 'HEAD' })).status;
}

describe.each([
  ['an uninterrupted deletion', runWithoutInterruption],
  ['a repeatedly interrupted deletion', runWithInterruptions],
])('%s', (_description, runDeletion) => {
  let account: FullAccount;
  let documentsBefore: DumpedDocument[];
  let documentsAfter: DumpedDocument[];

  beforeAll(async () => {
    account = await createFullAccount();
    documentsBefore = await dumpDatabase();
    await deleteAccount(createCallerContext(account.owner.uid));
    await runDeletion();
    // Ends the retention of the account's open abuse reports.
    await runJobAfter(30 * DAY_MS);
    await fanOutQueuedNotifications();
    documentsAfter = await dumpDatabase();
  });

  test.each(['uid', 'displayName', 'email'] as const)('leaves the %s in no document', (field) => {
    expect(findMentions(documentsAfter, account.owner[field])).toEqual([]);
  });

  test('removes the records that do not name their owner', () => {
    const { ownSighting, ownReport } = account.lostDogs;

    expect(findMentions(documentsAfter, ownSighting.id)).toEqual([]);
    expect(findMentions(documentsAfter, ownReport.dogId)).toEqual([]);
  });

  test("leaves none of the user's files", async () => {
    const urls = [...findFileUrls(documentsBefore, account.owner.uid), account.unusedPhotoUrl];

    const statuses = await Promise.all(urls.map(fetchStatus));

    expect(new Set(statuses)).toEqual(new Set([404]));
  });

  test("keeps another user's files", async () => {
    expect(await fetchStatus(account.adoption.otherListing.photoUrls[0])).toBe(200);
  });

  test('deletes the Auth user', async () => {
    expect(await hasAuthUser(getAdminAuth(), account.owner.uid)).toBe(false);
  });

  test("frees the user's seat at a full event", async () => {
    const event = await readDocument(eventCollection, account.events.joinedEvent.id);

    expect(event).toMatchObject({ status: 'open', attendeeIds: [] });
  });

  test('keeps a joined walk for its host', async () => {
    const walk = await readDocument(plannedWalkCollection, account.walks.joinedWalk.id);

    expect(walk).toMatchObject({ status: 'planned', participantIds: [account.otherOwner.uid] });
  });

  test('transfers a circle to its remaining member', async () => {
    const circle = await readDocument(circleCollection, account.circles.sharedCircleId);

    expect(circle).toMatchObject({ adminId: account.otherOwner.uid, memberCount: 1 });
  });

  test("subtracts the user's comment from another user's post once", async () => {
    const post = await readDocument(postCollection, account.posts.otherPost.id);

    expect(post?.commentCount).toBe(0);
  });

  test.each([
    'application-withdrawn',
    'circle-admin',
    'event-cancelled',
    'listing-deleted',
    'sit-offer-withdrawn',
    'sit-request-closed',
    'walk-cancelled',
  ])('sends the affected user %s with no actor', (type) => {
    expect(documentsAfter.map(({ data }) => data)).toContainEqual(
      expect.objectContaining({ type, recipientId: account.otherOwner.uid, actorId: null }),
    );
  });
});

describe('runAccountDeletions', () => {
  test('removes a write that lands after the first pass', async () => {
    const owner = await createOwner();
    await deleteAccount(createCallerContext(owner.uid));
    await runJobAfter(0);
    await createDog(owner);

    await runJobAfter(HOUR_MS);

    expect(findMentions(await dumpDatabase(), owner.uid)).toEqual([]);
  });

  test('completes a request that failed before it disabled the account', async () => {
    const owner = await createOwner();
    jest.spyOn(getAdminAuth(), 'updateUser').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(deleteAccount(createCallerContext(owner.uid))).rejects.toThrow('Interrupted');

    await runJobAfter(HOUR_MS);

    expect(await hasAuthUser(getAdminAuth(), owner.uid)).toBe(false);
  });

  test('postpones a failed deletion, so that it cannot starve later ones', async () => {
    const owner = await createOwner();
    await deleteAccount(createCallerContext(owner.uid));
    const removeOwnerFiles = jest.fn().mockRejectedValue(new Error('Storage unreachable'));
    const mediaStorage = { ...createTestContext().mediaStorage, removeOwnerFiles };
    await expect(runAccountDeletions(createTestContext({ mediaStorage }))).rejects.toThrow();

    await runAccountDeletions(createTestContext({ mediaStorage, now: Date.now() + MINUTE_MS }));

    expect(removeOwnerFiles).toHaveBeenCalledTimes(1);
  });
});
