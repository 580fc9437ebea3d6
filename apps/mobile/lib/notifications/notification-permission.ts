import { AppState } from 'react-native';
import type { Services } from '../../services/services';
import { useNotificationPermissionStore } from '../../stores/notification-permission-store';
import { i18n } from '../i18n/i18n';

/** Keeps the store current when the user changes the system setting. Returns the stop function. */
export function watchNotificationPermission({
  notifications,
  errorReporter,
}: Services): () => void {
  function checkPermission(): void {
    notifications
      .getPermission()
      .then((permission) => useNotificationPermissionStore.setState({ permission }))
      .catch(errorReporter.report);
  }

  checkPermission();
  const subscription = AppState.addEventListener('change', checkPermission);
  return () => subscription.remove();
}

/** Shows the system's prompt, unless the user has already decided. */
export async function promptForNotifications({ notifications }: Services): Promise<void> {
  const permission = await notifications.promptForPermission({
    proximity: i18n.t('channels.proximity', { ns: 'notifications' }),
    updates: i18n.t('channels.updates', { ns: 'notifications' }),
  });
  useNotificationPermissionStore.setState({ permission });
}
