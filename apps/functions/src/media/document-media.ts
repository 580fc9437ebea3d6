import type { Collection, OwnedDocument, StoredDocument } from '@crosspaws/domain/core/collection';
import { compact, difference } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { DocumentChange } from '../core/background';
import type { CallerContext, ServerContext } from '../core/context';
import { fetchByIds, iteratePages } from '../core/firestore';
import { removeOwnedMedia } from './media-ownership';
import { scheduleSweep } from './upload-record';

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

/** Removes the files that a write replaced or deleted, except those that a later write restored. */
export async function removeReplacedMedia<T extends StoredDocument>(
  context: ServerContext,
  collection: Collection<T>,
  { id, before, after }: DocumentChange<T>,
  getMedia: (document: T) => { ownerId: string; urls: (string | null)[] },
): Promise<void> {
  if (!before) return;
  const { ownerId, urls } = getMedia(before);
  const replacedUrls = difference(compact(urls), after ? getMedia(after).urls : []);
  if (replacedUrls.length === 0) return;

  const currentDocuments = await fetchByIds(context.db, collection, [id]);
  const currentUrls = currentDocuments.flatMap((document) => getMedia(document).urls);
  await removeOwnedMedia(context, ownerId, difference(replacedUrls, currentUrls));
}

/**
 * For a document with no trigger. `writeEdit` resolves to the URL that it replaces, whose file is
 * removed after the commit. The sweep completes a failed removal, and keeps a file that is in use.
 */
export async function commitMediaEdit(
  context: CallerContext,
  writeEdit: (transaction: Transaction) => Promise<string | null>,
): Promise<void> {
  const ownerId = context.uid;
  const replacedUrl = await context.db.runTransaction(async (transaction) => {
    const url = await writeEdit(transaction);
    if (url) await scheduleSweep(context, { ownerId, url, byteCounts: [], alternateUrl: null });
    return url;
  });
  await removeOwnedMedia(context, ownerId, [replacedUrl]);
}
