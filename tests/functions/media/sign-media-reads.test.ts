import { getPairId } from '@crosspaws/domain/core/fields';
import { signMediaReadsContract, type MediaSize } from '@crosspaws/domain/media/media';
import { uploadTestPhoto } from '../../support/dev-server';
import { sendPhoto, writeWalkChat } from '../../support/fixtures/chat';
import { changeMembership, createCircle } from '../../support/fixtures/circles';
import { createHealthRecord } from '../../support/fixtures/health';
import { createLostReport, createSighting } from '../../support/fixtures/lost-dogs';
import { createPost } from '../../support/fixtures/posts';
import { createId } from '../../support/ids';
import { createDog, createOwner, type TestOwner } from '../../support/owners';

let uploader: TestOwner;
let reader: TestOwner;
let unrelatedOwner: TestOwner;

async function canRead(owner: TestOwner, url: string, size: MediaSize = 'full'): Promise<boolean> {
  const { readUrls } = await owner.call(signMediaReadsContract, { files: [{ url, size }] });
  return readUrls[0] !== null && (await fetch(readUrls[0])).ok;
}

async function postPhoto(circleId: string): Promise<string> {
  const photoUrl = await uploadTestPhoto(uploader, 'private-photo');
  await createPost(uploader, { circleId, photoUrl });
  return photoUrl;
}

async function reportSightingPhoto(): Promise<string> {
  const photoUrl = await uploadTestPhoto(uploader, 'private-photo');
  await createSighting(uploader, await createLostReport(reader), { photoUrl });
  return photoUrl;
}

beforeAll(async () => {
  [uploader, reader, unrelatedOwner] = await Promise.all([
    createOwner(),
    createOwner(),
    createOwner(),
  ]);
});

describe.each<[string, () => Promise<string>]>([
  ['a chat photo', () => sendPhoto(uploader, getPairId(uploader.uid, reader.uid), 'private-photo')],
  ['a circle photo', async () => postPhoto(await createCircle(uploader, [reader]))],
  ['a sighting photo', reportSightingPhoto],
])('%s', (_description, createPhoto) => {
  let url: string;

  beforeAll(async () => {
    url = await createPhoto();
  });

  test.each<MediaSize>(['full', 'medium'])(
    "is readable in %s size by its record's reader",
    async (size) => {
      expect(await canRead(reader, url, size)).toBe(true);
    },
  );

  test('is refused to an unrelated owner', async () => {
    expect(await canRead(unrelatedOwner, url)).toBe(false);
  });

  test('is not served at its URL', async () => {
    expect((await fetch(url)).ok).toBe(false);
  });
});

test('a circle photo is refused to a removed member', async () => {
  const circleId = await createCircle(uploader, [reader]);
  const url = await postPhoto(circleId);

  await changeMembership(uploader, circleId, reader, 'none');

  expect(await canRead(reader, url)).toBe(false);
});

test("a walk chat's photo is refused to a former participant", async () => {
  const walkId = createId();
  const conversationId = await writeWalkChat([uploader, reader], walkId);
  const url = await sendPhoto(uploader, conversationId, 'private-photo');

  await writeWalkChat([uploader], walkId);

  expect(await canRead(reader, url)).toBe(false);
});

test('an attachment is readable by its owner', async () => {
  expect(await canRead(uploader, await uploadTestPhoto(uploader, 'attachment'))).toBe(true);
});

test("naming another owner's attachment in one's own record grants no access", async () => {
  const attachmentUrl = await uploadTestPhoto(uploader, 'attachment');

  await createHealthRecord(await createDog(unrelatedOwner), { attachmentUrl });

  expect(await canRead(unrelatedOwner, attachmentUrl)).toBe(false);
});

test('a URL outside the store gets no signature', async () => {
  const files = [{ url: 'https://other.invalid/a/b.jpg', size: 'full' as const }];

  expect(await reader.call(signMediaReadsContract, { files })).toEqual({ readUrls: [null] });
});
