import { conversationCollection } from '@crosspaws/domain/chat/conversation';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/account/use-profile';
import { useThread } from '../../hooks/chat/use-thread';
import { useOwnerIdentity } from '../../hooks/friends/use-owner-identity';
import { useBlockedUids } from '../../hooks/moderation/use-blocked-uids';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import type { MenuItem } from '../ui/ActionSheet';
import { Notice } from '../ui/Notice';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { MessageComposer } from './MessageComposer';
import { ThreadContent } from './ThreadContent';

interface DirectThreadProps {
  conversationId: string;
  otherUid: string;
}

export function DirectThread({ conversationId, otherUid }: DirectThreadProps) {
  const { t } = useTranslation('chat');
  const thread = useThread(conversationId);
  const { profile, name, openProfile } = useOwnerIdentity(otherUid);
  const hasNoProfile = useProfile(otherUid).status === 'ready' && profile === null;
  const { conversation } = thread;
  const isStoredMember =
    conversation?.memberIds.includes(otherUid) && conversation.lastSequence > 0;
  // The app skips an invalid profile too, whose owner must remain available to report and block.
  const isDeleted = hasNoProfile && !isStoredMember;
  const isBlocked = useBlockedUids().has(otherUid);
  const canSend = !isDeleted && !isBlocked;
  const safetyItems = useSafetyMenuItems({
    ownerId: otherUid,
    collectionPath: conversationCollection.path,
    documentId: conversationId,
  });
  const profileItem: MenuItem = {
    label: t('thread.viewProfile'),
    icon: 'account-outline',
    onPress: openProfile,
  };
  const menuItems = isDeleted ? [] : [profileItem, ...safetyItems];

  function renderFooter() {
    if (canSend) return <MessageComposer conversationId={conversationId} />;
    const title = t(isDeleted ? 'thread.deletedTitle' : 'thread.blocked');
    return <Notice tone="neutral" icon="account-off-outline" title={title} />;
  }

  // The user's own messages, sent or not, keep the thread on screen.
  if (isDeleted && thread.messages.length === 0) {
    return (
      <Screen title={name}>
        <StateMessage
          icon="account-off-outline"
          tone="neutral"
          title={t('thread.deletedTitle')}
          message={t('thread.deletedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={name}
      onTitlePress={isDeleted ? undefined : openProfile}
      headerAction={<OverflowMenu label={t('thread.menu')} items={menuItems} />}
      footer={renderFooter()}
    >
      <ThreadContent
        thread={thread}
        isGroupChat={false}
        emptyMessage={canSend ? t('thread.directEmptyMessage') : undefined}
      />
    </Screen>
  );
}
