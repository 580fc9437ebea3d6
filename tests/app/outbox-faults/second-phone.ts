import { commentCollection } from '@crosspaws/domain/posts/comment';
import { savedPlaceCollection } from '@crosspaws/domain/saved-places/saved-place';
import { sendOperation } from '../../../apps/mobile/lib/offline/send-operation';
import {
  describeDeletion,
  describeUpdate,
  type Write,
} from '../../../apps/mobile/lib/offline/write';
import { buildCommentDeletion } from '../../../apps/mobile/lib/posts/post-writes';
import { createId } from '../../support/ids';
import type { TestOwner } from '../../support/owners';
import type { ServerState } from './workload';

/** The owner's other phone, which is always connected. It keeps `expectedState` up to date. */
export function createSecondPhone(
  { firebase }: TestOwner,
  expectedState: ServerState,
  random: () => number,
) {
  const deletedIds: string[] = [];
  const renamedIds: string[] = [];

  function deleteComment(id: string, label: string): Write['operation'] {
    deletedIds.push(id);
    expectedState.comments = expectedState.comments.filter((text) => text !== label);
    return buildCommentDeletion(id).operation;
  }

  function deletePlace(id: string): Write['operation'] {
    deletedIds.push(id);
    expectedState.places = expectedState.places.filter((place) => place.id !== id);
    return describeDeletion(savedPlaceCollection, id);
  }

  /** The new name is final only if `label` is the first phone's last write of the place. */
  function renamePlace(id: string, label: string): Write['operation'] {
    const name = `after ${label}`;
    renamedIds.push(id);
    expectedState.places = expectedState.places.map((place) =>
      place.name === label ? { ...place, name } : place,
    );
    return describeUpdate(savedPlaceCollection, id, { name });
  }

  /** Changes the record of a write that has committed and that the first phone will repeat. */
  async function changeRecord({ title, optimisticUpdates }: Write): Promise<void> {
    const [{ type, path, id }] = optimisticUpdates;
    if (path === commentCollection.path) {
      await sendOperation(firebase, deleteComment(id, title), createId());
    } else if (path === savedPlaceCollection.path && type !== 'delete') {
      const buildOperation = random() < 0.5 ? deletePlace : renamePlace;
      await sendOperation(firebase, buildOperation(id, title), createId());
    }
  }

  return { deletedIds, renamedIds, changeRecord };
}
