import { moderationUserData } from '@crosspaws/functions/moderation/user-data';
import { dumpCollections } from '../../support/collection-dump';
import { buildReportInput, createModerationData } from '../../support/fixtures/moderation';
import { createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';

let owner: TestOwner;
let otherOwner: TestOwner;

beforeEach(async () => {
  [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
  await createModerationData(owner, otherOwner);
});

test('exports only the blocks that the user made', async () => {
  const { blocks } = await moderationUserData.exportData(createTestContext(), owner.uid);

  expect(blocks).toMatchObject([{ blockerId: owner.uid }]);
});

test('exports only what the user entered in their own reports', async () => {
  const { abuseReports } = await moderationUserData.exportData(createTestContext(), owner.uid);

  expect(abuseReports).toEqual([
    {
      ...buildReportInput(otherOwner),
      id: expect.any(String),
      reporterId: owner.uid,
      status: 'open',
      createdAt: expect.any(Number),
    },
  ]);
});

test.each(['blocks', 'reportReceipts'])('leaves the uid nowhere in %s', async (path) => {
  await moderationUserData.deleteData(createTestContext(), owner.uid);

  expect(await dumpCollections([path])).not.toContain(owner.uid);
});
