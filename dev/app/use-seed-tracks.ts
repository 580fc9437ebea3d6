import { getRouteContract } from '@crosspaws/domain/walking/route';
import { callFunction } from '@crosspaws/mobile/lib/firebase/call-function';
import { listTrackIds, writeTrackFile } from '@crosspaws/mobile/lib/walk-history/track-files';
import type { Services } from '@crosspaws/mobile/services/services';
import { useSessionStore } from '@crosspaws/mobile/stores/session-store';
import { useEffect } from 'react';
import {
  getCourseTrack,
  SEED_COURSES,
  SEED_WALKS,
  WALKER_UID,
} from '../seed/features/walk-history/seed-walks';

async function writeSeedTracks(services: Services): Promise<void> {
  const context = { uid: WALKER_UID, services };
  if ((await listTrackIds(context)).length > 0) return;
  const routes = await Promise.all(
    SEED_COURSES.map(({ request }) => callFunction(services.firebase, getRouteContract, request)),
  );
  await Promise.all(
    SEED_WALKS.map(({ id, course }) => {
      const track = getCourseTrack(course, routes[SEED_COURSES.indexOf(course)]);
      return writeTrackFile(context, id, { track, destination: course.destination });
    }),
  );
}

/** Tracks exist only on a phone, so the seeded walks get theirs at their owner's first sign-in. */
export function useSeedTracks(services: Services): void {
  const isWalker = useSessionStore(({ uid }) => uid === WALKER_UID);

  useEffect(() => {
    if (isWalker) writeSeedTracks(services).catch(console.warn);
  }, [services, isWalker]);
}
