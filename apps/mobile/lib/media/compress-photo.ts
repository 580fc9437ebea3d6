import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_MEDIA_SIZE_BYTES, MAX_PHOTO_SIDE_PX } from '@crosspaws/domain/media/media';
import { scaleDimensions, type Dimensions } from '@crosspaws/domain/media/thumbnail';
import type { FileService } from '../../services/files/file-service';
import {
  chooseFormat,
  decodeImage,
  encodeImage,
  type Encoding,
} from '../../services/files/image-encoder';

export type ImagePurpose = 'photo' | 'attachment';

const MAX_DOCUMENT_PIXEL_COUNT = 12_000_000;
/** About 240 dpi across an A4 page. */
const MAX_DOCUMENT_SHORT_SIDE_PX = 2000;
const MAX_WEBP_SIDE_PX = 16_383;

function limitLongSide(maxSidePx: number): Encoding['getDimensions'] {
  return (image) => scaleDimensions(image, maxSidePx / Math.max(image.width, image.height));
}

/** A limit on the long side would make the text of a tall screenshot illegible. */
function getDocumentDimensions({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(
    Math.sqrt(MAX_DOCUMENT_PIXEL_COUNT / (width * height)),
    MAX_DOCUMENT_SHORT_SIDE_PX / Math.min(width, height),
    MAX_WEBP_SIDE_PX / Math.max(width, height),
  );
  return scaleDimensions({ width, height }, scale);
}

/** Tried in order until one is within the size limit. */
const ENCODINGS: Record<ImagePurpose, Encoding[]> = {
  photo: [
    { getDimensions: limitLongSide(MAX_PHOTO_SIDE_PX), quality: 0.8 },
    { getDimensions: limitLongSide(MAX_PHOTO_SIDE_PX), quality: 0.6 },
    { getDimensions: limitLongSide(1200), quality: 0.6 },
    { getDimensions: limitLongSide(800), quality: 0.5 },
  ],
  attachment: [
    { getDimensions: getDocumentDimensions, quality: 0.8 },
    { getDimensions: getDocumentDimensions, quality: 0.5 },
  ],
};

/**
 * Returns the URI of an upright JPEG or WebP within the limits of `purpose`. An image that is
 * already within them is re-encoded too, because that removes its metadata, GPS tags included.
 */
export async function compressPhoto(
  files: Pick<FileService, 'getSizeBytes' | 'readBytes' | 'deleteFile'>,
  uri: string,
  purpose: ImagePurpose,
): Promise<string> {
  const format = await chooseFormat(files, uri);
  const image = await decodeImage(uri);
  try {
    for (const encoding of ENCODINGS[purpose]) {
      const encodedUri = await encodeImage(image, format, encoding);
      const sizeBytes = await files.getSizeBytes(encodedUri);
      if (sizeBytes <= MAX_MEDIA_SIZE_BYTES[purpose]) return encodedUri;
      await files.deleteFile(encodedUri);
    }
    throw new CallableError('file-too-large');
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory.
    image.release();
  }
}
