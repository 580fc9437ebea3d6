import { MEDIA_SIZES } from '@crosspaws/domain/media/media';
import type { ServerContext } from '../core/context';
import type { AbuseReport } from '../moderation/abuse-report';
import { isOpenReportEvidence } from '../moderation/report-queries';
import { isMediaReferenced } from './media-references';

const LINK_LIFETIME_S = 3600;

/**
 * Replaces a report's photos by links that the operator can open, one for each size, because a
 * modified client can upload thumbnails that differ from their photo. URLs outside the store, which
 * a client-written document can hold, are omitted.
 */
export async function signEvidencePhotos(
  { mediaStorage }: ServerContext,
  report: AbuseReport,
): Promise<AbuseReport> {
  if (!report.evidence) return report;
  const links = report.evidence.photoUrls
    .filter((url) => mediaStorage.parseUrl(url) !== null)
    .flatMap((url) => MEDIA_SIZES.map((size) => mediaStorage.signRead(url, size, LINK_LIFETIME_S)));
  return { ...report, evidence: { ...report.evidence, photoUrls: await Promise.all(links) } };
}

/** Removes the photos that only this report keeps in storage. */
export async function removeEvidencePhotos(
  { db, mediaStorage }: ServerContext,
  { id, evidence }: AbuseReport,
): Promise<void> {
  if (!evidence) return;
  for (const url of evidence.photoUrls) {
    if (mediaStorage.parseUrl(url)?.ownerId !== evidence.authorId) continue;
    const isHeld = (await isMediaReferenced(db, url)) || (await isOpenReportEvidence(db, url, id));
    if (!isHeld) await mediaStorage.remove(url);
  }
}
