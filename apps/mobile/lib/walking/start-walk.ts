import { CallableError, type ErrorCode } from '@crosspaws/domain/core/errors';
import type { Destination } from '@crosspaws/domain/walking/destination';
import type { Route } from '@crosspaws/domain/walking/route';
import { createWalk, type Walk } from '@crosspaws/domain/walking/walk';
import { resetActiveWalk } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { i18n } from '../i18n/i18n';
import type { UserContext } from '../offline/user-context';
import { updateWalk } from './update-walk';
import { saveWalk } from './walk-storage';

export interface WalkPlan extends Partial<Pick<Walk, 'dogs' | 'avoidance' | 'isAvoidingDogs'>> {
  /** Null for "Just walk". */
  destination: Destination | null;
  /** Without a route or a `routeErrorCode`, the walk requests its route itself. */
  route?: Route | null;
  routeErrorCode?: ErrorCode | null;
}

export function startLocationTask({ services }: UserContext): Promise<void> {
  const t = i18n.getFixedT(null, 'proximity');
  return services.location.startTrackingTask({
    title: t('tracking.title'),
    body: t('tracking.body'),
  });
}

/** Leaves sharing as it is. Throws `location-unavailable` when tracking cannot start. */
export async function startWalk(
  context: UserContext,
  { route = null, routeErrorCode = null, ...plan }: WalkPlan,
): Promise<void> {
  const { uid, services } = context;
  const now = Date.now();
  // The walk comes first, because the location task stops itself when it finds none.
  const walk = createWalk({ ...plan, routeErrorCode }, now);
  resetActiveWalk({ uid, walk, route, signalAt: now });
  try {
    await startLocationTask(context);
  } catch (cause) {
    resetActiveWalk({ uid });
    throw new CallableError('location-unavailable', { cause });
  } finally {
    await saveWalk(context);
  }
  const { fix } = useSessionStore.getState();
  updateWalk(context, fix ? [fix] : []).catch(services.errorReporter.report);
}
