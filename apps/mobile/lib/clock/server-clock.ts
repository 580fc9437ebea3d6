import { SECOND_MS } from '@crosspaws/domain/core/time';
import { clamp } from 'es-toolkit/math/clamp';
import { useClockStore } from '../../stores/clock-store';

/** A smaller correction is not worth a storage write and a render. */
const MIN_CORRECTION_MS = SECOND_MS;

/** Converts a timestamp of the phone's clock, such as a fix's, to the server's clock. */
export function toServerTime(deviceTime: number): number {
  return deviceTime + useClockStore.getState().offsetMs;
}

/** Use it for every time that the server stores or that is compared with one. */
export function getServerNow(): number {
  return toServerTime(Date.now());
}

/**
 * The server read `serverTime` between the phone's `requestedAt` and `repliedAt`, which bounds the
 * offset. An offset within those bounds is kept, so a slow reply cannot spoil a good estimate.
 */
export function recordServerTime(serverTime: number, requestedAt: number, repliedAt: number): void {
  // The phone's clock was set back during the call.
  if (repliedAt < requestedAt) return;
  const previousOffsetMs = useClockStore.getState().offsetMs;
  const offsetMs = clamp(previousOffsetMs, serverTime - repliedAt, serverTime - requestedAt);
  if (Math.abs(offsetMs - previousOffsetMs) < MIN_CORRECTION_MS) return;
  useClockStore.setState({ offsetMs });
}
