import { useSessionStore } from '../../stores/session-store';

/** Sharing and walking both require it. */
export function useHasPreciseLocation(): boolean {
  return useSessionStore((state) => state.locationPermission === 'granted');
}
