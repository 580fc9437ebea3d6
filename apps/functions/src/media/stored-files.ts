import { THUMBNAIL_SIZES, type MediaSize } from '@crosspaws/domain/media/media';
import { getThumbnailDimensions, THUMBNAIL_QUALITY } from '@crosspaws/domain/media/thumbnail';
import sharp from 'sharp';
import type { MediaStorage } from './media-storage';

// For commands that run from the checkout. The deployed functions do not include sharp.

/** Resolves to null when the file is absent. */
export async function readStoredFile(
  storage: MediaStorage,
  url: string,
  size: MediaSize = 'full',
): Promise<Uint8Array | null> {
  const response = await fetch(await storage.signRead(url, size));
  const content = new Uint8Array(await response.arrayBuffer());
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`Reading ${url} failed with status ${response.status}`);
  return content;
}

/** `content` is a JPEG, or a PDF when `url` names one. */
export async function writeStoredFile(
  storage: MediaStorage,
  url: string,
  content: Uint8Array,
  size: MediaSize = 'full',
): Promise<void> {
  const contentType = url.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  const uploadUrl = await storage.signUpload(url, size, { contentType, sizeBytes: content.length });
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers: { 'Content-Type': contentType },
    body: new Uint8Array(content),
  });
  await response.arrayBuffer();
  if (!response.ok) throw new Error(`Writing ${url} failed with status ${response.status}`);
}

/** One JPEG for each of `THUMBNAIL_SIZES`. Throws when `image` cannot be decoded. */
export async function encodeThumbnails(image: Uint8Array) {
  const dimensions = await sharp(image).metadata();
  return Promise.all(
    THUMBNAIL_SIZES.map(async (size) => ({
      size,
      content: await sharp(image)
        .resize(getThumbnailDimensions(dimensions, size))
        .jpeg({ quality: Math.round(THUMBNAIL_QUALITY * 100) })
        .toBuffer(),
    })),
  );
}
