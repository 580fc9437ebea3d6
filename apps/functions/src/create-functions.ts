import { checkSessionContract } from '@crosspaws/domain/core/protocol';
import { noop } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/https';
import { createAccountFunctions } from './account/functions';
import { createAdoptionFunctions } from './adoption/functions';
import { createAuthFunctions } from './auth/functions';
import { createUserDeletionTrigger } from './auth/user-deletion-trigger';
import { createCareFunctions } from './care/functions';
import { createChatFunctions } from './chat/functions';
import { createCircleFunctions } from './circles/functions';
import { createDiagnosticFunctions } from './diagnostics/functions';
import { createDogFunctions } from './dogs/functions';
import { createEventFunctions } from './events/functions';
import { createFoundDogFunctions } from './found-dogs/functions';
import { createFriendFunctions } from './friends/functions';
import { createGalleryFunctions } from './gallery/functions';
import { createGatheringFunctions } from './gatherings/functions';
import { createHealthFunctions } from './health/functions';
import { createLostDogFunctions } from './lost-dogs/functions';
import { createMediaFunctions } from './media/functions';
import { createModerationFunctions } from './moderation/functions';
import { createNotificationFunctions } from './notifications/functions';
import { createPlannedWalkFunctions } from './planned-walks/functions';
import { createPostFunctions } from './posts/functions';
import { createPresenceFunctions } from './presence/functions';
import { createSitRequestFunctions } from './sit-requests/functions';
import { createWalkingFunctions } from './walking/functions';
import { serveScheduledJobs, type ScheduledJob } from './core/background';
import { createCallable, type Callable } from './core/callable';
import { serveCallableGroup } from './core/callable-group';
import type { ServicesProvider } from './core/services';

type Trigger = Pick<HttpsFunction, '__endpoint'>;
type Handler = Callable | ScheduledJob | Trigger;

function createFeatureHandlers(getServices: ServicesProvider): Record<string, Handler> {
  return {
    checkSession: createCallable(getServices, checkSessionContract, noop),
    ...createAccountFunctions(getServices),
    ...createAdoptionFunctions(getServices),
    ...createAuthFunctions(getServices),
    ...createCareFunctions(getServices),
    ...createChatFunctions(getServices),
    ...createCircleFunctions(getServices),
    ...createDiagnosticFunctions(getServices),
    ...createDogFunctions(getServices),
    ...createEventFunctions(getServices),
    ...createFoundDogFunctions(getServices),
    ...createFriendFunctions(getServices),
    ...createGalleryFunctions(getServices),
    ...createGatheringFunctions(getServices),
    ...createHealthFunctions(getServices),
    ...createLostDogFunctions(getServices),
    ...createMediaFunctions(getServices),
    ...createModerationFunctions(getServices),
    ...createNotificationFunctions(getServices),
    ...createPlannedWalkFunctions(getServices),
    ...createPostFunctions(getServices),
    ...createPresenceFunctions(getServices),
    ...createSitRequestFunctions(getServices),
    ...createWalkingFunctions(getServices),
  };
}

/** Every feature's handlers, by kind. */
export function createHandlers(getServices: ServicesProvider) {
  const callables: Callable[] = [];
  const jobs: ScheduledJob[] = [];
  const triggers: Record<string, Trigger> = {};
  for (const [name, handler] of Object.entries(createFeatureHandlers(getServices))) {
    if ('contract' in handler) callables.push(handler);
    else if ('schedule' in handler) jobs.push(handler);
    else triggers[name] = handler;
  }
  return { callables, jobs, triggers };
}

/**
 * Every Cloud Function, by deployed name. Each is one Cloud Run service, of which a new project
 * may have few, so callables and jobs share theirs. The entry point calls `initializeApp` first.
 */
export function createFunctions(getServices: ServicesProvider, secretNames: string[] = []) {
  const { callables, jobs, triggers } = createHandlers(getServices);
  return {
    ...triggers,
    queueAccountDeletion: createUserDeletionTrigger(getServices, secretNames),
    api: serveCallableGroup('api', callables),
    presence: serveCallableGroup('presence', callables),
    routing: serveCallableGroup('routing', callables),
    runMinutelyJobs: serveScheduledJobs('every 1 minutes', jobs),
    runHourlyJobs: serveScheduledJobs('every 60 minutes', jobs),
  };
}
