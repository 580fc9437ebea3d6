import { MEDIA_SIZES, UPLOAD_REUSE_MS } from '@crosspaws/domain/media/media';
import { MEDIA_FIELDS } from '@crosspaws/functions/media/media-references';
import { sweepUploads } from '@crosspaws/functions/media/sweep-uploads';
import { SWEEP_DELAY_MS, uploadCollection } from '@crosspaws/functions/media/upload-record';
import { filterAsync, uniq } from 'es-toolkit';
import { z } from 'zod';
import { getAdminDb } from '../../support/admin';
import { listExportedCollections } from '../../support/defined-collections';
import { uploadTestPhoto } from '../../support/dev-server';
import { createFullAccount, type FullAccount } from '../../support/fixtures/full-account';
import { dumpDatabase, findFileUrls, isolateDatabase } from '../../support/isolated-database';
import { isFileStored } from '../../support/media';
import { createTestContext } from '../../support/server-context';
import { createStorageOutageContext } from '../../support/storage-outage';

/** Fields that repeat a URL of one of `MEDIA_FIELDS`, and so keep no file in storage themselves. */
const COPIED_URL_FIELDS = ['abuseReports.evidence', 'uploads.alternateUrl', 'uploads.url'];

isolateDatabase();

let account: FullAccount;

function runSweepAfter(delayMs: number): Promise<void> {
  return sweepUploads(createTestContext({ now: Date.now() + delayMs }));
}

beforeAll(async () => {
  account = await createFullAccount();
});

test('every stored field with a URL is known to the sweep', () => {
  const knownFields = [
    ...MEDIA_FIELDS.map(({ path, field }) => `${path}.${field}`),
    ...COPIED_URL_FIELDS,
  ];

  const urlFields = listExportedCollections().flatMap(({ path, schema }) =>
    Object.entries(z.toJSONSchema(schema, { unrepresentable: 'any' }).properties ?? {})
      .filter((field) => /urls?"/i.test(JSON.stringify(field)))
      .map(([name]) => `${path}.${name}`),
  );

  // An embedded dog repeats the photo of its dog.
  const checkedFields = urlFields.filter(
    (field) => !/\.(dogs?|participants|attendees|period)$/.test(field),
  );
  expect(checkedFields.sort()).toEqual(knownFields.sort());
});

test('keeps an upload for as long as an outbox relies on it', async () => {
  const url = await uploadTestPhoto(account.owner);

  await runSweepAfter(2 * UPLOAD_REUSE_MS);

  expect(await isFileStored(url)).toBe(true);
});

test.each(['photo', 'private-photo'] as const)(
  'removes every size of an unused %s',
  async (kind) => {
    const url = await uploadTestPhoto(account.owner, kind);

    await runSweepAfter(SWEEP_DELAY_MS);

    expect(await filterAsync(MEDIA_SIZES, (size) => isFileStored(url, size))).toEqual([]);
  },
);

test('keeps the files of every collection', async () => {
  await runSweepAfter(SWEEP_DELAY_MS);

  const urls = uniq(findFileUrls(await dumpDatabase(), account.owner.uid));

  expect(urls.length).toBeGreaterThanOrEqual(MEDIA_FIELDS.length);
  expect(await filterAsync(urls, (url) => isFileStored(url))).toEqual(urls);
});

test('checks each upload once', async () => {
  await runSweepAfter(SWEEP_DELAY_MS);

  expect((await getAdminDb().collection(uploadCollection.path).get()).size).toBe(0);
});

test('repeats a removal that a storage outage interrupted', async () => {
  const url = await uploadTestPhoto(account.owner);
  const outageContext = createStorageOutageContext(account.owner.uid);
  await expect(
    sweepUploads({ ...outageContext, now: Date.now() + SWEEP_DELAY_MS }),
  ).rejects.toThrow();

  await runSweepAfter(SWEEP_DELAY_MS);

  expect(await isFileStored(url)).toBe(false);
});
