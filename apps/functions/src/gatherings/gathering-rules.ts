import { CallableError } from '@crosspaws/domain/core/errors';
import {
  getEndAt,
  getStartErrorCode,
  type Gathering,
  type GatheringInput,
} from '@crosspaws/domain/gatherings/gathering';
import { toLocated } from '@crosspaws/domain/geo/tiles';
import type { RegionCatalog } from '@crosspaws/routing/region-catalog';
import { requireHome } from '../account/account-queries';
import { isNearHome } from '../account/privacy-zone';
import type { CallerContext } from '../core/context';

/** A park's coordinates come from the map data, so `parkId` cannot exempt an arbitrary point. */
function resolvePlace(regions: RegionCatalog, place: GatheringInput['place']) {
  if (place.parkId === null) {
    return { ...toLocated(place), parkId: null, placeName: regions.getPlaceName(place) };
  }
  const park = regions.findPark(place.parkId);
  if (!park) throw new CallableError('not-found');
  return { ...toLocated(park), parkId: park.id, placeName: park.name };
}

export function assertHost({ uid }: CallerContext, { hostId }: Gathering): void {
  if (hostId !== uid) throw new CallableError('forbidden');
}

/** The shared fields of the caller's gathering. */
export function buildGathering(
  context: CallerContext,
  { id, place, startAt, durationMin, note }: GatheringInput,
): Gathering {
  return {
    id,
    hostId: context.uid,
    createdAt: context.now,
    ...resolvePlace(context.regions, place),
    startAt,
    durationMin,
    endAt: getEndAt({ startAt, durationMin }),
    note,
    unnamedGuestCount: 0,
  };
}

/** Recomputes `endAt` after an edit, and the location when the edit carries a `place`. */
export function updateDerivedFields<T extends Gathering>(
  { regions }: CallerContext,
  gathering: T,
  place: GatheringInput['place'] | undefined,
): T {
  return { ...gathering, ...(place && resolvePlace(regions, place)), endAt: getEndAt(gathering) };
}

/** Throws `start-in-past`, `start-too-late` or `inside-privacy-zone`. */
export async function assertPublishable(
  { db, now }: CallerContext,
  gathering: Gathering,
  savedGathering?: Gathering,
): Promise<void> {
  const startErrorCode = getStartErrorCode(gathering.startAt, now, savedGathering?.startAt);
  if (startErrorCode) throw new CallableError(startErrorCode);

  const home = await requireHome(db, gathering.hostId);
  if (gathering.parkId === null && isNearHome(gathering, home)) {
    throw new CallableError('inside-privacy-zone');
  }
}
