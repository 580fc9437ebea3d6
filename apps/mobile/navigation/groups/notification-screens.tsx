import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationPreferencesScreen } from '../../screens/notifications/NotificationPreferencesScreen';
import { Stack } from '../stack';

export const notificationScreens = (
  <>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NotificationPreferences" component={NotificationPreferencesScreen} />
  </>
);
