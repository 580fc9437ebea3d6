import { checkAccountDeletionContract } from '@crosspaws/domain/account/account-data';
import { walkRecordCollection } from '@crosspaws/domain/walk-history/walk-record';
import { difference } from 'es-toolkit/array/difference';
import type { Services } from '../../services/services';
import { callFunction } from '../firebase/call-function';
import { wasOwnDocumentDeleted } from '../firebase/write-document';
import type { UserContext } from '../offline/user-context';
import { parseStartedAt } from './record-id';
import {
  deleteAllTrackFiles,
  deleteTrackFile,
  listTrackIds,
  listTrackOwnerIds,
} from './track-files';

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

/** Deletes the tracks of accounts deleted elsewhere. The deletion of `signedInUid` first ends its session. */
export async function deleteTracksOfDeletedAccounts(
  services: Services,
  signedInUid: string | null,
): Promise<void> {
  const ownerIds = await listTrackOwnerIds(services);
  for (const uid of ownerIds.filter((ownerId) => ownerId !== signedInUid)) {
    const reply = await callFunction(services.firebase, checkAccountDeletionContract, { uid });
    if (reply.isDeleted) await deleteAllTrackFiles({ uid, services });
  }
}
