import { parseConversationId, type Conversation } from '@crosspaws/domain/chat/conversation';
import { useSession } from '../../hooks/core/use-session';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { formatWalkChatTitle } from '../../lib/chat/walk-title';
import type { Synced } from '../../lib/offline/pending-changes';
import { OwnerAvatar } from '../friends/OwnerAvatar';
import { Avatar } from '../ui/Avatar';
import { ConversationSummary } from './ConversationSummary';

const AVATAR_SIZE = 52;

interface ConversationRowProps {
  conversation: Synced<Conversation>;
}

function DirectConversationRow({
  conversation,
  otherUid,
}: ConversationRowProps & { otherUid: string }) {
  const { name } = useOwnerIdentity(otherUid);
  const avatar = <OwnerAvatar ownerId={otherUid} size={AVATAR_SIZE} />;
  return <ConversationSummary conversation={conversation} title={name} avatar={avatar} />;
}

export function ConversationRow({ conversation }: ConversationRowProps) {
  const subject = parseConversationId(conversation.id, useSession().uid);
  if (subject?.type === 'direct') {
    return <DirectConversationRow conversation={conversation} otherUid={subject.otherUid} />;
  }

  const title = formatWalkChatTitle(conversation.title);
  const avatar = <Avatar name={title} url={null} placeholderIcon="walk" size={AVATAR_SIZE} />;
  return <ConversationSummary conversation={conversation} title={title} avatar={avatar} />;
}
