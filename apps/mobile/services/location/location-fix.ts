import type { LocationObject, LocationObjectCoords } from 'expo-location';
import type { LocationFix } from './location-service';

/** Fails every accuracy check and, unlike Infinity, survives JSON. */
const UNKNOWN_ACCURACY_M = 10_000;
const MIN_HEADING_SPEED_MPS = 0.4;

/** iOS reports an unknown course as -1 and Android as 0, so only the speed tells it from north. */
function getHeadingDeg({ heading, speed }: LocationObjectCoords): number | null {
  if (heading === null || heading < 0) return null;
  if (speed === null || speed < MIN_HEADING_SPEED_MPS) return null;
  return heading;
}

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_M,
    headingDeg: getHeadingDeg(coords),
    // iOS reports fractional milliseconds, which `timestampSchema` rejects.
    timestamp: Math.round(timestamp),
  };
}
