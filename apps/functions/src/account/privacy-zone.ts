import { PRIVACY_ZONE_RADIUS_M } from '@crosspaws/domain/account/home-area';
import { defineCollection } from '@crosspaws/domain/core/collection';
import { idSchema } from '@crosspaws/domain/core/fields';
import { getDistanceM, movePoint, pointSchema, type Point } from '@crosspaws/domain/geo/point';
import { z } from 'zod';

const HOME_AREA_RADIUS_M = 200;
const MAX_ZONE_SHIFT_M = 100;

/** The server-only part of a user. `id` is the uid. */
const homeSchema = z.object({
  id: idSchema,
  homeArea: pointSchema,
  /** The tiles of `homeArea`, for finding nearby owners. */
  tileIds: z.array(z.string()),
  privacyZoneCenter: pointSchema,
  /** The secret bearing around which every Presence offset of this user is sampled. */
  offsetBearingDeg: z.number(),
  /** The public location of this user's posts, circles, sitting requests and listings. */
  district: z.object({ name: z.string().nullable(), center: pointSchema }),
});

export type Home = z.infer<typeof homeSchema>;

export const homeCollection = defineCollection('homes', homeSchema);

/**
 * Samples a centre uniformly within 100 m of `selectedPoint`. A `currentCenter` that is still that
 * close is kept, because the intersection of several zones would narrow down the home.
 */
export function choosePrivacyZoneCenter(
  selectedPoint: Point,
  currentCenter: Point | undefined,
  random: () => number,
): Point {
  if (currentCenter && getDistanceM(currentCenter, selectedPoint) <= MAX_ZONE_SHIFT_M) {
    return currentCenter;
  }
  return movePoint(selectedPoint, MAX_ZONE_SHIFT_M * Math.sqrt(random()), 360 * random());
}

/** True where Presence is hidden and a gathering's pin is rejected. */
export function isNearHome(
  point: Point,
  home: Pick<Home, 'privacyZoneCenter' | 'homeArea'>,
): boolean {
  return (
    getDistanceM(point, home.privacyZoneCenter) <= PRIVACY_ZONE_RADIUS_M ||
    getDistanceM(point, home.homeArea) <= HOME_AREA_RADIUS_M
  );
}
