import { getDistanceM } from '@crosspaws/domain/geo/point';
import {
  destinationSchema,
  isReturnLeg,
  type Destination,
  type LegDestination,
} from '@crosspaws/domain/walking/destination';
import { z } from 'zod';
import { getServerNow } from '../clock/server-clock';
import { defineStoredValue } from '../offline/stored-value';
import type { UserContext } from '../offline/user-context';

const MAX_RECENT_COUNT = 3;
const SAME_PLACE_RADIUS_M = 20;

const recentDestinationSchema = z.object({ destination: destinationSchema, usedAt: z.number() });

export type RecentDestination = z.infer<typeof recentDestinationSchema>;

/** Newest first. Stored only on the phone, because a walk record holds no coordinate. */
export const storedRecentDestinations = defineStoredValue(
  'recent-destinations',
  2,
  z.array(recentDestinationSchema),
);

export function isSameDestination(first: Destination, second: Destination): boolean {
  if (first.parkId !== second.parkId) return false;
  return first.parkId !== null || getDistanceM(first, second) <= SAME_PLACE_RADIUS_M;
}

/** Ignores "Just walk", loops and the way back. */
export async function addRecentDestination(
  context: UserContext,
  destination: LegDestination | null,
): Promise<void> {
  if (!destination || isReturnLeg(destination)) return;
  const entries = (await storedRecentDestinations.readValue(context)) ?? [];
  const otherEntries = entries.filter(
    (entry) => !isSameDestination(entry.destination, destination),
  );
  const nextEntries = [{ destination, usedAt: getServerNow() }, ...otherEntries];
  await storedRecentDestinations.writeValue(context, nextEntries.slice(0, MAX_RECENT_COUNT));
}
