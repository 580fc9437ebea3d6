import { createUploadContract } from '@crosspaws/domain/media/media';
import * as devServerClient from '../../dev/backend/dev-server-client';
import { backendAddresses } from './backend-addresses';
import type { TestOwner } from './owners';
import { readTestPhoto } from './test-photo';

/** Uploads a small JPEG as `owner` and returns its URL. */
export async function uploadTestPhoto(owner: TestOwner): Promise<string> {
  const body = readTestPhoto();
  const { uploadUrl, headers, url } = await owner.call(createUploadContract, {
    kind: 'photo',
    contentType: 'image/jpeg',
    sizeBytes: body.length,
  });
  await devServerClient.fetchOrThrow(uploadUrl, { method: 'PUT', headers, body });
  return url;
}

export function listPushes(token: string) {
  return devServerClient.listPushes(backendAddresses, { token });
}

export function listMails(address: string) {
  return devServerClient.listMails(backendAddresses, address);
}
