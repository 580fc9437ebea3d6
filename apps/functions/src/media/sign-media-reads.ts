import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { messageCollection } from '@crosspaws/domain/chat/message';
import type { Collection, StoredDocument } from '@crosspaws/domain/core/collection';
import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import { sightingReporterCollection } from '@crosspaws/domain/lost-dogs/sighting';
import type { signMediaReadsContract } from '@crosspaws/domain/media/media';
import { postCollection } from '@crosspaws/domain/posts/post';
import type { Firestore } from 'firebase-admin/firestore';
import { isInAudience } from '../circles/circle-queries';
import type { CallerContext } from '../core/context';
import { fetchByIds, getCollection, listData } from '../core/firestore';

async function findByPhotoUrl<T extends StoredDocument & { photoUrl: string | null }>(
  db: Firestore,
  collection: Collection<T>,
  url: string,
): Promise<T | undefined> {
  const query = getCollection(db, collection).where('photoUrl', '==', url).limit(1);
  return listData(await query.get()).at(0);
}

/**
 * Mirrors the read rule of the record that holds the file. Each of these collections is written by
 * a callable that accepts only its caller's own uploads, so nobody can grant themselves access. A
 * health record is readable only by its owner, who is the uploader.
 */
async function canReadMedia(context: CallerContext, url: string): Promise<boolean> {
  const { db, uid, mediaStorage } = context;
  const file = mediaStorage.parseUrl(url);
  if (!file) return false;
  if (file.ownerId === uid) return true;

  const message = await findByPhotoUrl(db, messageCollection, url);
  if (message) {
    const conversations = await fetchByIds(db, conversationCollection, [message.conversationId]);
    return conversations.some(({ memberIds }) => memberIds.includes(uid));
  }
  const post = await findByPhotoUrl(db, postCollection, url);
  if (post) return isInAudience(context, post.circleId);
  const sighting = await findByPhotoUrl(db, sightingReporterCollection, url);
  return sighting?.ownerId === uid;
}

export async function signMediaReads(
  context: CallerContext,
  { files }: InputOf<typeof signMediaReadsContract>,
): Promise<OutputOf<typeof signMediaReadsContract>> {
  const readUrls = await Promise.all(
    files.map(async ({ url, size }) =>
      (await canReadMedia(context, url)) ? context.mediaStorage.signRead(url, size) : null,
    ),
  );
  return { readUrls };
}
