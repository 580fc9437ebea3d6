import { toPrivateUrl } from '@crosspaws/domain/media/media-url';
import { z } from 'zod';
import { isLocalUri } from '../../media/local-uri';
import type { Write } from '../../offline/write';
import { replaceUris } from '../../offline/write-files';

const fileFieldsSchema = z.object({
  circleId: z.string().nullish(),
  photoUrl: z.string().nullish(),
  attachmentUrl: z.string().nullish(),
});

function findPrivateFileUri({ operation }: Write): string | null | undefined {
  if (operation.type === 'delete') return null;
  if (operation.type !== 'call') {
    return operation.path === 'healthRecords'
      ? fileFieldsSchema.parse(operation.fields).attachmentUrl
      : null;
  }
  if (!['sendMessage', 'reportSighting', 'savePost'].includes(operation.name)) return null;
  const { circleId, photoUrl } = fileFieldsSchema.parse(operation.input);
  return operation.name === 'savePost' && circleId === null ? null : photoUrl;
}

/**
 * Makes the file of a private record private. For one that version 1 had already uploaded, the
 * server's migration has made the private copy. Runs before any step renames a call.
 */
export function migratePrivateFiles(write: Write): Write {
  const uri = findPrivateFileUri(write);
  if (!uri) return write;
  if (!isLocalUri(uri)) return replaceUris(write, new Map([[uri, toPrivateUrl(uri)]]));
  return {
    ...write,
    uploads: write.uploads.map((upload) =>
      upload.kind === 'photo' ? { ...upload, kind: 'private-photo' } : upload,
    ),
  };
}
