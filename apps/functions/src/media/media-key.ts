import { randomUUID } from 'node:crypto';
import type { ContentType } from '@crosspaws/domain/media/media';

const EXTENSIONS: Record<ContentType, string> = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' };

/** Admits no dot segment, escape or query, so a key cannot name a file of another owner. */
const KEY_PATTERN = /^([\w-]+)\/[\w-]+\.(?:jpg|pdf)$/;

/** Anyone who has a file's URL can read it, so the key must be unguessable. */
export function createMediaKey(ownerId: string, contentType: ContentType): string {
  return `${ownerId}/${randomUUID()}.${EXTENSIONS[contentType]}`;
}

/** Null when `url` is not a file under `baseUrl`, which has no trailing slash. */
export function parseMediaUrl(
  baseUrl: string,
  url: string,
): { key: string; ownerId: string } | null {
  const urlPrefix = `${baseUrl}/`;
  if (!url.startsWith(urlPrefix)) return null;
  const match = KEY_PATTERN.exec(url.slice(urlPrefix.length));
  if (!match) return null;
  const [key, ownerId] = match;
  return { key, ownerId };
}
