import type { ContentType } from '@crosspaws/domain/media/media';
import type { MediaStorage, SignedUpload } from '@crosspaws/functions/core/services';
import { mapAsync, range } from 'es-toolkit';
import { createId } from '../support/ids';

const CONTENT = 'file content';
/** More than one page of the S3 storage's listing. */
const MULTI_PAGE_FILE_COUNT = 250;

async function fetchStatus(url: string, init?: RequestInit): Promise<number> {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

function putFile({ uploadUrl, headers }: SignedUpload, body = CONTENT): Promise<number> {
  return fetchStatus(uploadUrl, { method: 'PUT', headers, body });
}

/** Defines the tests that every `MediaStorage` must pass. */
export function describeMediaStorage(storage: MediaStorage): void {
  let ownerId: string;
  let otherOwnerId: string;

  function createUpload(uid = ownerId, contentType: ContentType = 'image/jpeg') {
    return storage.createUpload(uid, {
      kind: 'attachment',
      contentType,
      sizeBytes: CONTENT.length,
    });
  }

  async function storeFile(uid = ownerId, contentType?: ContentType): Promise<string> {
    const upload = await createUpload(uid, contentType);
    expect(await putFile(upload)).toBe(200);
    return upload.url;
  }

  beforeEach(() => {
    ownerId = createId();
    // One id is a prefix of the other, which exposes a prefix match that ignores the separator.
    otherOwnerId = `${ownerId}0`;
  });

  afterEach(async () => {
    await storage.removeOwnerFiles(ownerId);
    await storage.removeOwnerFiles(otherOwnerId);
  });

  describe('createUpload', () => {
    test.each<ContentType>(['image/jpeg', 'application/pdf'])(
      'an uploaded %s is served at its URL',
      async (contentType) => {
        const response = await fetch(await storeFile(ownerId, contentType));

        expect(response.headers.get('content-type')).toBe(contentType);
        expect(await response.text()).toBe(CONTENT);
      },
    );

    test('equal requests get different URLs', async () => {
      const [first, second] = await Promise.all([createUpload(), createUpload()]);

      expect(first.url).not.toBe(second.url);
    });

    test.each([`${CONTENT}!`, 'short'])('a body of another size is refused: %j', async (body) => {
      expect(await putFile(await createUpload(), body)).toBe(403);
    });

    test('another content type is refused', async () => {
      const upload = await createUpload();

      expect(await putFile({ ...upload, headers: { 'Content-Type': 'text/html' } })).toBe(403);
    });

    test("the signature is refused under another owner's prefix", async () => {
      const upload = await createUpload();
      const uploadUrl = upload.uploadUrl.replace(ownerId, otherOwnerId);

      expect(await putFile({ ...upload, uploadUrl })).toBe(403);
    });

    test('an unsigned upload is refused', async () => {
      const upload = await createUpload();

      expect(await putFile({ ...upload, uploadUrl: upload.url })).toBe(403);
    });
  });

  describe('getOwnerId', () => {
    test('a URL belongs to the user who requested its upload', async () => {
      const { url } = await createUpload();

      expect(storage.getOwnerId(url)).toBe(ownerId);
    });

    test.each<[string, (url: string) => string]>([
      ['another host', (url) => url.replace('://', '://other.')],
      ['a dot segment', (url) => url.replace(ownerId, `${ownerId}/../${otherOwnerId}`)],
      ['an escaped dot segment', (url) => url.replace(`${ownerId}/`, `${ownerId}/..%2F`)],
      ['a query', (url) => `${url}?versionId=1`],
      ['no file name', (url) => url.slice(0, url.lastIndexOf('/') + 1)],
    ])('a URL with %s has no owner', async (_description, changeUrl) => {
      const { url } = await createUpload();

      expect(storage.getOwnerId(changeUrl(url))).toBeNull();
    });
  });

  describe('remove', () => {
    test('a removed file is no longer served', async () => {
      const url = await storeFile();

      await storage.remove(url);

      expect(await fetchStatus(url)).toBe(404);
    });

    test('removing an absent file succeeds', async () => {
      const { url } = await createUpload();

      await expect(storage.remove(url)).resolves.toBeUndefined();
    });

    test('an unsigned removal is refused', async () => {
      expect(await fetchStatus(await storeFile(), { method: 'DELETE' })).toBe(403);
    });
  });

  describe('removeOwnerFiles', () => {
    test('every file of the owner is removed', async () => {
      const options = { concurrency: 10 };
      const urls = await mapAsync(range(MULTI_PAGE_FILE_COUNT), () => storeFile(), options);

      await storage.removeOwnerFiles(ownerId);

      const statuses = await mapAsync(urls, (url) => fetchStatus(url), options);
      expect(new Set(statuses)).toEqual(new Set([404]));
    });

    test("another owner's file is kept", async () => {
      const url = await storeFile(otherOwnerId);

      await storage.removeOwnerFiles(ownerId);

      expect(await fetchStatus(url)).toBe(200);
    });
  });
}
