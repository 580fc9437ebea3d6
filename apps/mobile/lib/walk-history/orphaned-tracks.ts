import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { difference } from 'es-toolkit/array';
import { wasOwnDocumentDeleted } from '../firebase/write-document';
import type { UserContext } from '../offline/user-context';
import { parseStartedAt } from './record-id';
import { deleteTrackFile, listTrackIds } from './track-files';

/** Deletes the tracks of walks deleted on another phone. `recordIds` lists every walk since `since`. */
export async function deleteOrphanedTracks(
  context: UserContext,
  recordIds: string[],
  since: number,
): Promise<void> {
  const { firebase } = context.services;
  const trackIds = (await listTrackIds(context)).filter((id) => parseStartedAt(id) > since);
  for (const id of difference(trackIds, recordIds)) {
    const target = { path: walkRecordCollection.path, id };
    // An unlisted walk can also be one that is not sent yet.
    if (await wasOwnDocumentDeleted(firebase, context.uid, target)) {
      await deleteTrackFile(context, id);
    }
  }
}
