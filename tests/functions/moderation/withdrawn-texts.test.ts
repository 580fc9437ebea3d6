import { getPairId } from '@crosspaws/domain/core/fields';
import type { ReportTarget } from '@crosspaws/domain/moderation/abuse-report';
import { deleteMessage } from '@crosspaws/functions/chat/remove-message';
import { abuseReportCollection } from '@crosspaws/functions/moderation/abuse-report';
import { moderationUserData } from '@crosspaws/functions/moderation/user-data';
import { deleteComment } from '@crosspaws/functions/posts/remove-comment';
import { updateComment } from '@crosspaws/functions/posts/save-comment';
import { readDocument } from '../../support/admin';
import { sendText } from '../../support/fixtures/chat';
import { fileReport } from '../../support/fixtures/moderation';
import { createComment, createPost } from '../../support/fixtures/posts';
import { createOwner, type TestOwner } from '../../support/owners';
import { createCallerContext, createTestContext } from '../../support/server-context';

let offender: TestOwner;
let victim: TestOwner;

async function fetchReportedTexts(reporter: TestOwner, target?: Partial<ReportTarget>) {
  const reportId = await fileReport(reporter, offender, target);
  return (await readDocument(abuseReportCollection, reportId))?.evidence?.texts;
}

beforeEach(async () => {
  [offender, victim] = await Promise.all([createOwner(), createOwner()]);
});

describe('a message that its sender deleted', () => {
  let conversationId: string;

  beforeEach(async () => {
    conversationId = getPairId(offender.uid, victim.uid);
    const messageId = await sendText(offender, conversationId, 'A threat');
    await deleteMessage(createCallerContext(offender.uid), { messageId });
  });

  test("is in its recipient's report of the conversation", async () => {
    const target = { collectionPath: 'conversations', documentId: conversationId };

    expect(await fetchReportedTexts(victim, target)).toEqual(['[withdrawn] A threat']);
  });

  test("is not in another owner's report", async () => {
    expect(await fetchReportedTexts(await createOwner())).toEqual([offender.displayName]);
  });

  test("is deleted with its sender's account", async () => {
    await moderationUserData.deleteData(createTestContext(), offender.uid);

    expect(await fetchReportedTexts(victim)).toEqual([offender.displayName]);
  });
});

test.each([
  ['deleted', (id: string) => deleteComment(createCallerContext(offender.uid), { commentId: id })],
  [
    'edited',
    (id: string) =>
      updateComment(createCallerContext(offender.uid), { id, changes: { text: 'Hello' } }),
  ],
])(
  "a comment that was %s is in a report by the post's author",
  async (_action, withdrawComment) => {
    const post = await createPost(victim);
    const comment = await createComment(offender, post.id);

    await withdrawComment(comment.id);

    expect(await fetchReportedTexts(victim)).toContain(`[withdrawn] ${comment.text}`);
  },
);
