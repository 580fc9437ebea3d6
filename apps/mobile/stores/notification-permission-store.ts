import { create } from 'zustand';
import type { NotificationPermission } from '../services/notifications/notification-service';

interface NotificationPermissionState {
  /** Null until the first check completes. */
  permission: NotificationPermission | null;
}

/** Written only by `lib/notifications`. */
export const useNotificationPermissionStore = create<NotificationPermissionState>()(() => ({
  permission: null,
}));
