import { CallableError } from '@crosspaws/domain/core/errors';
import type { CallerContext, ServerContext } from '../core/context';

/** Throws `forbidden` unless every URL that is present is one of the caller's uploads. */
export function assertOwnMedia(
  { mediaStorage, uid }: CallerContext,
  urls: (string | null)[],
): void {
  const hasForeignUrl = urls.some(
    (url) => url !== null && mediaStorage.parseUrl(url)?.ownerId !== uid,
  );
  if (hasForeignUrl) throw new CallableError('forbidden');
}

/** Skips URLs that `ownerId` does not own, because a client-written document can hold any URL. */
export async function removeOwnedMedia(
  { mediaStorage }: ServerContext,
  ownerId: string,
  urls: (string | null)[],
): Promise<void> {
  const presentUrls = urls.filter((url) => url !== null);
  const ownedUrls = presentUrls.filter((url) => mediaStorage.parseUrl(url)?.ownerId === ownerId);
  await Promise.all(ownedUrls.map((url) => mediaStorage.remove(url)));
}
