import { conversationCollection, getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { joinIds } from '@crosspaws/domain/core/fields';
import { invitationCollection } from '@crosspaws/domain/planned-walks/invitation';
import {
  plannedWalkCollection,
  walkSummaryCollection,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { FirebaseError } from 'firebase/app';
import { fetchDocumentAs } from '../../support/client-reads';
import type { TestOwner } from '../../support/owners';

async function canRead(owner: TestOwner, { path }: { path: string }, id: string): Promise<boolean> {
  try {
    return (await fetchDocumentAs(owner, path, id)).exists();
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
    throw error;
  }
}

/** The roles of `owner`, judged by what the security rules let them read. */
export async function listWalkRoles(owner: TestOwner, walkId: string): Promise<string[]> {
  const isParticipant = await canRead(owner, plannedWalkCollection, walkId);
  const hasRoleByName = {
    viewer: isParticipant || (await canRead(owner, walkSummaryCollection, walkId)),
    invitee: await canRead(owner, invitationCollection, joinIds(walkId, owner.uid)),
    participant: isParticipant,
    chatMember: await canRead(owner, conversationCollection, getWalkConversationId(walkId)),
  };
  return Object.entries(hasRoleByName)
    .filter(([, hasRole]) => hasRole)
    .map(([role]) => role);
}
