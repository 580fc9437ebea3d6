import { DAY_MS } from '@crosspaws/domain/core/time';
import { DAILY_UPLOAD_QUOTA_BYTES } from '@crosspaws/domain/media/media';
import { createUpload } from '@crosspaws/functions/media/create-upload';
import { SWEEP_DELAY_MS } from '@crosspaws/functions/media/upload-record';
import { createHealthRecord } from '../../support/fixtures/health';
import { createId } from '../../support/ids';
import { createDog, createOwner } from '../../support/owners';
import { createCallerContext } from '../../support/server-context';

const START_TIME = Date.now();

let uid: string;
let firstUrl: string;

/** The handler runs without its contract, so one request can use the whole quota. */
async function requestUpload({
  callerId = uid,
  now = START_TIME,
  byteCount = DAILY_UPLOAD_QUOTA_BYTES,
  retriedUrl = null as string | null,
} = {}): Promise<string> {
  const { url } = await createUpload(createCallerContext(callerId, { now }), {
    kind: 'attachment',
    contentType: 'application/pdf',
    byteCounts: [byteCount],
    retriedUrl,
  });
  return url;
}

beforeEach(async () => {
  uid = createId();
  firstUrl = await requestUpload();
});

test('one byte past the quota is refused', async () => {
  await expect(requestUpload({ byteCount: 1 })).rejects.toMatchObject({ code: 'upload-quota' });
});

test('the quota is renewed the next day', async () => {
  await expect(requestUpload({ now: START_TIME + DAY_MS })).resolves.toContain(uid);
});

test('a retry of a failed upload is not counted again', async () => {
  expect(await requestUpload({ retriedUrl: firstUrl })).toBe(firstUrl);
});

test('a retry with another size is counted', async () => {
  const result = requestUpload({ retriedUrl: firstUrl, byteCount: 1 });

  await expect(result).rejects.toMatchObject({ code: 'upload-quota' });
});

test("a retry cannot overwrite another owner's file", async () => {
  expect(await requestUpload({ callerId: createId(), retriedUrl: firstUrl })).not.toBe(firstUrl);
});

test('a retry cannot overwrite a file that a document holds', async () => {
  await createHealthRecord(await createDog(await createOwner()), { attachmentUrl: firstUrl });

  expect(await requestUpload({ now: START_TIME + DAY_MS, retriedUrl: firstUrl })).not.toBe(
    firstUrl,
  );
});

test('a retry gets a new URL when the sweep is due', async () => {
  const now = START_TIME + SWEEP_DELAY_MS;

  expect(await requestUpload({ now, retriedUrl: firstUrl })).not.toBe(firstUrl);
});
