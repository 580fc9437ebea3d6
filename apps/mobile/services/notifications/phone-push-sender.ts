import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import { z } from 'zod';
import type { PushSender } from './notification-service';

const nativeTokenSchema = z.object({ type: z.enum(['ios', 'android']), data: z.string() });

export const phonePushSender: PushSender = {
  /** The gateway talks to APNs and FCM directly, so it needs their token rather than Expo's. */
  async register() {
    const { type, data } = nativeTokenSchema.parse(await getDevicePushTokenAsync());
    return { value: data, platform: type };
  },

  unregisterDevice: unregisterForNotificationsAsync,
};
