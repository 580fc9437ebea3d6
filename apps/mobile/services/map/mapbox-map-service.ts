import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ErrorReporter } from '../error-reporter/error-reporter';
import type { MapService } from './map-service';
import { MapboxCircle, MapboxLine, MapboxMarker } from './MapboxOverlays';
import { MapboxView } from './MapboxView';

async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // Android creates a map view to reach this setting, which needs the token.
  setTelemetryEnabled(false);
}

export function createMapboxMapService(
  accessToken: string,
  errorReporter: ErrorReporter,
): MapService {
  configureMapbox(accessToken).catch(errorReporter.report);
  return { View: MapboxView, Marker: MapboxMarker, Line: MapboxLine, Circle: MapboxCircle };
}
