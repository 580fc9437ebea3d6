import type { LocationPermission } from '../../services/location/location-service';
import type { Services } from '../../services/services';
import { useSessionStore } from '../../stores/session-store';

function storePermission(locationPermission: LocationPermission): LocationPermission {
  useSessionStore.setState({ locationPermission });
  if (locationPermission === 'denied') useSessionStore.setState({ fix: null, queryCenter: null });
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
