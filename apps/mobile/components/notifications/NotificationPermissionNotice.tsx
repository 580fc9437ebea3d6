import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/core/use-action';
import { useServices } from '../../hooks/core/use-services';
import { promptForNotifications } from '../../lib/notifications/notification-permission';
import type { NotificationPermission } from '../../services/notifications/notification-service';
import { Notice } from '../ui/Notice';

interface NotificationPermissionNoticeProps {
  permission: NotificationPermission;
}

/** The system permission's state, with the action that grants it. */
export function NotificationPermissionNotice({ permission }: NotificationPermissionNoticeProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const services = useServices();
  const { runAction } = useAction();

  switch (permission) {
    case 'granted':
      return <Notice tone="green" icon="bell-check" title={t('permission.grantedTitle')} />;
    case 'undetermined':
      return (
        <Notice
          tone="blue"
          icon="bell-ring"
          title={t('permission.undeterminedTitle')}
          message={t('permission.undeterminedMessage')}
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
          message={t('permission.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => runAction(() => services.system.openSettings()),
          }}
        />
      );
  }
}
