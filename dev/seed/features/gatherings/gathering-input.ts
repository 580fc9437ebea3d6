import { HOUR_MS } from '@crosspaws/domain/core/time';
import type { GatheringInput } from '@crosspaws/domain/gatherings/gathering';
import { toPoint, type Point } from '@crosspaws/domain/geo/point';
import { DEMO_POSITION } from '../../logins';
import type { SeedContext } from '../../seed-context';

const ANNOUNCEMENT_INTERVAL_MS = 5 * HOUR_MS;

export interface SeedGathering {
  id: string;
  hostId: string;
  /** A park's name, or a map pin. */
  place: string | Point;
  /** Days after the next time that the local clock shows `hour`. */
  dayOffset: number;
  hour: number;
  durationMin: number;
  note: string;
}

function resolvePlace(
  seed: SeedContext,
  { hostId, place }: SeedGathering,
): GatheringInput['place'] {
  if (typeof place !== 'string') return { ...place, parkId: null };
  const park = seed.getCallerContext(hostId).regions.listNearbyParks(DEMO_POSITION, place).at(0);
  if (!park) throw new Error(`No bundled park matches place "${place}"`);
  return { ...toPoint(park), parkId: park.id };
}

export function getStartAt(now: number, { dayOffset, hour }: SeedGathering): number {
  const start = new Date(now);
  start.setHours(hour, 0, 0, 0);
  const hasHourPassed = start.getTime() <= now;
  return start.setDate(start.getDate() + dayOffset + (hasHourPassed ? 1 : 0));
}

export function toGatheringInput(seed: SeedContext, gathering: SeedGathering): GatheringInput {
  const { id, durationMin, note } = gathering;
  return {
    id,
    place: resolvePlace(seed, gathering),
    startAt: getStartAt(seed.now, gathering),
    durationMin,
    note,
  };
}

/** When the gathering was announced: before its start, and earlier for a later `index`. */
export function getAnnouncedAt(
  seed: SeedContext,
  { startAt }: GatheringInput,
  index: number,
): number {
  return Math.min(seed.now, startAt) - (index + 1) * ANNOUNCEMENT_INTERVAL_MS;
}
