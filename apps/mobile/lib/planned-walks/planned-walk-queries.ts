import type { Area } from '@crosspaws/domain/geo/tiles';
import {
  plannedWalkCollection,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import type { DocumentQuery, ListQuery } from '../firebase/live-query';
import { restrictToPeriod, type Period } from '../gatherings/gathering-queries';

const collection = plannedWalkCollection;

/** The map and the Events tab use different radii, so each persists its own result. */
export type WalkSurface = 'map' | 'agenda';

export function getPublicWalksQuery(
  area: Area,
  surface: WalkSurface,
  now: number,
): ListQuery<PlannedWalk> {
  return restrictToPeriod(
    {
      collection,
      filters: [['visibility', '==', 'public']],
      areas: [area],
      cacheKey: `planned-walks/${surface}`,
    },
    'upcoming',
    now,
  );
}

export function getViewerWalksQuery(uid: string, now: number): ListQuery<PlannedWalk> {
  return restrictToPeriod(
    {
      collection,
      filters: [['viewerIds', 'array-contains', uid]],
      cacheKey: 'planned-walks/viewer',
    },
    'upcoming',
    now,
  );
}

export function getJoinedWalksQuery(
  uid: string,
  period: Period,
  now: number,
): ListQuery<PlannedWalk> {
  return restrictToPeriod(
    {
      collection,
      filters: [['participantIds', 'array-contains', uid]],
      cacheKey: `planned-walks/${period}`,
    },
    period,
    now,
  );
}

export function getPlannedWalkQuery(walkId: string): DocumentQuery<PlannedWalk> {
  return { collection, id: walkId };
}
