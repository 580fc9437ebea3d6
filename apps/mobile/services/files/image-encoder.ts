import { CallableError } from '@crosspaws/domain/core/errors';
import type { ThumbnailSize } from '@crosspaws/domain/media/media';
import {
  getThumbnailDimensions,
  THUMBNAIL_QUALITY,
  type Dimensions,
} from '@crosspaws/domain/media/thumbnail';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { isCameraFormat } from './content-type';
import type { FileService } from './file-service';

export interface Encoding {
  getDimensions: (image: Dimensions) => Dimensions;
  quality: number;
}

/** The manipulator cannot paint a background, and JPEG would turn transparent pixels black. */
export async function chooseFormat(files: Pick<FileService, 'readBytes'>, uri: string) {
  return (await isCameraFormat(files, uri)) ? SaveFormat.JPEG : SaveFormat.WEBP;
}

/** Decoding applies the EXIF orientation, which the size that a picker reports may not. */
export async function decodeImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new CallableError('unreadable-image', { cause });
  } finally {
    context.release();
  }
}

export async function encodeImage(
  image: ImageRef,
  format: SaveFormat,
  { getDimensions, quality }: Encoding,
): Promise<string> {
  const context = ImageManipulator.manipulate(image).resize(getDimensions(image));
  const resizedImage = await context.renderAsync().finally(() => context.release());
  try {
    const { uri } = await resizedImage.saveAsync({ format, compress: quality });
    return uri;
  } finally {
    resizedImage.release();
  }
}

/** `uri` is a result of `compressPhoto`, so the thumbnail gets the same format. */
export async function encodeThumbnail(
  files: Pick<FileService, 'readBytes'>,
  uri: string,
  size: ThumbnailSize,
): Promise<string> {
  const format = await chooseFormat(files, uri);
  const image = await decodeImage(uri);
  return encodeImage(image, format, {
    getDimensions: (dimensions) => getThumbnailDimensions(dimensions, size),
    quality: THUMBNAIL_QUALITY,
  }).finally(() => image.release());
}
