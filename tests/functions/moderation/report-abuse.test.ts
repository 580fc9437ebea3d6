import { sendMessageContract } from '@crosspaws/domain/chat/message';
import { getPairId, joinIds } from '@crosspaws/domain/core/fields';
import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { reportAbuseContract } from '@crosspaws/domain/moderation/abuse-report';
import { abuseReportCollection } from '@crosspaws/functions/moderation/abuse-report';
import { formatReport } from '@crosspaws/functions/operator/format-report';
import { getAdminDb, readDocument, writeDocument } from '../../support/admin';
import { fetchDocumentAs } from '../../support/client-reads';
import { createApplication, createListing } from '../../support/fixtures/adoption';
import { createCircle } from '../../support/fixtures/circles';
import { buildReportInput, fileReport } from '../../support/fixtures/moderation';
import { createPlannedWalk } from '../../support/fixtures/planned-walks';
import { createComment, createPost } from '../../support/fixtures/posts';
import { offerSitting, requestSitter } from '../../support/fixtures/sit-requests';
import { createId } from '../../support/ids';
import { createDog, createFriendship, createOwner, type TestOwner } from '../../support/owners';

const ABUSIVE_TEXT = 'Send me money';

let reporter: TestOwner;
let author: TestOwner;
let unrelatedOwner: TestOwner;

async function readEvidence(reportId: string) {
  return abuseReportCollection.schema.parse(await readDocument(abuseReportCollection, reportId))
    .evidence;
}

beforeAll(async () => {
  [reporter, author, unrelatedOwner] = await Promise.all([
    createOwner(),
    createOwner(),
    createOwner(),
  ]);
});

test('keeps the first copy of the content when the report is retried after an edit', async () => {
  const dog = await createDog(author, { bio: ABUSIVE_TEXT });
  const input = buildReportInput(author, { collectionPath: 'dogs', documentId: dog.id });
  await reporter.call(reportAbuseContract, input);
  await writeDocument(dogCollection, { ...dog, bio: '' });

  await reporter.call(reportAbuseContract, input);

  expect((await readEvidence(input.id))?.texts).toContain(ABUSIVE_TEXT);
});

test('records the true author when the reporter names another owner', async () => {
  const dog = await createDog(author);

  const reportId = await fileReport(reporter, unrelatedOwner, {
    collectionPath: 'dogs',
    documentId: dog.id,
  });

  expect(await readEvidence(reportId)).toMatchObject({ authorId: author.uid });
});

test('copies a document that its author made invalid', async () => {
  const dog = await createDog(author, { bio: ABUSIVE_TEXT });
  await getAdminDb().doc(`dogs/${dog.id}`).update({ birthDate: '2020-02-31' });

  const reportId = await fileReport(reporter, author, {
    collectionPath: 'dogs',
    documentId: dog.id,
  });

  expect((await readEvidence(reportId))?.texts).toContain(ABUSIVE_TEXT);
});

test("keeps the reporter's copy of content that its author deleted", async () => {
  const input = buildReportInput(author, { collectionPath: 'posts', documentId: createId() });

  await reporter.call(reportAbuseContract, { ...input, seenText: ABUSIVE_TEXT });

  const report = await readDocument(abuseReportCollection, input.id);
  expect(report && formatReport(report)).toContain(ABUSIVE_TEXT);
});

test('accepts a report of absent content', async () => {
  const reportId = await fileReport(reporter, author, {
    collectionPath: 'dogs',
    documentId: createId(),
  });

  expect(await readEvidence(reportId)).toBeNull();
});

test('hides the stored report from its reporter', async () => {
  const reportId = await fileReport(reporter, author);

  await expect(fetchDocumentAs(reporter, 'abuseReports', reportId)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("rejects the id of another user's report", async () => {
  const id = await fileReport(reporter, author);

  await expect(
    unrelatedOwner.call(reportAbuseContract, { ...buildReportInput(author), id }),
  ).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each(['homes', 'settings', 'healthRecords'])(
  'rejects the collection %s',
  async (collectionPath) => {
    await expect(fileReport(reporter, author, { collectionPath })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  },
);

describe('restricted content', () => {
  async function sendMessage() {
    const message = { id: createId(), conversationId: getPairId(author.uid, reporter.uid) };
    await author.call(sendMessageContract, { ...message, text: ABUSIVE_TEXT, photoUrl: null });
    return message;
  }

  /** Resolves to the document's id. */
  async function replaceText(documentPath: string, field: string): Promise<string> {
    const documentRef = getAdminDb().doc(documentPath);
    await documentRef.update({ [field]: ABUSIVE_TEXT });
    return documentRef.id;
  }

  async function createCirclePost() {
    return createPost(author, {
      text: ABUSIVE_TEXT,
      circleId: await createCircle(author, [reporter]),
    });
  }

  const CONTENT_FACTORIES: Record<string, () => Promise<string>> = {
    messages: async () => (await sendMessage()).id,
    conversations: async () => (await sendMessage()).conversationId,
    async plannedWalks() {
      await createFriendship(author, reporter);
      return (await createPlannedWalk(author, { note: ABUSIVE_TEXT, visibility: 'friends' })).id;
    },
    posts: async () => (await createCirclePost()).id,
    async comments() {
      const { id } = await createComment(author, (await createCirclePost()).id);
      return replaceText(`comments/${id}`, 'text');
    },
    async sitRequests() {
      const circleId = await createCircle(author, [reporter]);
      return (await requestSitter(author, { note: ABUSIVE_TEXT, circleId })).id;
    },
    async sitOffers() {
      const request = await requestSitter(reporter);
      await offerSitting(author, request.id);
      return replaceText(`sitOffers/${joinIds(request.id, author.uid)}`, 'message');
    },
    async applications() {
      const listing = await createListing(reporter);
      await createApplication(author, listing.id);
      return replaceText(`applications/${joinIds(listing.id, author.uid)}`, 'message');
    },
  };

  describe.each(Object.entries(CONTENT_FACTORIES))('in %s', (collectionPath, createContent) => {
    let documentId: string;

    beforeAll(async () => {
      documentId = await createContent();
    });

    test('is copied for a reporter who can read it', async () => {
      const reportId = await fileReport(reporter, author, { collectionPath, documentId });

      expect(await readEvidence(reportId)).toMatchObject({
        authorId: author.uid,
        texts: expect.arrayContaining([ABUSIVE_TEXT]),
      });
    });

    test('is not copied for a reporter who cannot read it', async () => {
      const reportId = await fileReport(unrelatedOwner, author, { collectionPath, documentId });

      expect(await readEvidence(reportId)).toBeNull();
    });
  });
});
