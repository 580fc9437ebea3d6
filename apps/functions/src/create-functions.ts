import { createAccountFunctions } from './account/functions';
import { createAdoptionFunctions } from './adoption/functions';
import { createAuthFunctions } from './auth/functions';
import { createChatFunctions } from './chat/functions';
import { createCircleFunctions } from './circles/functions';
import { createDiagnosticFunctions } from './diagnostics/functions';
import { createDogFunctions } from './dogs/functions';
import { createEventFunctions } from './events/functions';
import { createFriendFunctions } from './friends/functions';
import { createGalleryFunctions } from './gallery/functions';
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
import type { ServicesProvider } from './core/services';

/** Every Cloud Function, by deployed name. The entry point calls `initializeApp` first. */
export function createFunctions(getServices: ServicesProvider) {
  return {
    ...createAccountFunctions(getServices),
    ...createAdoptionFunctions(getServices),
    ...createAuthFunctions(getServices),
    ...createChatFunctions(getServices),
    ...createCircleFunctions(getServices),
    ...createDiagnosticFunctions(getServices),
    ...createDogFunctions(getServices),
    ...createEventFunctions(getServices),
    ...createFriendFunctions(getServices),
    ...createGalleryFunctions(getServices),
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
