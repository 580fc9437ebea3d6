import { getPairId } from '@crosspaws/domain/core/fields';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { deleteAccount, runAccountDeletions } from '@crosspaws/functions/account/delete-account';
import { removeConversation } from '@crosspaws/functions/chat/remove-conversation';
import { sweepUploads } from '@crosspaws/functions/media/sweep-uploads';
import { abuseReportCollection } from '@crosspaws/functions/moderation/abuse-report';
import { dismissReport } from '@crosspaws/functions/operator/report-commands';
import { readDocument } from '../../support/admin';
import { sendPhoto, sendText } from '../../support/fixtures/chat';
import { blockOwner, fileReport } from '../../support/fixtures/moderation';
import { dumpDatabase, findMentions, isolateDatabase } from '../../support/isolated-database';
import { isFileStored } from '../../support/media';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

isolateDatabase();

let sender: TestOwner;
let conversationId: string;
let photoUrl: string;
let reportId: string;

function createLaterContext(delayMs: number) {
  return createTestContext({ now: Date.now() + delayMs });
}

beforeEach(async () => {
  const reporter = await createOwner();
  sender = await createOwner();
  conversationId = getPairId(sender.uid, reporter.uid);
  await sendText(sender, conversationId, 'A threat');
  photoUrl = await sendPhoto(sender, conversationId, 'private-photo');
  await blockOwner(sender, reporter);
  reportId = await fileReport(reporter, sender, {
    collectionPath: 'conversations',
    documentId: conversationId,
  });
});

describe('after the reported account is deleted', () => {
  beforeEach(async () => {
    await deleteAccount(createCallerContext(sender.uid));
    await runAccountDeletions(createLaterContext(HOUR_MS));
  });

  test('the open report keeps its messages', async () => {
    expect(await readDocument(abuseReportCollection, reportId)).toMatchObject({
      evidence: { texts: ['A threat'] },
    });
  });

  test('the open report keeps its photo', async () => {
    expect(await isFileStored(photoUrl)).toBe(true);
  });

  test('nothing remains after 29 days', async () => {
    await runAccountDeletions(createLaterContext(29 * DAY_MS));

    expect(findMentions(await dumpDatabase(), sender.uid)).toEqual([]);
    expect(await isFileStored(photoUrl)).toBe(false);
  });

  test('nothing remains a day after the report is resolved', async () => {
    await dismissReport(createTestContext(), reportId);

    await runAccountDeletions(createLaterContext(DAY_MS + HOUR_MS));

    expect(findMentions(await dumpDatabase(), sender.uid)).toEqual([]);
  });
});

describe('after the reported content is deleted', () => {
  beforeEach(() => removeConversation(createTestContext(), conversationId));

  test('the sweep keeps its photo', async () => {
    await sweepUploads(createLaterContext(7 * DAY_MS));

    expect(await isFileStored(photoUrl)).toBe(true);
  });

  test('resolving the report removes its photo', async () => {
    await dismissReport(createTestContext(), reportId);

    expect(await isFileStored(photoUrl)).toBe(false);
  });
});
