import { CallableError } from '@crosspaws/domain/core/errors';
import { MAX_MEDIA_SIZE_BYTES } from '@crosspaws/domain/media/media';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { z } from 'zod';
import { detectContentType } from '../../services/files/content-type';
import type { FileService } from '../../services/files/file-service';
import { formatFileSize } from '../i18n/format';
import { i18n } from '../i18n/i18n';
import { compressPhoto } from '../media/compress-photo';

/** The precision of `formatFileSize`. Rounding up keeps an excessive size distinct from the limit. */
const SIZE_STEP_BYTES = 100_000;

export const attachmentSchema = z.object({
  uri: z.string(),
  /** Null for the attachment that the record already has, which needs no upload. */
  newFile: z.object({ name: z.string() }).nullable(),
});

export type Attachment = z.infer<typeof attachmentSchema>;

export function toNewAttachment(uri: string, name: string): Attachment {
  return { uri, newFile: { name } };
}

/** Undefined when `sizeBytes` is within the limit. */
export function getSizeErrorMessage(sizeBytes: number): string | undefined {
  if (sizeBytes <= MAX_MEDIA_SIZE_BYTES.attachment) return undefined;
  return i18n.t('attachment.tooLarge', {
    ns: 'health',
    size: formatFileSize(Math.ceil(sizeBytes / SIZE_STEP_BYTES) * SIZE_STEP_BYTES),
    limit: formatFileSize(MAX_MEDIA_SIZE_BYTES.attachment),
  });
}

/** Re-encodes an image, which removes its GPS tags. Any other file must be a PDF. */
export async function prepareAttachment(
  files: Pick<FileService, 'getSizeBytes' | 'readBytes' | 'deleteFile'>,
  { uri, name, mimeType }: DocumentPickerAsset,
): Promise<Attachment> {
  if (mimeType?.startsWith('image/')) {
    return toNewAttachment(await compressPhoto(files, uri, 'attachment'), name);
  }

  // Some document providers report no MIME type, or a generic one.
  const isPdf = (await detectContentType(files, uri)) === 'application/pdf';
  if (!isPdf) throw new CallableError('unsupported-file');
  return toNewAttachment(uri, name);
}
