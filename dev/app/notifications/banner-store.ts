import { SECOND_MS } from '@crosspaws/domain/core/time';
import { create } from 'zustand';

const BANNER_DURATION_MS = 6 * SECOND_MS;

type TapListener = (data: Record<string, unknown>) => void;

interface SimulatedNotification {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

const tapListeners = new Set<TapListener>();
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export const useBannerStore = create<{ notification: SimulatedNotification | null }>(() => ({
  notification: null,
}));

function hideBanner(): void {
  useBannerStore.setState({ notification: null });
}

export function showBanner(notification: SimulatedNotification): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideBanner, BANNER_DURATION_MS);
  useBannerStore.setState({ notification });
}

export function tapNotification({ data }: SimulatedNotification): void {
  hideBanner();
  tapListeners.forEach((onTap) => onTap(data));
}

export function subscribeToSimulatedTaps(onTap: TapListener): () => void {
  tapListeners.add(onTap);
  return () => tapListeners.delete(onTap);
}
