import { conversationCollection, getWalkConversationId } from '@crosspaws/domain/chat/conversation';
import { plannedWalkCollection } from '@crosspaws/domain/planned-walks/planned-walk';
import { readDocument } from '../../support/admin';
import type { TestOwner } from '../../support/owners';

/** The names of the lists, in the walk and in its chat, that contain the uid of `owner`. */
export async function listWalkRoles(owner: TestOwner, walkId: string): Promise<string[]> {
  const walk = await readDocument(plannedWalkCollection, walkId);
  const conversation = await readDocument(conversationCollection, getWalkConversationId(walkId));
  if (!walk || !conversation) throw new Error(`walkId "${walkId}" has no walk or no conversation`);

  const uidsByRole = {
    viewer: walk.viewerIds,
    invitee: walk.inviteeIds,
    participant: walk.participantIds,
    chatMember: conversation.memberIds,
  };
  return Object.entries(uidsByRole)
    .filter(([, uids]) => uids.includes(owner.uid))
    .map(([role]) => role);
}
