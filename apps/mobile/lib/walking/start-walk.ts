import { CallableError } from '@crosspaws/domain/core/errors';
import { toPoint } from '@crosspaws/domain/geo/point';
import { createWalk } from '@crosspaws/domain/walking/walk';
import { resetActiveWalk } from '../../stores/active-walk-store';
import { useSessionStore } from '../../stores/session-store';
import { i18n } from '../i18n/i18n';
import type { UserContext } from '../offline/user-context';
import { dismissSharingEnd } from '../presence/stop-sharing';
import { updateWalk } from './update-walk';
import type { WalkPlan } from './walk-plan';
import { saveWalk } from './walk-storage';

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
  const { fix } = useSessionStore.getState();
  // The walk is stored before tracking starts, because the location task stops when there is none.
  const walk = createWalk(
    {
      ...plan,
      routeErrorCode: plan.destination && routeErrorCode,
      startPoint: fix && toPoint(fix),
    },
    now,
  );
  resetActiveWalk({ uid, walk, route, signalAt: now });
  try {
    await startLocationTask(context);
  } catch (cause) {
    resetActiveWalk({ uid });
    throw new CallableError('location-unavailable', { cause });
  } finally {
    await saveWalk(context);
  }
  dismissSharingEnd();
  updateWalk(context, fix ? [fix] : []).catch(services.errorReporter.report);
}
