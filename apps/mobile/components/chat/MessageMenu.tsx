import type { Message } from '@crosspaws/domain/chat/message';
import { useNow } from '../../hooks/core/use-now';
import { useSafetyMenuItems } from '../../hooks/moderation/use-safety-menu-items';
import { getMessageReportTarget } from '../../lib/chat/message-report';
import { formatDayAndTime } from '../../lib/i18n/format';
import { ActionSheet } from '../ui/ActionSheet';

interface MessageMenuProps {
  message: Message;
  onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps) {
  const now = useNow();
  const safetyItems = useSafetyMenuItems(getMessageReportTarget(message));

  return (
    <ActionSheet
      title={formatDayAndTime(message.sentAt, now)}
      items={safetyItems}
      onClose={onClose}
    />
  );
}
