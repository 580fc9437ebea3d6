import {
  MEDIA_SIZES,
  type ContentType,
  type MediaKind,
  type MediaSize,
} from '@crosspaws/domain/media/media';
import { getSizedPath } from '@crosspaws/domain/media/media-url';
import type { MediaStorage } from '@crosspaws/functions/media/media-storage';
import { mapAsync, range } from 'es-toolkit';
import { createId } from '../support/ids';
import { waitUntil } from '../support/wait-until';

const CONTENT = 'file content';
/** More than one page of the S3 storage's listing. */
const MULTI_PAGE_FILE_COUNT = 250;

interface SignedUpload {
  url: string;
  uploadUrl: string;
  headers: Record<string, string>;
}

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

  async function signUpload(
    url: string,
    size: MediaSize,
    contentType: ContentType = 'image/jpeg',
  ): Promise<SignedUpload> {
    const uploadUrl = await storage.signUpload(url, size, {
      contentType,
      sizeBytes: CONTENT.length,
    });
    return { url, uploadUrl, headers: { 'Content-Type': contentType } };
  }

  function createUpload(uid = ownerId, contentType: ContentType = 'image/jpeg') {
    return signUpload(storage.createUrl(uid, 'photo', contentType), 'full', contentType);
  }

  async function storeEverySize(kind: MediaKind): Promise<string> {
    const url = storage.createUrl(ownerId, kind, 'image/jpeg');
    for (const size of MEDIA_SIZES) expect(await putFile(await signUpload(url, size))).toBe(200);
    return url;
  }

  function fetchSignedStatuses(url: string): Promise<number[]> {
    return mapAsync(MEDIA_SIZES, async (size) => fetchStatus(await storage.signRead(url, size)));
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

  describe('signUpload', () => {
    test.each<ContentType>(['image/jpeg', 'image/webp'])(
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

  describe.each(MEDIA_SIZES)('the %s size', (size) => {
    test('of a public photo is served without a signature', async () => {
      expect(await fetchStatus(getSizedPath(await storeEverySize('photo'), size))).toBe(200);
    });

    test('of a private photo is served with a signature', async () => {
      const response = await fetch(
        await storage.signRead(await storeEverySize('private-photo'), size),
      );

      expect(await response.text()).toBe(CONTENT);
    });

    test('of a private photo is not served at its URL', async () => {
      const url = getSizedPath(await storeEverySize('private-photo'), size);

      expect([403, 404]).toContain(await fetchStatus(url));
    });
  });

  describe('signRead', () => {
    test('the private bucket refuses a read without the signature', async () => {
      const readUrl = await storage.signRead(await storeEverySize('private-photo'), 'full');

      expect(await fetchStatus(readUrl.split('?')[0])).toBeGreaterThanOrEqual(400);
    });

    test('the signature is refused for another file', async () => {
      const readUrl = await storage.signRead(await storeEverySize('private-photo'), 'small');

      expect(await fetchStatus(readUrl.replace('.small.', '.'))).toBe(403);
    });

    test('the signature is refused for a removal', async () => {
      const readUrl = await storage.signRead(await storeEverySize('private-photo'), 'full');

      expect(await fetchStatus(readUrl, { method: 'DELETE' })).toBe(403);
    });

    test('the signature expires', async () => {
      const readUrl = await storage.signRead(await storeEverySize('private-photo'), 'full', 1);

      await waitUntil(async () => expect(await fetchStatus(readUrl)).toBeGreaterThanOrEqual(400));
    });
  });

  test('listPublicUrls lists a photo without its thumbnails', async () => {
    const url = await storeEverySize('photo');

    const { urls } = await storage.listPublicUrls(`${ownerId}/`);

    expect(urls.filter((listedUrl) => listedUrl.includes(ownerId))).toEqual([url]);
  });

  describe('remove', () => {
    test('a removed file is no longer served', async () => {
      const url = await storeFile();

      await storage.remove(url);

      expect(await fetchStatus(url)).toBe(404);
    });

    test.each<MediaKind>(['photo', 'private-photo'])('removes every size of a %s', async (kind) => {
      const url = await storeEverySize(kind);

      await storage.remove(url);

      expect(await fetchSignedStatuses(url)).toEqual([404, 404, 404]);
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

    test('private files are removed', async () => {
      const url = await storeEverySize('private-photo');

      await storage.removeOwnerFiles(ownerId);

      expect(await fetchSignedStatuses(url)).toEqual([404, 404, 404]);
    });

    test("another owner's file is kept", async () => {
      const url = await storeFile(otherOwnerId);

      await storage.removeOwnerFiles(ownerId);

      expect(await fetchStatus(url)).toBe(200);
    });
  });
}
