import { MINUTE_MS } from '@crosspaws/domain/core/time';
import { tzOffset } from '@date-fns/tz/tzOffset';

/** The rules cannot check that a zone exists, so an unknown `timeZone` counts as UTC. */
function getOffsetMs(timeZone: string, instant: number): number {
  const offsetMin = tzOffset(timeZone, new Date(instant));
  return Number.isNaN(offsetMin) ? 0 : offsetMin * MINUTE_MS;
}

/** The time whose UTC fields equal the fields of `instant` in `timeZone`. */
export function toLocalTime(instant: number, timeZone: string): number {
  return instant + getOffsetMs(timeZone, instant);
}

/** The inverse of `toLocalTime`. */
export function fromLocalTime(localTime: number, timeZone: string): number {
  const approximateInstant = localTime - getOffsetMs(timeZone, localTime);
  return localTime - getOffsetMs(timeZone, approximateInstant);
}
