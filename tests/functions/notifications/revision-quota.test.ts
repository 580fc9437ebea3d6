import { notificationCollection } from '@crosspaws/domain/notifications/notification';
import {
  DAILY_REVISION_COUNT,
  reviseActorName,
  reviseBroadcast,
} from '@crosspaws/functions/notifications/sync-notifications';
import { range } from 'es-toolkit';
import { createTestPipeline, LOST_DOG_REQUEST } from './test-pipeline';

const NAMES = range(DAILY_REVISION_COUNT + 1).map((index) => `Name ${index}`);
const LAST_ADMITTED_NAME = NAMES[DAILY_REVISION_COUNT - 1];

let pipeline: Awaited<ReturnType<typeof createTestPipeline>>;

beforeEach(async () => {
  pipeline = await createTestPipeline();
  await pipeline.sendNotification(LOST_DOG_REQUEST);
});

test('a rename past the daily quota rewrites no record', async () => {
  for (const name of NAMES) await reviseActorName(pipeline.context, 'actor', name);

  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([
    { actorName: LAST_ADMITTED_NAME },
  ]);
});

test("a broadcast's edit past the daily quota rewrites no record", async () => {
  const { target } = LOST_DOG_REQUEST;

  for (const dogName of NAMES) {
    await reviseBroadcast(pipeline.context, 'actor', { target }, { dogName });
  }

  expect(await pipeline.listDocuments(notificationCollection)).toMatchObject([
    { params: { dogName: LAST_ADMITTED_NAME } },
  ]);
});
