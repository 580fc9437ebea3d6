import { useEffect } from 'react';
import { useSettingsSync } from '../hooks/account/use-settings-sync';
import { useAppNavigation } from '../hooks/core/use-app-navigation';
import { usePushNotifications } from '../hooks/notifications/use-push-notifications';
import { OutboxScreen } from '../screens/core/OutboxScreen';
import { accountScreens } from './groups/account-screens';
import { adoptionScreens } from './groups/adoption-screens';
import { careScreens } from './groups/care-screens';
import { chatScreens } from './groups/chat-screens';
import { circleScreens } from './groups/circle-screens';
import { dogScreens } from './groups/dog-screens';
import { eventScreens } from './groups/event-screens';
import { friendScreens } from './groups/friend-screens';
import { healthScreens } from './groups/health-screens';
import { lostDogScreens } from './groups/lost-dog-screens';
import { moderationScreens } from './groups/moderation-screens';
import { notificationScreens } from './groups/notification-screens';
import { plannedWalkScreens } from './groups/planned-walk-screens';
import { postScreens } from './groups/post-screens';
import { savedPlaceScreens } from './groups/saved-place-screens';
import { sitRequestScreens } from './groups/sit-request-screens';
import { walkHistoryScreens } from './groups/walk-history-screens';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

interface MainStackProps {
  /** Opens the editor for a new dog above the initial screen. */
  opensDogEditor: boolean;
}

export function MainStack({ opensDogEditor }: MainStackProps) {
  const navigation = useAppNavigation();
  useSettingsSync();
  usePushNotifications();

  useEffect(() => {
    if (opensDogEditor) navigation.navigate('DogEditor', {});
  }, [opensDogEditor, navigation]);

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      {accountScreens}
      {adoptionScreens}
      {careScreens}
      {chatScreens}
      {circleScreens}
      {dogScreens}
      {eventScreens}
      {friendScreens}
      {healthScreens}
      {lostDogScreens}
      {moderationScreens}
      {notificationScreens}
      {plannedWalkScreens}
      {postScreens}
      {savedPlaceScreens}
      {sitRequestScreens}
      {walkHistoryScreens}
    </Stack.Navigator>
  );
}
