import type { Point } from '@crosspaws/domain/geo/point';
import type { Route } from '@crosspaws/domain/walking/route';
import { getTravelHeadingDeg } from '@crosspaws/domain/walking/walk';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  getAreaCamera,
  getOverviewCamera,
  getStableHeadingDeg,
  getStreetCamera,
} from '../../lib/map/cameras';
import type { MapCamera, MapViewport } from '../../services/map/map-service';
import { useSessionStore } from '../../stores/session-store';
import { useAccount } from '../account/use-account';
import { useKeyedState } from './use-keyed-state';
import type { MapMode } from './use-map-mode';

const INITIAL_ZOOM = 14;

interface CameraOptions {
  mode: MapMode;
  route: Route | null;
  radiusM: number;
  dogs: Point[];
  /** Centred for as long as it is set. */
  selectedPoint: Point | null;
}

/** Without a fix, a walk stays where it was instead of moving to the home area. */
function useFollowedPosition(mode: MapMode): Point {
  const { homeArea } = useAccount();
  const fix = useSessionStore((state) => state.fix);
  const lastWalkedPoint = mode.name === 'walking' ? mode.walk.movedTo : null;
  return fix ?? lastWalkedPoint ?? homeArea;
}

function useHeadingDeg({ mode, route }: CameraOptions): number {
  const fix = useSessionStore((state) => state.fix);
  const [lastHeadingDeg, setLastHeadingDeg] = useState(0);
  if (mode.name !== 'walking') return 0;
  const courseDeg = fix && getTravelHeadingDeg(mode.walk, route, fix);
  const headingDeg = getStableHeadingDeg(lastHeadingDeg, courseDeg);
  if (headingDeg !== lastHeadingDeg) setLastHeadingDeg(headingDeg);
  return headingDeg;
}

function getPreviewedPoints({ mode, route }: CameraOptions): Point[] | null {
  if (mode.name !== 'preview') return null;
  return route?.polyline ?? (mode.target.kind === 'place' ? [mode.target.destination] : null);
}

/** The camera follows the mode until a gesture suspends it. A new mode or radius resumes it. */
export function useMapCamera(options: CameraOptions) {
  const { mode, route, radiusM, dogs, selectedPoint } = options;
  const position = useFollowedPosition(mode);
  const headingDeg = useHeadingDeg(options);
  const { width } = useWindowDimensions();
  const previewedPoints = getPreviewedPoints(options);
  const [override, setOverride] = useKeyedState<MapViewport | 'gesture'>([
    mode.name,
    radiusM,
    previewedPoints,
  ]);
  const [restingViewport, setRestingViewport] = useState<MapViewport>({
    center: position,
    zoom: INITIAL_ZOOM,
  });

  function getCamera(): MapCamera | null {
    if (selectedPoint) return getStreetCamera(selectedPoint, headingDeg);
    if (override === 'gesture') return null;
    if (override) return { type: 'center', ...override, headingDeg };
    if (previewedPoints) {
      return getOverviewCamera(route ? previewedPoints : [position, ...previewedPoints]);
    }
    if (mode.name === 'summary' && mode.summary.track.length > 0) {
      return getOverviewCamera(mode.summary.track.flat());
    }
    if (mode.name !== 'browse') return getStreetCamera(position, headingDeg);
    return getAreaCamera({ center: position, radiusM }, dogs, width);
  }

  const camera = getCamera();
  return {
    camera,
    // A camera that follows a walker never becomes idle.
    viewport: camera?.type === 'center' ? camera : restingViewport,
    isFollowing: override === null,
    suspendFollowing: () => setOverride('gesture'),
    resumeFollowing: () => setOverride(null),
    showViewport: setOverride,
    setRestingViewport,
  };
}
