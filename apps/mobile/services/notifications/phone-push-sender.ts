import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { PushSender } from './notification-service';

/** The channel that the server names in every push. */
export const UPDATES_CHANNEL = { id: 'updates', importance: Notifications.AndroidImportance.HIGH };
/** The `defaultChannel` in app.config.ts, which FCM uses when the named channel does not exist. */
const SIGNED_OUT_CHANNEL = { id: 'signed-out', importance: Notifications.AndroidImportance.NONE };

type Channel = typeof UPDATES_CHANNEL;

const nativeTokenSchema = z.object({ type: z.enum(['ios', 'android']), data: z.string() });

/** Android restores the user's settings when a deleted channel is created again. */
async function replaceChannel(source: Channel, { id, importance }: Channel): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channel = await Notifications.getNotificationChannelAsync(source.id);
  if (!channel) return;
  await Notifications.setNotificationChannelAsync(id, { name: channel.name, importance });
  await Notifications.deleteNotificationChannelAsync(source.id);
}

export async function isTokenDeletionPending(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return Boolean(await Notifications.getNotificationChannelAsync(SIGNED_OUT_CHANNEL.id));
}

export const phonePushSender: PushSender = {
  /** The gateway talks to APNs and FCM directly, so it needs their token rather than Expo's. */
  async register() {
    await replaceChannel(SIGNED_OUT_CHANNEL, UPDATES_CHANNEL);
    const { type, data } = nativeTokenSchema.parse(await Notifications.getDevicePushTokenAsync());
    return { value: data, platform: type };
  },

  /**
   * FCM's token deletion fails offline and is not queued. Until it succeeds, pushes go to a
   * disabled channel, where Android discards them without running the app.
   */
  async unregisterDevice() {
    await replaceChannel(UPDATES_CHANNEL, SIGNED_OUT_CHANNEL);
    await Notifications.unregisterForNotificationsAsync();
    await replaceChannel(SIGNED_OUT_CHANNEL, UPDATES_CHANNEL);
  },
};
