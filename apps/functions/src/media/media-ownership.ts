import { CallableError } from '@crosspaws/domain/core/errors';
import type { CallerContext, ServerContext } from '../core/context';
import { isOpenReportEvidence } from '../moderation/report-queries';
import { scheduleSweep } from './upload-record';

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

/**
 * Skips URLs that `ownerId` does not own, because a client-written document can hold any URL. The
 * evidence of an open abuse report is left to the sweep.
 */
export async function removeOwnedMedia(
  context: ServerContext,
  ownerId: string,
  urls: (string | null)[],
): Promise<void> {
  const { db, mediaStorage } = context;
  const presentUrls = urls.filter((url) => url !== null);
  const ownedUrls = presentUrls.filter((url) => mediaStorage.parseUrl(url)?.ownerId === ownerId);
  await Promise.all(
    ownedUrls.map(async (url) =>
      (await isOpenReportEvidence(db, url))
        ? scheduleSweep(context, { ownerId, url, byteCounts: [], alternateUrl: null })
        : mediaStorage.remove(url),
    ),
  );
}
