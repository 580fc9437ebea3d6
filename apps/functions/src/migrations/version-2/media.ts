import { messageCollection } from '@crosspaws/domain/chat/message';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import { sightingReporterCollection } from '@crosspaws/domain/lost-dogs/sighting';
import { toPrivateUrl } from '@crosspaws/domain/media/media-url';
import { postCollection } from '@crosspaws/domain/posts/post';
import { isEqual, mapAsync } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { isMediaReferenced } from '../../media/media-references';
import type { MediaStorage } from '../../media/media-storage';
import { encodeThumbnails, readStoredFile, writeStoredFile } from '../../media/stored-files';
import { getUploadRef, scheduleSweep } from '../../media/upload-record';
import type { FileMigration, Migration } from '../migration';

const PRIVATE_FIELDS = [
  { path: messageCollection.path, field: 'photoUrl', uploaderField: 'senderId' },
  { path: postCollection.path, field: 'photoUrl', uploaderField: 'authorId' },
  { path: sightingReporterCollection.path, field: 'photoUrl', uploaderField: 'reporterId' },
  { path: healthRecordCollection.path, field: 'attachmentUrl', uploaderField: 'ownerId' },
];

/** Only the uploader's own documents count, because a health record can name any URL. */
async function findPrivateReferences(db: Firestore, url: string, ownerId: string) {
  const references = await mapAsync(PRIVATE_FIELDS, async ({ path, field, uploaderField }) => {
    const { docs } = await db.collection(path).where(field, '==', url).get();
    return docs
      .filter((document) => document.get(uploaderField) === ownerId)
      .filter((document) => path !== postCollection.path || document.get('circleId') !== null)
      .map(({ ref }) => ({ ref, field }));
  });
  return references.flat();
}

async function writeThumbnails(storage: MediaStorage, url: string, content: Uint8Array) {
  if (url.endsWith('.pdf')) return;
  const thumbnails = await encodeThumbnails(content).catch((error: unknown) => {
    warn(`${url} gets no thumbnails, because it cannot be decoded: ${String(error)}`);
    return [];
  });
  for (const thumbnail of thumbnails) {
    await writeStoredFile(storage, url, thumbnail.content, thumbnail.size);
  }
}

async function migrateFile(context: ServerContext, url: string): Promise<void> {
  const { db, mediaStorage } = context;
  const ownerId = mediaStorage.parseUrl(url)?.ownerId;
  if (ownerId === undefined || (await getUploadRef(db, url).get()).exists) return;
  const content = await readStoredFile(mediaStorage, url);
  if (content === null) return;

  const privateUrl = toPrivateUrl(url);
  const references = await findPrivateReferences(db, url, ownerId);
  // An interrupted run may have updated the documents already.
  const isPrivate =
    references.length > 0 || (await findPrivateReferences(db, privateUrl, ownerId)).length > 0;
  if (!isPrivate) {
    await writeThumbnails(mediaStorage, url, content);
    if (await isMediaReferenced(db, url)) return;
  }

  await writeStoredFile(mediaStorage, privateUrl, content);
  await writeThumbnails(mediaStorage, privateUrl, content);
  if (isPrivate) {
    for (const { ref, field } of references) await ref.update(field, privateUrl);
    return mediaStorage.remove(url);
  }

  // The file can belong to a write of either kind in a version 1 outbox, which kept no local copy.
  const upload = { ownerId, byteCounts: [] };
  await scheduleSweep(context, { ...upload, url: privateUrl, alternateUrl: url });
  await scheduleSweep(context, { ...upload, url, alternateUrl: privateUrl });
}

/** Makes each photo's thumbnails, and moves the files of private records to the private bucket. */
export const mediaFileMigration: FileMigration = { id: '2-media-files', migrateFile };

/** Points the evidence of abuse reports at the files that `mediaFileMigration` moved. */
export const evidencePhotoMigration: Migration = {
  id: '2-evidence-photos',
  collectionPath: 'abuseReports',
  async migrateDocument({ db }, snapshot) {
    const urls = z.array(z.string()).default([]).parse(snapshot.get('evidence.photoUrls'));
    const currentUrls = await mapAsync(urls, async (url) =>
      (await isMediaReferenced(db, toPrivateUrl(url))) ? toPrivateUrl(url) : url,
    );
    if (!isEqual(currentUrls, urls)) await snapshot.ref.update('evidence.photoUrls', currentUrls);
  },
};
