import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { promptForNotifications } from '../../lib/notifications/notification-permission';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { Notice } from '../ui/Notice';

interface NotificationPermissionNoticeProps {
  /** Says what the user misses on this screen, in place of the general message. */
  message?: string;
}

/** The action that grants the system permission. Renders nothing once it is granted. */
export function NotificationPermissionNotice({ message }: NotificationPermissionNoticeProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const services = useServices();
  const permission = useNotificationPermissionStore((state) => state.permission);
  const { runAction } = useAction();

  switch (permission) {
    case null:
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Notice
          tone="blue"
          icon="bell-ring"
          title={t('permission.undeterminedTitle')}
          message={message ?? t('permission.undeterminedMessage')}
          action={{
            label: t('permission.allow'),
            onPress: () => runAction(() => promptForNotifications(services)),
          }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="amber"
          icon="bell-off"
          title={t('permission.deniedTitle')}
          message={message ?? t('permission.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => runAction(() => services.system.openSettings()),
          }}
        />
      );
  }
}
