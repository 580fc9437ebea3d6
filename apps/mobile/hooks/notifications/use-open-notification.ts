import type { NotificationRecord } from '@crosspaws/domain/notifications/notification';
import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { buildInboxReadUpdate } from '../../lib/notifications/notification-writes';
import { getTargetRoute } from '../../lib/notifications/target-route';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';

type OpenedNotification = Pick<NotificationRecord, 'id' | 'target' | 'isRead'>;

export function useOpenNotification() {
  const { outbox, services } = useSession();
  const navigation = useAppNavigation();

  return function openNotification({ id, target, isRead }: OpenedNotification): void {
    if (!isRead) {
      outbox
        .enqueueWrite({ ...buildInboxReadUpdate({ notificationIds: [id] }), isSilent: true })
        .catch(services.errorReporter.report);
    }
    const { name, params } = getTargetRoute(target);
    if (name === 'Tabs') return navigation.dispatch(StackActions.popTo(name, params));
    // The container has no state until the first navigation.
    const topRoute = navigation.getState()?.routes.at(-1);
    if (topRoute?.name === name && isEqual(topRoute.params, params)) return;
    // `navigate` would reuse an open screen of that name, with its draft, for the other record.
    navigation.dispatch(StackActions.push(name, params));
  };
}
