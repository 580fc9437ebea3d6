import { photoCollection } from '@crosspaws/domain/gallery/photo';
import { commentCollection } from '@crosspaws/domain/posts/comment';
import { postCollection } from '@crosspaws/domain/posts/post';
import { savedPlaceCollection } from '@crosspaws/domain/saved-places/saved-place';
import { getCollection, listData, queryByField } from '@crosspaws/functions/core/firestore';
import { readStoredFile } from '@crosspaws/functions/media/stored-files';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk, groupBy, sortBy, uniq } from 'es-toolkit/array';
import { getAdminDb, readDocument } from '../../support/admin';
import { createTestFiles } from '../../support/app/test-files';
import { listMessages } from '../../support/fixtures/chat';
import { createPost } from '../../support/fixtures/posts';
import { createDog, createOwner } from '../../support/owners';
import { createSeededRandom } from '../../support/random';
import { createTestContext } from '../../support/server-context';
import { createFaultyPhone } from './faulty-phone';
import { createSecondPhone } from './second-phone';
import { createWorkload } from './workload';

const SEED = Number(process.env.OUTBOX_FAULT_SEED ?? 1);
const WRITE_COUNT = 1000;
/** The queue is emptied after this many writes. After a fault, it grows until then. */
const WRITES_PER_ROUND = 25;
const ROUNDS_PER_OUTAGE = 8;

async function runWorkload() {
  const owner = await createOwner();
  const recipient = await createOwner();
  const post = await createPost(owner);
  const files = createTestFiles(() => true);
  const random = createSeededRandom(SEED);
  const workload = createWorkload({
    writeCount: WRITE_COUNT,
    random,
    dog: await createDog(owner),
    recipientId: recipient.uid,
    postId: post.id,
    createFile: (text) => files.addFile(new Uint8Array(Buffer.from(text))),
  });

  const secondPhone = createSecondPhone(owner, workload.expectedState, random);
  const phone = createFaultyPhone(owner, files.service, random, secondPhone.changeRecord);
  for (const [index, writes] of chunk(workload.writes, WRITES_PER_ROUND).entries()) {
    if (index % ROUNDS_PER_OUTAGE === 0) await phone.enqueueDuringOutage(writes);
    else for (const write of writes) await phone.enqueueWrite(write);
    await phone.sendQueuedWrites();
  }
  const storageKeys = await AsyncStorage.getAllKeys();
  return { ...workload, phone, secondPhone, storageKeys, uid: owner.uid, postId: post.id };
}

async function downloadTexts(urls: string[]): Promise<string[]> {
  const { mediaStorage } = createTestContext();
  const contents = await Promise.all(urls.map((url) => readStoredFile(mediaStorage, url)));
  return contents.map((content) => Buffer.from(content ?? []).toString());
}

describe(`${WRITE_COUNT} writes through an outbox with faults (seed ${SEED})`, () => {
  let run: Awaited<ReturnType<typeof runWorkload>>;

  beforeAll(async () => {
    run = await runWorkload();
  });

  test('every kind of fault occurs', () => {
    const faults = uniq(run.phone.injectedFaults);

    expect(faults.sort()).toEqual([
      'crash-after',
      'crash-before',
      'disconnection',
      'hanging-upload',
      'lost-reply',
      'outage',
      'storage-full',
    ]);
  });

  test('the second phone changes records between a commit and its retry', () => {
    expect(run.secondPhone.deletedIds).not.toEqual([]);
    expect(run.secondPhone.renamedIds).not.toEqual([]);
  });

  test("each record's writes commit in order", () => {
    const writesById = groupBy(
      [...run.phone.committedWrites.values()],
      ({ optimisticUpdates }) => optimisticUpdates[0].id,
    );

    const labelLists = Object.values(writesById).map((writes) => writes.map(({ title }) => title));

    expect(labelLists).toEqual(labelLists.map((labels) => uniq(labels).sort()));
  });

  test('directly written documents end in their last state', async () => {
    const places = listData(
      await queryByField(getAdminDb(), savedPlaceCollection, 'ownerId', run.uid).get(),
    );

    expect(sortBy(places, ['id'])).toEqual(sortBy(run.expectedState.places, ['id']));
  });

  test('the thread has each message once, in order', async () => {
    const messages = await listMessages(run.conversationId);

    expect(messages.map(({ sequence, text }) => [sequence, text])).toEqual(
      run.expectedState.messages.map((text, index) => [index + 1, text]),
    );
  });

  test('each photo message refers to its own file', async () => {
    const messages = await listMessages(run.conversationId);

    const fileTexts = await downloadTexts(messages.flatMap(({ photoUrl }) => photoUrl ?? []));

    expect(fileTexts).toEqual(run.expectedState.messageFiles);
  });

  test('the gallery has each file once', async () => {
    const photos = listData(
      await queryByField(getAdminDb(), photoCollection, 'ownerId', run.uid).get(),
    );

    const fileTexts = await downloadTexts(photos.map(({ url }) => url));

    expect(fileTexts.sort()).toEqual(run.expectedState.galleryFiles);
  });

  test('the post has each comment once', async () => {
    const query = getCollection(getAdminDb(), commentCollection).where('postId', '==', run.postId);

    const texts = listData(await query.get()).map(({ text }) => text);

    expect(texts.sort()).toEqual(run.expectedState.comments);
  });

  test('the post counts each comment once', async () => {
    const post = await readDocument(postCollection, run.postId);

    expect(post?.commentCount).toBe(run.expectedState.comments.length);
  });

  test('only edits of records that the second phone deleted are refused', () => {
    const otherEntries = run.phone
      .listEntries()
      .filter(({ write }) => !run.secondPhone.deletedIds.includes(write.optimisticUpdates[0].id));

    expect(otherEntries).toEqual([]);
  });

  test('no sent entry remains in storage', () => {
    const entryKeys = run.storageKeys.filter((key) => key.includes('/outbox/'));

    expect(entryKeys).toHaveLength(run.phone.listEntries().length);
  });

  test('full storage is the only error that is reported', () => {
    expect(run.phone.unexpectedErrors).toEqual([]);
  });
});
