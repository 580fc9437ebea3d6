import type { Message } from '@crosspaws/domain/chat/message';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useNow } from '../../hooks/core/use-now';
import { useServices } from '../../hooks/core/use-services';
import { useSession } from '../../hooks/core/use-session';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import { buildMessageDeletion } from '../../lib/chat/chat-writes';
import { getMessageReportTarget } from '../../lib/chat/message-report';
import { formatDayAndTime } from '../../lib/i18n/format';
import { ActionSheet } from '../ui/ActionSheet';

interface MessageMenuProps {
  message: Message;
  onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { uid, outbox } = useSession();
  const { system } = useServices();
  const { runAction } = useAction();
  const now = useNow();
  const safetyItems = useSafetyMenuItems(getMessageReportTarget(message));
  const copyItem = {
    label: t('message.copy'),
    icon: 'content-copy',
    onPress: () => runAction(() => system.copyText(message.text)),
  } as const;
  const deleteItem = {
    label: t('message.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () =>
      runAction(() => outbox.enqueueWrite(buildMessageDeletion(message.id)), {
        title: t('message.deleteTitle'),
        message: t('message.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
      }),
  } as const;
  const roleItems = message.senderId === uid ? [deleteItem] : safetyItems;

  return (
    <ActionSheet
      title={formatDayAndTime(message.sentAt, now)}
      items={message.text === '' ? roleItems : [copyItem, ...roleItems]}
      onClose={onClose}
    />
  );
}
