import { listMediaSizes, type MediaKind } from '@crosspaws/domain/media/media';
import { createUpload } from '@crosspaws/functions/media/create-upload';
import * as devServerClient from '../../dev/backend/dev-server-client';
import { backendAddresses } from './backend-addresses';
import type { TestOwner } from './owners';
import { createCallerContext } from './server-context';
import { readTestPhoto } from './test-photo';

/** Uploads a small JPEG as `owner`, in every size of `kind`, and returns its URL. */
export async function uploadTestPhoto(
  owner: TestOwner,
  kind: MediaKind = 'photo',
): Promise<string> {
  const body = readTestPhoto();
  const { url, uploadUrls } = await createUpload(createCallerContext(owner.uid), {
    kind,
    contentType: 'image/jpeg',
    byteCounts: listMediaSizes(kind).map(() => body.length),
    retriedUrl: null,
  });
  const request = { method: 'PUT', headers: { 'Content-Type': 'image/jpeg' }, body };
  await Promise.all(
    uploadUrls.map((uploadUrl) => devServerClient.fetchOrThrow(uploadUrl, request)),
  );
  return url;
}

export function listPushes(token: string) {
  return devServerClient.listPushes(backendAddresses, { token });
}

export function listMails(address: string) {
  return devServerClient.listMails(backendAddresses, address);
}
