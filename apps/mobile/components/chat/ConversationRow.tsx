import { parseConversationId, type Conversation } from '@crosspaws/domain/chat/conversation';
import { useTranslation } from 'react-i18next';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useNow } from '../../hooks/core/use-now';
import { useSession } from '../../hooks/core/use-session';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { formatDayAndTime } from '../../lib/i18n/format';
import type { Synced } from '../../lib/offline/pending-changes';
import { getPlannedWalkQuery } from '../../lib/planned-walks/planned-walk-queries';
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

/** The start time distinguishes the chats of walks at the same place. */
function WalkConversationRow({ conversation, walkId }: ConversationRowProps & { walkId: string }) {
  const { t } = useTranslation('chat');
  const now = useNow();
  const walk = useLiveDocument(getPlannedWalkQuery(walkId)).document;
  const title = conversation.title ?? t('unnamedWalkTitle');
  const captionKey = walk?.status === 'cancelled' ? 'list.cancelledWalk' : 'list.walk';

  return (
    <ConversationSummary
      conversation={conversation}
      title={title}
      caption={walk && t(captionKey, { start: formatDayAndTime(walk.startAt, now) })}
      avatar={<Avatar name={title} url={null} placeholderIcon="walk" size={AVATAR_SIZE} />}
    />
  );
}

export function ConversationRow({ conversation }: ConversationRowProps) {
  const subject = parseConversationId(conversation.id, useSession().uid);
  if (!subject) return null;
  return subject.type === 'direct' ? (
    <DirectConversationRow conversation={conversation} otherUid={subject.otherUid} />
  ) : (
    <WalkConversationRow conversation={conversation} walkId={subject.walkId} />
  );
}
