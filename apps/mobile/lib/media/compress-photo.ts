import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_MEDIA_SIZE_BYTES, MAX_PHOTO_SIDE_PX } from '@crosspaws/domain/media/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { FileService } from '../../services/files/file-service';

interface Encoding {
  maxSidePx: number;
  quality: number;
}

/** Tried in order until one is within the size limit. */
const ENCODINGS: Encoding[] = [
  { maxSidePx: MAX_PHOTO_SIDE_PX, quality: 0.8 },
  { maxSidePx: MAX_PHOTO_SIDE_PX, quality: 0.6 },
  { maxSidePx: 1200, quality: 0.6 },
  { maxSidePx: 800, quality: 0.5 },
];

/** Decoding applies the EXIF orientation, which the size that a picker reports may not. */
async function decodeImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new CallableError('unreadable-image', { cause });
  } finally {
    context.release();
  }
}

async function encodeJpeg(image: ImageRef, { maxSidePx, quality }: Encoding): Promise<string> {
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const context = ImageManipulator.manipulate(image).resize({
    width: Math.max(1, Math.round(image.width * scale)),
    height: Math.max(1, Math.round(image.height * scale)),
  });
  const resizedImage = await context.renderAsync().finally(() => context.release());
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return uri;
  } finally {
    resizedImage.release();
  }
}

/**
 * Returns the URI of an upright JPEG within the photo limits. An image that is already within them
 * is re-encoded too, because that removes its metadata, GPS tags included.
 */
export async function compressPhoto(
  files: Pick<FileService, 'getSizeBytes' | 'deleteFile'>,
  uri: string,
): Promise<string> {
  const image = await decodeImage(uri);
  try {
    for (const encoding of ENCODINGS) {
      const jpegUri = await encodeJpeg(image, encoding);
      if ((await files.getSizeBytes(jpegUri)) <= MAX_MEDIA_SIZE_BYTES.photo) return jpegUri;
      await files.deleteFile(jpegUri);
    }
    throw new CallableError('file-too-large');
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory.
    image.release();
  }
}
