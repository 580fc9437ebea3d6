import { pushDataSchema } from '@crosspaws/domain/notifications/notification';
import { useEffect, useEffectEvent } from 'react';
import { reminderDataSchema } from '../../lib/care/reminders';
import { watchNotificationPermission } from '../../lib/notifications/notification-permission';
import { promptWhenPushIsExpected } from '../../lib/notifications/permission-prompt';
import { useAppNavigation } from '../core/use-app-navigation';
import { useSession } from '../core/use-session';
import { useOpenNotification } from './use-open-notification';
import { useTokenRegistration } from './use-token-registration';

/**
 * Call it from the component that renders the signed-in navigator. Its effects run after the
 * navigator's, so the tap that launched the app finds it ready.
 */
export function usePushNotifications(): void {
  const session = useSession();
  const { services } = session;
  const navigation = useAppNavigation();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((tapData: unknown) => {
    const reminderData = reminderDataSchema.safeParse(tapData).data;
    if (reminderData) return navigation.navigate('DogCare', { dogId: reminderData.caredDogId });
    // A proximity alert has no data, and a newer server can name a target that this version lacks.
    const { success, data } = pushDataSchema.safeParse(tapData);
    if (!success) return;
    const target = { type: data.targetType, id: data.targetId };
    openNotification({ id: data.notificationId, target, isRead: false });
  });

  useTokenRegistration();
  useEffect(() => watchNotificationPermission(services), [services]);
  useEffect(() => promptWhenPushIsExpected(session), [session]);
  useEffect(() => services.notifications.subscribeToTaps((data) => handleTap(data)), [services]);
}
