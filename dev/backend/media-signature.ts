import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'dev-media-signing-key';

/** What a signature covers, as in a presigned S3 request. */
export interface MediaRequest {
  method: string;
  path: string;
  contentType: string;
  sizeBytes: number;
  expiresAt: number;
}

export function signMediaRequest(request: MediaRequest): string {
  const { method, path, contentType, sizeBytes, expiresAt } = request;
  const canonicalRequest = [method, path, contentType, sizeBytes, expiresAt].join('\n');
  return createHmac('sha256', SIGNING_KEY).update(canonicalRequest).digest('hex');
}
