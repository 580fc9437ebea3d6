import { SECOND_MS } from '@crosspaws/domain/core/time';
import type { PushPredicate } from '@crosspaws/mobile/services/notifications/notification-service';
import { create } from 'zustand';

const BANNER_DURATION_MS = 6 * SECOND_MS;

type TapListener = (data: Record<string, unknown>) => void;

interface SimulatedNotification {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

const tapListeners = new Set<TapListener>();
const suppressions = new Set<PushPredicate>();
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export const useBannerStore = create<{ notification: SimulatedNotification | null }>(() => ({
  notification: null,
}));

function hideBanner(): void {
  useBannerStore.setState({ notification: null });
}

export function showBanner(notification: SimulatedNotification): void {
  if ([...suppressions].some((isSuppressed) => isSuppressed(notification.data))) return;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideBanner, BANNER_DURATION_MS);
  useBannerStore.setState({ notification });
}

export function tapNotification({ data }: SimulatedNotification): void {
  hideBanner();
  tapListeners.forEach((onTap) => onTap(data));
}

export function suppressSimulatedPushes(isSuppressed: PushPredicate): () => void {
  suppressions.add(isSuppressed);
  return () => void suppressions.delete(isSuppressed);
}

export function subscribeToSimulatedTaps(onTap: TapListener): () => void {
  tapListeners.add(onTap);
  return () => tapListeners.delete(onTap);
}
