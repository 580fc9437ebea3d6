import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import {
  DAILY_UPLOAD_QUOTA_BYTES,
  listMediaSizes,
  type createUploadContract,
} from '@crosspaws/domain/media/media';
import { isEqual, sum } from 'es-toolkit';
import type { CallerContext } from '../core/context';
import { enforceRateLimit } from '../core/rate-limit';
import { isMediaReferenced } from './media-references';
import { getUploadRef, scheduleSweep } from './upload-record';

type UploadRequest = InputOf<typeof createUploadContract>;

const UPLOAD_QUOTA = { maxCount: DAILY_UPLOAD_QUOTA_BYTES, windowMs: DAY_MS };

/** A retry overwrites its own earlier attempt, but never a file that a document already holds. */
async function findReusableUrl(
  { db, uid, now, mediaStorage }: CallerContext,
  { kind, byteCounts, retriedUrl }: UploadRequest,
): Promise<string | null> {
  if (retriedUrl === null) return null;
  const upload = (await getUploadRef(db, retriedUrl).get()).data();
  const isSameFile =
    upload?.ownerId === uid &&
    isEqual(upload.byteCounts, byteCounts) &&
    mediaStorage.parseUrl(retriedUrl)?.isPrivate === (kind !== 'photo');
  // A sweep that has already read the record would remove the new upload.
  if (!isSameFile || upload.sweepAt < now + HOUR_MS) return null;
  return (await isMediaReferenced(db, retriedUrl)) ? null : retriedUrl;
}

/** Throws `upload-quota` when the caller has used the day's bytes. */
async function allocateUrl(context: CallerContext, request: UploadRequest): Promise<string> {
  const { uid, mediaStorage } = context;
  try {
    await enforceRateLimit(context, `uploadedBytes/${uid}`, UPLOAD_QUOTA, sum(request.byteCounts));
  } catch (error) {
    const isExhausted = error instanceof CallableError && error.code === 'rate-limited';
    throw isExhausted ? new CallableError('upload-quota') : error;
  }
  return mediaStorage.createUrl(uid, request.kind, request.contentType);
}

export async function createUpload(
  context: CallerContext,
  request: UploadRequest,
): Promise<OutputOf<typeof createUploadContract>> {
  const { kind, contentType, byteCounts } = request;
  const url = (await findReusableUrl(context, request)) ?? (await allocateUrl(context, request));
  await scheduleSweep(context, { ownerId: context.uid, url, byteCounts, alternateUrl: null });
  const uploadUrls = await Promise.all(
    listMediaSizes(kind).map((size, index) =>
      context.mediaStorage.signUpload(url, size, { contentType, sizeBytes: byteCounts[index] }),
    ),
  );
  return { url, uploadUrls };
}
