import { markNotificationsReadContract } from '@crosspaws/domain/notifications/notification';
import {
  registerPushTokenContract,
  removePushTokenContract,
} from '@crosspaws/domain/notifications/push-token';
import { createScheduledJob, createWriteTrigger } from '../core/background';
import { createCallable, createPublicCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { fanOutNotification } from './fan-out';
import { markNotificationsRead } from './inbox';
import { notificationJobCollection } from './notification-job';
import { retryPushDeliveries } from './push-delivery';
import { registerPushToken, removePushToken } from './push-tokens';

export function createNotificationFunctions(getServices: ServicesProvider) {
  return {
    registerPushToken: createCallable(getServices, registerPushTokenContract, registerPushToken),
    removePushToken: createPublicCallable(getServices, removePushTokenContract, removePushToken),
    markNotificationsRead: createCallable(
      getServices,
      markNotificationsReadContract,
      markNotificationsRead,
    ),
    fanOutNotification: createWriteTrigger(
      getServices,
      notificationJobCollection,
      async (context, { id, before, after }) => {
        if (after && !before) await fanOutNotification(context, id);
      },
    ),
    retryPushDeliveries: createScheduledJob(getServices, 'every 1 minutes', retryPushDeliveries),
  };
}
