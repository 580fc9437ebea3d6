import {
  createUploadContract,
  listMediaSizes,
  MAX_MEDIA_SIZE_BYTES,
  removeMediaContract,
  type MediaKind,
} from '@crosspaws/domain/media/media';
import type { z } from 'zod';
import { callFunction } from '../../../apps/mobile/lib/firebase/call-function';
import { uploadTestPhoto } from '../../support/dev-server';
import { createSignedOutClient } from '../../support/firebase-client';
import { createOwner, type TestOwner } from '../../support/owners';

const PHOTO_REQUEST = {
  kind: 'photo',
  contentType: 'image/jpeg',
  byteCounts: [100, 10, 20],
  retriedUrl: null,
} satisfies z.input<typeof createUploadContract.input>;

let owner: TestOwner;

beforeAll(async () => {
  owner = await createOwner();
});

describe('createUpload', () => {
  test("a file is stored under the caller's prefix", async () => {
    const { url } = await owner.call(createUploadContract, PHOTO_REQUEST);

    expect(url).toContain(`/${owner.uid}/`);
  });

  test.each<MediaKind>(['photo', 'attachment'])('an oversized %s is refused', async (kind) => {
    const byteCounts = listMediaSizes(kind).map(() => MAX_MEDIA_SIZE_BYTES[kind] + 1);
    const request = { ...PHOTO_REQUEST, kind, byteCounts };

    const result = owner.call(createUploadContract, request);

    await expect(result).rejects.toMatchObject({ code: 'file-too-large' });
  });

  test('a photo without thumbnails is refused', async () => {
    const result = owner.call(createUploadContract, { ...PHOTO_REQUEST, byteCounts: [100] });

    await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test('a PDF is refused as a photo', async () => {
    const result = owner.call(createUploadContract, {
      ...PHOTO_REQUEST,
      contentType: 'application/pdf',
    });

    await expect(result).rejects.toMatchObject({ code: 'unsupported-file' });
  });

  test('a signed-out caller is refused', async () => {
    const result = callFunction(createSignedOutClient(), createUploadContract, PHOTO_REQUEST);

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('removeMedia', () => {
  test('the owner removes a file', async () => {
    const url = await uploadTestPhoto(owner);

    await owner.call(removeMediaContract, { url });

    expect((await fetch(url)).status).toBe(404);
  });

  test("another user cannot remove the owner's file", async () => {
    const [url, unrelatedOwner] = await Promise.all([uploadTestPhoto(owner), createOwner()]);

    const result = unrelatedOwner.call(removeMediaContract, { url });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
    expect((await fetch(url)).status).toBe(200);
  });
});
