import type { LocationFix } from '../../services/location/location-service';
import type { Services } from '../../services/services';
import { useActiveWalkStore } from '../../stores/active-walk-store';
import { refreshLocationPermission } from '../location/location-permission';
import { restoreSharing } from '../presence/sharing-storage';
import { maintainSharing } from '../presence/stop-sharing';
import { reportIfUnexpected } from '../offline/user-context';
import { updateWalk } from './update-walk';
import { restoreWalk } from './walk-storage';

async function handleFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  const { auth } = services.firebase;
  await auth.authStateReady();
  if (!auth.currentUser) return services.location.stopTrackingTask();

  const context = { uid: auth.currentUser.uid, services };
  await Promise.all([restoreSharing(context), restoreWalk(context)]);
  if (!useActiveWalkStore.getState().walk) return services.location.stopTrackingTask();
  await Promise.all([maintainSharing(context), updateWalk(context, fixes)]);
}

/** Call it at module scope: a headless launch runs the task without mounting the app. */
export function registerWalkTask(services: Services): void {
  services.location.defineTrackingTask(
    (fixes) => handleFixes(services, fixes),
    (error) => {
      reportIfUnexpected({ services }, error);
      // A revoked permission and a lost signal arrive as the same error.
      refreshLocationPermission(services).catch(services.errorReporter.report);
    },
  );
}
