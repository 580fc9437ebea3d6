import { SECOND_MS } from '@crosspaws/domain/core/time';
import { addFix } from '@crosspaws/domain/walk-history/recording';
import { hasLeftDestination } from '@crosspaws/domain/walking/arrival';
import { filterFix } from '@crosspaws/domain/walking/fix-filter';
import { trackPace } from '@crosspaws/domain/walking/pace';
import { isRouteRequestDue } from '@crosspaws/domain/walking/reroute';
import { findReversedLoop } from '@crosspaws/domain/walking/reverse-loop';
import { advanceWalk, isWalkIdle, type Walk } from '@crosspaws/domain/walking/walk';
import type { LocationFix } from '../../services/location/location-service';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { usePresenceStore } from '../../stores/presence-store';
import { recordFix } from '../../stores/session-store';
import { announceSearchAreas } from '../lost-dogs/search-areas';
import { pollPresence } from '../presence/presence-feed';
import { publishWalkFix } from '../presence/sharing';
import type { UserContext } from '../offline/user-context';
import { announceArrival, announceIdleEnd } from './announcements';
import { syncWalkScope } from './dog-feed';
import { endWalk } from './end-walk';
import { evaluateWalk } from './evaluate-walk';
import { announceInterruptions } from './interruptions';
import { reviewDetour } from './walk-detours';
import { changeDestination, reloadRoute, replaceRoute } from './walk-route';
import { saveWalk } from './walk-storage';

const SAVE_INTERVAL_MS = 15 * SECOND_MS;

/** `acceptedFix` is the latest of `fixes` that passed the filter. */
function applyFixes(initialWalk: Walk, fixes: LocationFix[], now: number) {
  const { route, pace, fixFilter: initialFilter } = useActiveWalkStore.getState();
  let fixFilter = initialFilter;
  // The recording also takes the fixes that `filterFix` rejects as stale.
  const recording = fixes.reduce(addFix, initialWalk.recording);
  let walk = recording === initialWalk.recording ? initialWalk : { ...initialWalk, recording };
  let acceptedFix: LocationFix | null = null;
  for (const fix of fixes) {
    const previousFix = fixFilter.fix;
    fixFilter = filterFix(fixFilter, fix, now);
    if (!fixFilter.fix || fixFilter.fix === previousFix) continue;
    acceptedFix = fixFilter.fix;
    walk = advanceWalk(walk, route, acceptedFix, previousFix);
  }
  useActiveWalkStore.setState(
    acceptedFix
      ? { fixFilter, walk, pace: trackPace(pace, acceptedFix), signalAt: now }
      : { fixFilter, walk },
  );
  if (acceptedFix) recordFix(acceptedFix);
  return { walk, acceptedFix };
}

/** The update is sent first: its reply includes nearby Presence, so the poll is then not due. */
async function exchangePresence(context: UserContext, fix: LocationFix | null): Promise<void> {
  const previousState = usePresenceStore.getState();
  syncWalkScope();
  await Promise.all([fix && publishWalkFix(context, fix), pollPresence(context)]);
  if (usePresenceStore.getState() !== previousState) await evaluateWalk(context);
  await reviewDetour(context);
}

/**
 * One step of the walk, run for each location callback and, with no `fixes`, by a timer. It
 * resolves when all its work has, since Android suspends a background app after that. Calls may
 * overlap, so a slow request delays neither progress nor alerts.
 */
export async function updateWalk(context: UserContext, fixes: LocationFix[] = []): Promise<void> {
  const { walk: previousWalk, route, savedAt } = useActiveWalkStore.getState();
  if (!previousWalk) return;
  const now = Date.now();
  if (isWalkIdle(previousWalk, now)) {
    await Promise.all([endWalk(context, 'idle'), announceIdleEnd(context)]);
    return;
  }

  const { walk, acceptedFix } = applyFixes(previousWalk, fixes, now);
  const reachedDestination = walk.hasArrived && !previousWalk.hasArrived ? walk.destination : null;
  const reversedLoop = acceptedFix && route && findReversedLoop(walk, route, acceptedFix);
  const tasks = [
    reversedLoop && replaceRoute(context, walk, reversedLoop),
    exchangePresence(context, acceptedFix),
    evaluateWalk(context),
    announceInterruptions(context),
  ];
  const hasDeparted =
    acceptedFix &&
    walk.hasArrived &&
    walk.destination &&
    hasLeftDestination(walk.destination, route, acceptedFix);
  if (hasDeparted) tasks.push(changeDestination(context, { destination: null }));
  if (acceptedFix) tasks.push(announceSearchAreas(context, walk.startedAt, acceptedFix));
  if (acceptedFix && !reversedLoop && isRouteRequestDue(walk, route, now)) {
    tasks.push(reloadRoute(context));
  }
  if (reachedDestination) tasks.push(announceArrival(context, reachedDestination));
  if (reachedDestination || now - savedAt >= SAVE_INTERVAL_MS) tasks.push(saveWalk(context));
  await Promise.all(tasks);
}
