import type { LocationPermission } from '../../services/location/location-service';
import type { Services } from '../../services/services';
import { useSessionStore } from '../../stores/session-store';

/** An "Allow once" permission returns to `undetermined` when it lapses. Null means not yet checked. */
export function isPermissionMissing(permission: LocationPermission | null): boolean {
  return permission === 'denied' || permission === 'undetermined';
}

function storePermission(locationPermission: LocationPermission): LocationPermission {
  useSessionStore.setState({ locationPermission });
  if (isPermissionMissing(locationPermission)) {
    useSessionStore.setState({ fix: null, queryCenter: null });
  }
  return locationPermission;
}

export async function refreshLocationPermission({
  location,
}: Services): Promise<LocationPermission> {
  return storePermission(await location.getPermission());
}

export async function promptForLocationPermission({
  location,
}: Services): Promise<LocationPermission> {
  return storePermission(await location.promptForPermission());
}
