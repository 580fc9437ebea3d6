import type { Message } from '@crosspaws/domain/chat/message';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import { useSession } from '../../hooks/core/use-session';
import { getMessageReportTarget } from '../../lib/chat/message-report';
import { PhotoViewer } from '../ui/PhotoViewer';

interface MessagePhotoViewerProps {
  message: Message;
  onClose: () => void;
}

export function MessagePhotoViewer({ message, onClose }: MessagePhotoViewerProps) {
  const { t } = useTranslation('moderation');
  const { uid } = useSession();
  const navigation = useAppNavigation();

  function reportPhoto() {
    onClose();
    navigation.navigate('AbuseReport', getMessageReportTarget(message));
  }

  const reportAction = {
    icon: 'flag-outline',
    label: t('report.action'),
    onPress: reportPhoto,
  } as const;

  return (
    <PhotoViewer
      urls={compact([message.photoUrl])}
      initialIndex={0}
      onClose={onClose}
      action={message.senderId === uid ? undefined : reportAction}
    />
  );
}
