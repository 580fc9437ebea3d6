import type { Services } from '../../services/services';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { i18n } from '../i18n/i18n';

export async function refreshNotificationPermission({ notifications }: Services): Promise<void> {
  useNotificationPermissionStore.setState({ permission: await notifications.getPermission() });
}

/** Shows the system's prompt, unless the user has already decided. */
export async function promptForNotifications({ notifications }: Services): Promise<void> {
  const permission = await notifications.promptForPermission({
    proximity: i18n.t('channels.proximity', { ns: 'notifications' }),
    updates: i18n.t('channels.updates', { ns: 'notifications' }),
  });
  useNotificationPermissionStore.setState({ permission });
}
