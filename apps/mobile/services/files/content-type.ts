import type { ContentType } from '@crosspaws/domain/media/media';
import type { FileService } from './file-service';

/** PDF readers accept the signature anywhere within this many bytes. */
const HEADER_LENGTH = 1024;
const JPEG_PATTERN = /^\xff\xd8/;
const HEIC_PATTERN = /^[^]{4}ftyphei[cx]/;
const WEBP_PATTERN = /^RIFF[^]{4}WEBP/;

type FileReader = Pick<FileService, 'readBytes'>;

async function readHeader(files: FileReader, uri: string): Promise<string> {
  return String.fromCharCode(...(await files.readBytes(uri, HEADER_LENGTH)));
}

/** Tells apart the formats that the app uploads. Any other content is reported as JPEG. */
export async function detectContentType(files: FileReader, uri: string): Promise<ContentType> {
  const header = await readHeader(files, uri);
  if (WEBP_PATTERN.test(header)) return 'image/webp';
  return header.includes('%PDF-') ? 'application/pdf' : 'image/jpeg';
}

/** True for the formats of a camera, whose images have no transparency. */
export async function isCameraFormat(files: FileReader, uri: string): Promise<boolean> {
  const header = await readHeader(files, uri);
  return JPEG_PATTERN.test(header) || HEIC_PATTERN.test(header);
}
