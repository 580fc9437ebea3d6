export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

/** The translated names of the Android channels. */
export interface ChannelNames {
  proximity: string;
  updates: string;
}

export type PushPredicate = (data: unknown) => boolean;

/** iOS keeps only this many pending local notifications per app. */
export const MAX_PENDING_REMINDER_COUNT = 64;

/** A local notification, which the system shows at `fireAt` without the app or a connection. */
export interface Reminder {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Creates the Android channels first: without one, Android 13 shows no prompt. */
  promptForPermission(channelNames: ChannelNames): Promise<NotificationPermission>;
  /** Shows a local notification at once, with sound and vibration. */
  showProximityAlert(content: { title: string; body: string }): Promise<void>;
  /** Schedules the future ones of `reminders`, and cancels or dismisses every unlisted reminder. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /**
   * Reports the data of each tapped notification exactly once, including the tap that launched the
   * app. Returns the unsubscribe function.
   */
  subscribeToTaps(onTap: (data: Record<string, unknown>) => void): () => void;
  /** Hides foreground pushes whose data `isSuppressed` accepts. Returns the undo function. */
  suppressPushes(isSuppressed: PushPredicate): () => void;
}

export interface DeviceToken {
  value: string;
  platform: 'ios' | 'android';
}

/** The phone half of `PushSender`; the server half sends. */
export interface PushSender {
  register(): Promise<DeviceToken>;
  /** Invalidates this device's token with the platform. */
  unregisterDevice(): Promise<void>;
}
