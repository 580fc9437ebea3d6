import { getPairId } from '@crosspaws/domain/core/fields';
import { MEDIA_SIZES } from '@crosspaws/domain/media/media';
import { toPrivateUrl } from '@crosspaws/domain/media/media-url';
import { isMediaReferenced } from '@crosspaws/functions/media/media-references';
import { readStoredFile, writeStoredFile } from '@crosspaws/functions/media/stored-files';
import { sweepUploads } from '@crosspaws/functions/media/sweep-uploads';
import { SWEEP_DELAY_MS } from '@crosspaws/functions/media/upload-record';
import { runMigrations } from '@crosspaws/functions/migrations/run-migrations';
import {
  evidencePhotoMigration,
  mediaFileMigration,
} from '@crosspaws/functions/migrations/version-2/media';
import { filterAsync } from 'es-toolkit';
import sharp from 'sharp';
import { getAdminDb } from '../../support/admin';
import { sendText } from '../../support/fixtures/chat';
import { createCircle } from '../../support/fixtures/circles';
import { createHealthRecord } from '../../support/fixtures/health';
import { createLostReport, createSighting } from '../../support/fixtures/lost-dogs';
import { createPost } from '../../support/fixtures/posts';
import { isolateDatabase } from '../../support/isolated-database';
import { isFileStored } from '../../support/media';
import { createDog, createOwner, type TestOwner } from '../../support/owners';
import { createTestContext } from '../../support/server-context';
import { createStorageOutageContext } from '../../support/storage-outage';
import { readTestPhoto } from '../../support/test-photo';

isolateDatabase();

const context = createTestContext();
const { mediaStorage } = context;
let owner: TestOwner;
let otherOwner: TestOwner;

/** As version 1 stored every file: public, with no thumbnails and no upload record. */
async function storeVersion1File(content: Uint8Array = readTestPhoto()): Promise<string> {
  const url = mediaStorage.createUrl(owner.uid, 'photo', 'image/jpeg');
  await writeStoredFile(mediaStorage, url, content);
  return url;
}

async function createMessage(photoUrl: string): Promise<void> {
  const id = await sendText(owner, getPairId(owner.uid, otherOwner.uid), 'Look');
  await getAdminDb().doc(`messages/${id}`).update({ photoUrl });
}

function listStoredSizes(url: string) {
  return filterAsync(MEDIA_SIZES, (size) => isFileStored(url, size));
}

function runDueSweep(): Promise<void> {
  return sweepUploads(createTestContext({ now: Date.now() + SWEEP_DELAY_MS }));
}

beforeAll(async () => {
  owner = await createOwner();
  otherOwner = await createOwner();
});

describe.each<[string, (url: string) => Promise<unknown>]>([
  ['a chat photo', createMessage],
  [
    'a circle photo',
    async (photoUrl) => createPost(owner, { photoUrl, circleId: await createCircle(owner) }),
  ],
  [
    'a sighting photo',
    async (photoUrl) => createSighting(owner, await createLostReport(otherOwner), { photoUrl }),
  ],
  [
    'an attachment',
    async (attachmentUrl) => createHealthRecord(await createDog(owner), { attachmentUrl }),
  ],
])('%s', (_description, createRecord) => {
  let url: string;

  beforeAll(async () => {
    url = await storeVersion1File();
    await createRecord(url);
    await mediaFileMigration.migrateFile(context, url);
  });

  test('is stored privately in every size', async () => {
    expect(await listStoredSizes(toPrivateUrl(url))).toEqual(MEDIA_SIZES);
  });

  test('is named by its record', async () => {
    expect(await isMediaReferenced(context.db, toPrivateUrl(url))).toBe(true);
  });

  test('leaves the public bucket', async () => {
    expect(await listStoredSizes(url)).toEqual([]);
  });
});

test("a public post's photo gets thumbnails in place", async () => {
  const url = await storeVersion1File(await sharp(readTestPhoto()).resize(1600, 1200).toBuffer());
  await createPost(owner, { photoUrl: url });

  await mediaFileMigration.migrateFile(context, url);

  const thumbnail = await readStoredFile(mediaStorage, url, 'medium');
  expect(await sharp(thumbnail ?? undefined).metadata()).toMatchObject({ width: 600, height: 450 });
});

test("another owner's health record cannot make a dog's photo private", async () => {
  const url = await storeVersion1File();
  await createDog(owner, { photoUrl: url });
  await createHealthRecord(await createDog(otherOwner), { attachmentUrl: url });

  await mediaFileMigration.migrateFile(context, url);

  expect(await listStoredSizes(url)).toEqual(MEDIA_SIZES);
});

test('a file that is no image is moved without thumbnails', async () => {
  const url = await storeVersion1File(Buffer.from('not an image'));
  await createMessage(url);

  await mediaFileMigration.migrateFile(context, url);

  expect(await listStoredSizes(toPrivateUrl(url))).toEqual(['full']);
});

test('a repeated run completes an interrupted move', async () => {
  const url = await storeVersion1File();
  await createMessage(url);
  await expect(
    mediaFileMigration.migrateFile(createStorageOutageContext(owner.uid), url),
  ).rejects.toThrow();

  await mediaFileMigration.migrateFile(context, url);

  expect(await listStoredSizes(url)).toEqual([]);
});

test("an abuse report's evidence follows a moved photo", async () => {
  const url = await storeVersion1File();
  await createMessage(url);
  const reportRef = await getAdminDb()
    .collection('abuseReports')
    .add({ evidence: { photoUrls: [url] } });
  await mediaFileMigration.migrateFile(context, url);

  await runMigrations(context, [evidencePhotoMigration]);

  expect((await reportRef.get()).get('evidence.photoUrls')).toEqual([toPrivateUrl(url)]);
});

describe('a file that only a version 1 outbox names', () => {
  let url: string;

  beforeEach(async () => {
    url = await storeVersion1File();
    await mediaFileMigration.migrateFile(context, url);
  });

  test('outlasts the sweep at both URLs', async () => {
    await runDueSweep();

    expect(await listStoredSizes(url)).toEqual(MEDIA_SIZES);
    expect(await listStoredSizes(toPrivateUrl(url))).toEqual(MEDIA_SIZES);
  });

  test('keeps only its private copy after its message arrives', async () => {
    await createMessage(toPrivateUrl(url));

    await runDueSweep();

    expect(await listStoredSizes(url)).toEqual([]);
    expect(await listStoredSizes(toPrivateUrl(url))).toEqual(MEDIA_SIZES);
  });
});
