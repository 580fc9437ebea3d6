import { pushDataSchema } from '@crosspaws/domain/notifications/notification';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../core/use-services';

/** Hides the pushes of a conversation while its screen is focused. */
export function useChatPushSuppression(conversationId: string): void {
  const { notifications } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    return notifications.suppressPushes((pushData) => {
      const { data } = pushDataSchema.safeParse(pushData);
      return data?.targetType === 'conversation' && data.targetId === conversationId;
    });
  }, [notifications, isFocused, conversationId]);
}
