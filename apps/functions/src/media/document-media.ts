import type { Collection, OwnedDocument } from '@crosspaws/domain/core/collection';
import type { Query } from 'firebase-admin/firestore';
import type { DocumentChange } from '../core/background';
import type { ServerContext } from '../core/context';
import { fetchByIds, iteratePages } from '../core/firestore';
import { removeOwnedMedia } from './media-ownership';

type MediaUrlGetter<T> = (document: T) => string | null;

/** Removes each file before its document, so that an interrupted run orphans no file. */
export async function deleteMatchesWithMedia<T extends OwnedDocument>(
  context: ServerContext,
  query: Query<T, T>,
  getMediaUrl: MediaUrlGetter<T>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const deletions = page.map(async (snapshot) => {
      const document = snapshot.data();
      await removeOwnedMedia(context, document.ownerId, [getMediaUrl(document)]);
      await snapshot.ref.delete();
    });
    await Promise.all(deletions);
  }
}

/** Removes the file that a write replaced or deleted, unless a later write has restored its URL. */
export async function removeReplacedMedia<T extends OwnedDocument>(
  context: ServerContext,
  collection: Collection<T>,
  { id, before, after }: DocumentChange<T>,
  getMediaUrl: MediaUrlGetter<T>,
): Promise<void> {
  const previousUrl = before && getMediaUrl(before);
  if (!previousUrl || (after && getMediaUrl(after) === previousUrl)) return;

  const currentDocuments = await fetchByIds(context.db, collection, [id]);
  if (currentDocuments.map(getMediaUrl).includes(previousUrl)) return;
  await removeOwnedMedia(context, before.ownerId, [previousUrl]);
}
